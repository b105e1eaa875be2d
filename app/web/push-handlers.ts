declare const self: ServiceWorkerGlobalScope;

/** The one that was used last comes first. */
const openPages = (): Promise<readonly WindowClient[]> => self.clients.matchAll({ type: 'window' });

/** An open page navigates by itself, since loading an address would lose what is typed in it. */
async function openScreen(data: { path?: string }): Promise<void> {
  const [page] = await openPages();
  if (page) {
    page.postMessage({ type: 'notification-opened', data });
    await page.focus();
  } else {
    await self.clients.openWindow(new URL(`.${data.path ?? '/'}`, self.registration.scope));
  }
}

export function handlePushes(): void {
  self.addEventListener('push', (event) => {
    if (!event.data) return;
    const { title, body, data } = event.data.json();
    event.waitUntil(
      self.registration.showNotification(title, { body, data, icon: 'icon-192.png' }),
    );
  });

  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openScreen(event.notification.data));
  });

  // Only a page holds the sign-in that registering takes. With none open, the next one does it.
  self.addEventListener('pushsubscriptionchange', (event) => {
    const tell = (page: WindowClient): void => page.postMessage({ type: 'subscription-changed' });
    event.waitUntil(openPages().then((pages) => pages.forEach(tell)));
  });
}
