import { useEffect, useEffectEvent } from 'react';
import { createStore } from '../client';

/** How to close each open sheet, the topmost last, so that a browser's Back can. */
export const openSheets = createStore<(() => void)[]>([]);

export function useOpenSheet(onClose: () => void): void {
  const closeNow = useEffectEvent(onClose);
  useEffect(() => {
    const close = (): void => closeNow();
    openSheets.set([...openSheets.get(), close]);
    return () => openSheets.set(openSheets.get().filter((other) => other !== close));
  }, []);
}
