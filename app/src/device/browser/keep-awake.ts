import type { Unsubscribe } from '../ports';
import { foreground } from './foreground';

/** A browser lets go whenever the page is hidden, and Safari grants the first lock only after a tap. */
export function keepAwake(onNeedsTap?: (needsTap: boolean) => void): Unsubscribe {
  let lock: Promise<WakeLockSentinel | undefined> = Promise.resolve(undefined);
  let isTapped = false;

  function hold(): void {
    lock = lock.then(async (held) => {
      if (held?.released === false || !foreground.get()) return held;
      try {
        return await navigator.wakeLock?.request('screen');
      } catch {
        // After a tap it has another reason, such as a low battery.
        onNeedsTap?.(!isTapped);
        return undefined;
      }
    });
  }

  function onTap(): void {
    isTapped = true;
    onNeedsTap?.(false);
    hold();
  }

  hold();
  const stopRenewing = foreground.subscribe(hold);
  // Not `click`, which iOS sends only for what looks like a control.
  document.addEventListener('pointerup', onTap, true);
  return () => {
    stopRenewing();
    document.removeEventListener('pointerup', onTap, true);
    void lock.then((held) => held?.release());
  };
}
