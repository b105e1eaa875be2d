import type { Parts } from '../parts';

/** Has the system wake a closed app for as long as something waits to be sent. */
export function sendWhileClosed(
  { device, queue, sender }: Parts,
  ready: Promise<void>,
  updateReminders: () => Promise<void>,
): void {
  const { background, foreground, storage } = device;
  if (!background) return;

  const updateWake = (): Promise<void> =>
    storage
      .exclusively('wake', async () => {
        if (queue.get().waiting.length === 0) await background.cancelWake?.();
        // An entry that goes at once, with the app in view, wakes nothing.
        else if (sender.isHeldUp.get() || !foreground.get()) await background.requestWake();
      })
      // A system may refuse background work. The entry then goes when the app is opened.
      .catch(() => undefined);

  async function settle(): Promise<void> {
    await ready;
    // In this order, since Android may freeze the app as soon as its task is cancelled.
    await updateReminders();
    await updateWake();
  }

  for (const signal of [queue, sender.isHeldUp, foreground]) signal.subscribe(() => void settle());
  void settle();
  background.onWake?.(() => ready.then(sender.flush).then(settle));
}
