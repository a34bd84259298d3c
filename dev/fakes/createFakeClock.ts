import type { Clock } from '../../src/platform/services';

interface FakeClock extends Clock {
  setTime(timeMs: number): void;
  advanceTime(durationMs: number): void;
}

/** Time changes only through `setTime` and `advanceTime`. It starts at local noon, 2026-06-15. */
export function createFakeClock(initialTimeMs = new Date(2026, 5, 15, 12).getTime()): FakeClock {
  let currentTimeMs = initialTimeMs;
  return {
    getTime: () => currentTimeMs,
    setTime(timeMs) {
      currentTimeMs = timeMs;
    },
    advanceTime(durationMs) {
      currentTimeMs += durationMs;
    },
  };
}
