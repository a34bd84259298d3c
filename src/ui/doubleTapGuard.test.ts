import { DoubleTapGuard } from './doubleTapGuard';

const FIRST_PRESS = { x: 100, y: 100, timeMs: 0, isRepeatable: false };

it.each([
  { name: 'a quick press nearby', second: { x: 105, timeMs: 120 }, expected: false },
  { name: 'a quick press on a key that appeared', second: { isRepeatable: true }, expected: false },
  { name: 'a later press', second: { timeMs: 300 }, expected: true },
  { name: 'a quick press elsewhere', second: { x: 160, timeMs: 120 }, expected: true },
  { name: 'a press with no position', second: { x: undefined, y: undefined }, expected: true },
])('returns $expected for $name', ({ second, expected }) => {
  const guard = new DoubleTapGuard();
  guard.acceptPress(FIRST_PRESS);
  expect(guard.acceptPress({ ...FIRST_PRESS, ...second })).toBe(expected);
});

it('accepts rapid presses of a repeatable control', () => {
  const guard = new DoubleTapGuard();
  guard.acceptPress({ ...FIRST_PRESS, isRepeatable: true });
  expect(guard.acceptPress({ ...FIRST_PRESS, isRepeatable: true, timeMs: 40 })).toBe(true);
});
