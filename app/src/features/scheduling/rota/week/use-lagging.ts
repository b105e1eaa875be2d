import { startTransition, useEffect, useReducer } from 'react';
import type { Store } from '#client';
import { nextPaint } from '#runtime';
import { useIsWide } from '#ui';

/**
 * A store's latest value. At a desk the grid follows the store itself, so the rest of the screen
 * waits until the grid has been painted.
 */
export function useLagging<Value>(store: Pick<Store<Value>, 'get' | 'subscribe'>): Value {
  const hasGrid = useIsWide();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const value = store.get();
  useEffect(
    () =>
      store.subscribe(
        hasGrid ? () => void nextPaint().then(() => startTransition(redraw)) : redraw,
      ),
    [store, hasGrid],
  );
  // It may have changed between the drawing and the subscription.
  useEffect(() => {
    if (store.get() !== value) startTransition(redraw);
  }, [store, value]);
  return value;
}
