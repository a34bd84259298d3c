import type { Clock } from '../../src/platform/services';

interface FakeClock extends Clock {
  advanceTime(durationMs: number): void;
}

/** Time changes only through `advanceTime`. It starts at local noon, 2026-06-15. */
export function createFakeClock(): FakeClock {
  let currentTimeMs = new Date(2026, 5, 15, 12).getTime();
  return {
    getTime: () => currentTimeMs,
    advanceTime(durationMs) {
      currentTimeMs += durationMs;
    },
  };
}
