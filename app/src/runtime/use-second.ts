import { SECOND, type Instant } from '@attendance/domain/calendar';
import { useEffect, useReducer } from 'react';
import { useClient, useDevice, useSignal } from './app-context';

/** The server's time. The component is drawn again each second, and as the device wakes. */
export function useSecond(): Instant {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useSignal(useDevice().foreground);
  useEffect(() => {
    const timer = setInterval(redraw, SECOND);
    return () => clearInterval(timer);
  }, []);
  return useClient().now();
}
