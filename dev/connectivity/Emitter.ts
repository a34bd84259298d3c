export interface Subscription {
  remove(): void;
}

/** A typed event emitter. `Events` maps each event's name to its value. */
export class Emitter<Events> {
  private readonly listeners: { [Name in keyof Events]?: Set<(value: Events[Name]) => void> } = {};

  on<Name extends keyof Events>(name: Name, listener: (value: Events[Name]) => void): Subscription {
    const listeners = (this.listeners[name] ??= new Set());
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  }

  emit<Name extends keyof Events>(name: Name, value: Events[Name]): void {
    for (const listener of [...(this.listeners[name] ?? [])]) listener(value);
  }
}
