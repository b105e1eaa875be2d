import { startTransition, useEffect, useLayoutEffect, useReducer, useRef } from 'react';
import type { Store } from '#client';
import { useIsWide } from '#ui';

const LONGEST_LAG_MS = 300;

/** For what an edit changes. Its price mostly comes sooner, and the screen is then drawn once for both. */
export const untilPriced = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, LONGEST_LAG_MS));

/**
 * A store's latest value. At a desk the grid follows the store itself, so the rest of the screen can
 * wait to be drawn again.
 *
 * @param waitFor Nothing, for a value that is to be shown at once.
 */
export function useLagging<Value>(
  store: Pick<Store<Value>, 'get' | 'subscribe'>,
  waitFor: (value: Value) => Promise<void> | undefined,
): Value {
  const hasGrid = useIsWide();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const value = store.get();
  const drawn = useRef(value);

  useLayoutEffect(() => {
    drawn.current = value;
    // It may have changed while the screen was being drawn.
    if (store.get() !== value) startTransition(redraw);
  }, [store, value]);
  useEffect(() => {
    const catchUp = (): unknown => store.get() !== drawn.current && startTransition(redraw);
    catchUp();
    return store.subscribe(() => {
      const wait = hasGrid && waitFor(store.get());
      if (wait) void wait.then(catchUp);
      else redraw();
    });
  }, [store, hasGrid, waitFor]);
  return value;
}
