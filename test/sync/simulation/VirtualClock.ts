/** Timers that run only when the simulation advances time. */
export class VirtualClock {
  private currentTimeMs = 0;
  private readonly timers = new Set<{ dueTimeMs: number; callback: () => void }>();

  readonly startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueTimeMs: this.currentTimeMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  advanceTime(durationMs: number) {
    this.currentTimeMs += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueTimeMs <= this.currentTimeMs && this.timers.delete(timer)) timer.callback();
    }
  }
}
