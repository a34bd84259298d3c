import type { Unsubscribe } from '../platform/services';
import type { StartTimer } from './environment';

/** A timer with at most one pending call. */
export class Timer {
  private cancelPendingCall: Unsubscribe | undefined;

  constructor(
    private readonly startTimer: StartTimer,
    private readonly callback: () => void,
  ) {}

  restart(delayMs: number): void {
    this.cancel();
    this.cancelPendingCall = this.startTimer(this.callback, delayMs);
  }

  cancel(): void {
    this.cancelPendingCall?.();
    this.cancelPendingCall = undefined;
  }
}
