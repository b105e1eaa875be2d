import type { BackgroundSending } from '../ports';

type SyncingRegistration = ServiceWorkerRegistration & {
  sync: { register(tag: string): Promise<void> };
};

/** `web/background-sync.ts` answers it. Safari and Firefox have no Background Sync. */
export const background: BackgroundSending | undefined =
  'SyncManager' in self
    ? {
        async requestWake() {
          const registration = await navigator.serviceWorker.getRegistration();
          await (registration as SyncingRegistration | undefined)?.sync.register('send-punches');
        },
      }
    : undefined;
