import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * Returns a function with a constant identity that calls the latest `callback`, so that memoized
 * cells do not render again when their handler's closure changes. Call it only from events.
 */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...values: Arguments) => void,
): (...values: Arguments) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...values) => latestCallback.current(...values), []);
}
