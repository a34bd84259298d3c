import type { Unsubscribe } from '../platform/services';

/** The subscriber list of a store that `useSyncExternalStore` reads. */
export class Listeners {
  private readonly listeners = new Set<() => void>();

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  notifyAll(): void {
    [...this.listeners].forEach((listener) => listener());
  }
}
