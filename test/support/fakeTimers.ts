import { act } from '@testing-library/react-native';

/** Call once per file: switching between real and fake timers stalls later screen tests. */
export function enableFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

export function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}
