import { useDeferredValue, useEffect, useState } from 'react';
import type { RotaTools } from '../layout-props';

const LONGEST_WAIT_MS = 400;

/**
 * What the panel is drawn from. The grid is painted first, and the panel sits out the moment in which
 * an edit is saved and priced, rather than being drawn at each stage of that.
 */
export function usePanelTools(tools: RotaTools): RotaTools {
  const { isStale } = tools.week.sums;
  const [held, setHeld] = useState(tools);
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (!isStale) return undefined;
    const timer = setTimeout(() => setHasWaited(true), LONGEST_WAIT_MS);
    return () => {
      clearTimeout(timer);
      setHasWaited(false);
    };
  }, [isStale]);

  const waits = isStale && !hasWaited && held.builder.selection === tools.builder.selection;
  if (!waits && held !== tools) setHeld(tools);
  return useDeferredValue(waits ? held : tools);
}
