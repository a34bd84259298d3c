import type { AccelerometerSample } from '../../platform/services';

/** Walking peaks near 0.6 g. */
const PEAK_THRESHOLD_G = 1.2;
/** A bump gives two peaks: one to start the movement and one to stop it. */
const REQUIRED_PEAK_COUNT = 4;
/** An impact rings faster than a hand can reverse. */
const MIN_PEAK_INTERVAL_MS = 50;
/** A longer interval between peaks ends the shake. */
const MAX_PEAK_INTERVAL_MS = 450;
const GRAVITY_TIME_CONSTANT_MS = 400;

interface ShakeState {
  /** The low-pass filtered samples. */
  gravity: AccelerometerSample | null;
  /** The last peak, without gravity. */
  peak: AccelerometerSample | null;
  /** The length of the current run of peaks in alternating directions. */
  peakCount: number;
}

export const INITIAL_SHAKE_STATE: ShakeState = { gravity: null, peak: null, peakCount: 0 };

function filterGravity(
  gravity: AccelerometerSample,
  sample: AccelerometerSample,
): AccelerometerSample {
  const elapsedMs = Math.max(0, sample.timestampMs - gravity.timestampMs);
  const weight = elapsedMs / (GRAVITY_TIME_CONSTANT_MS + elapsedMs);
  return {
    x: gravity.x + weight * (sample.x - gravity.x),
    y: gravity.y + weight * (sample.y - gravity.y),
    z: gravity.z + weight * (sample.z - gravity.z),
    timestampMs: sample.timestampMs,
  };
}

/** `isShake` is true for one sample of a shake, however long the shake continues. */
export function detectShake(
  state: ShakeState,
  sample: AccelerometerSample,
): { state: ShakeState; isShake: boolean } {
  const gravity = filterGravity(state.gravity ?? sample, sample);
  const x = sample.x - gravity.x;
  const y = sample.y - gravity.y;
  const z = sample.z - gravity.z;
  const noPeakResult = { state: { ...state, gravity }, isShake: false };
  if (Math.hypot(x, y, z) < PEAK_THRESHOLD_G) return noPeakResult;

  const { peak: previousPeak } = state;
  const peak = { x, y, z, timestampMs: sample.timestampMs };
  const intervalMs = peak.timestampMs - (previousPeak?.timestampMs ?? 0);
  if (!previousPeak || intervalMs > MAX_PEAK_INTERVAL_MS) {
    return { state: { gravity, peak, peakCount: 1 }, isShake: false };
  }

  const isReversal = x * previousPeak.x + y * previousPeak.y + z * previousPeak.z < 0;
  if (!isReversal || intervalMs < MIN_PEAK_INTERVAL_MS) return noPeakResult;
  const peakCount = state.peakCount + 1;
  return { state: { gravity, peak, peakCount }, isShake: peakCount === REQUIRED_PEAK_COUNT };
}
