import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's life that calls the latest one, so that memoised rows stay drawn. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  useLayoutEffect(() => void (latest.current = callback));
  return useCallback((...args) => latest.current(...args), []);
}
