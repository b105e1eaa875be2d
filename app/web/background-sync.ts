declare const self: ServiceWorkerGlobalScope;

/** A page asks for it in `src/device/browser/background.ts`, and the browser answers once it is online. */
export function handleBackgroundSync(): void {
  self.addEventListener('sync', (event) => {
    // Only now, since the worker also starts whenever the app is opened, and the contract is large.
    const entry = import('../src/entries/background-sync');
    (event as ExtendableEvent).waitUntil(entry.then(({ sendWaiting }) => sendWaiting()));
  });
}
