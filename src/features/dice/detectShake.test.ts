import { detectShake, INITIAL_SHAKE_STATE } from './detectShake';

function getSine(timeMs, frequencyHz) {
  return Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000);
}

// Each signal returns the acceleration in g at `timeMs`. The default is a phone lying face up.
const simulateRest = (timeMs) => ({ x: 0.02 * getSine(timeMs, 13) });
const simulateShake = (timeMs) => ({ x: 2.2 * getSine(timeMs, 4) });
const simulateVerticalShake = (timeMs) => ({ y: -1 + 2 * getSine(timeMs, 3), z: 0 });
const simulateBump = (timeMs) => ({ x: timeMs < 200 ? 3 * getSine(timeMs, 5) : 0 });
const simulateTableImpact = (timeMs) => ({
  z: -1 + 6 * Math.exp(-timeMs / 70) * getSine(timeMs + 10, 22),
});
const simulateWalking = (timeMs) => ({
  x: 0.25 * getSine(timeMs, 1),
  y: -1 + 0.6 * getSine(timeMs, 2) + 0.3 * getSine(timeMs, 6),
  z: 0,
});
const simulateTurningOver = (timeMs) => ({ x: getSine(timeMs, 1), z: -getSine(timeMs + 250, 1) });

/** Each segment is `[signal, durationMs]`. The sequence starts and ends at rest. */
function countShakes(segments, sampleIntervalMs = 20) {
  let state = INITIAL_SHAKE_STATE;
  let startMs = 86_400_000;
  let shakeCount = 0;
  for (const [signal, durationMs] of [[simulateRest, 500], ...segments, [simulateRest, 500]]) {
    for (let timeMs = 0; timeMs < durationMs; timeMs += sampleIntervalMs) {
      const sample = { x: 0, y: 0, z: -1, ...signal(timeMs), timestampMs: startMs + timeMs };
      const result = detectShake(state, sample);
      state = result.state;
      if (result.isShake) shakeCount += 1;
    }
    startMs += durationMs;
  }
  return shakeCount;
}

it.each([
  ['a short shake', simulateShake, 600, 1],
  ['a long shake', simulateShake, 5000, 1],
  ['a shake along gravity', simulateVerticalShake, 1200, 1],
  ['rest', simulateRest, 10_000, 0],
  ['a bump', simulateBump, 1000, 0],
  ['setting the phone down hard', simulateTableImpact, 1000, 0],
  ['walking', simulateWalking, 10_000, 0],
  ['turning the phone over', simulateTurningOver, 2000, 0],
])('counts the shakes in %s', (_name, signal, durationMs, expectedCount) => {
  expect(countShakes([[signal, durationMs]])).toBe(expectedCount);
});

it('counts two shakes with a pause between them', () => {
  expect(
    countShakes([
      [simulateShake, 750],
      [simulateRest, 700],
      [simulateShake, 750],
    ]),
  ).toBe(2);
});

it('counts a shake that ends on the table once', () => {
  expect(
    countShakes([
      [simulateShake, 750],
      [simulateTableImpact, 500],
    ]),
  ).toBe(1);
});

it('does not add up separate bumps', () => {
  expect(
    countShakes([
      [simulateBump, 800],
      [simulateBump, 800],
      [simulateBump, 800],
    ]),
  ).toBe(0);
});

it.each([5, 60])('detects a shake that is sampled every %i ms', (sampleIntervalMs) => {
  expect(countShakes([[simulateShake, 1000]], sampleIntervalMs)).toBe(1);
});
