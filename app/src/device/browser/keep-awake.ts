import type { Unsubscribe } from '../ports';
import { foreground } from './foreground';

export function keepAwake(): Unsubscribe {
  // A browser may refuse, as on a low battery, and lets go whenever the page is hidden.
  const request = () => navigator.wakeLock?.request('screen').catch(() => undefined);
  let lock = request();
  const stopRenewing = foreground.subscribe(() => {
    if (foreground.get()) lock = request();
  });
  return () => {
    stopRenewing();
    void lock?.then((held) => held?.release());
  };
}
