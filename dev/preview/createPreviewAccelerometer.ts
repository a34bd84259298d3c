import type { AccelerometerService } from '../../src/platform/services';
import { createFakeAccelerometer } from '../fakes/createFakeAccelerometer';
import { SHAKE_EVENT } from './constants';

const SAMPLE_INTERVAL_MS = 20;
const SHAKE_DURATION_MS = 600;
const SHAKE_PERIOD_MS = 200;
const SHAKE_AMPLITUDE_G = 3;

/** Emits a sideways shake on the S key or on `SHAKE_EVENT`. */
export function createPreviewAccelerometer(): AccelerometerService {
  const accelerometer = createFakeAccelerometer();

  function emitShake(): void {
    const startMs = performance.now();
    for (let elapsedMs = 0; elapsedMs <= SHAKE_DURATION_MS; elapsedMs += SAMPLE_INTERVAL_MS) {
      const x = SHAKE_AMPLITUDE_G * Math.sin((2 * Math.PI * elapsedMs) / SHAKE_PERIOD_MS);
      const sample = { x, y: 0, z: -1, timestampMs: startMs + elapsedMs };
      setTimeout(() => accelerometer.emitSample(sample), elapsedMs);
    }
  }

  window.addEventListener(SHAKE_EVENT, emitShake);
  window.addEventListener('keydown', ({ key, repeat, target }) => {
    if (key === 's' && !repeat && !(target instanceof HTMLInputElement)) emitShake();
  });
  return accelerometer;
}
