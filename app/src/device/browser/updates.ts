import { MINUTE, SECOND } from '@attendance/domain/calendar';
import type { Updates } from '../ports';

const IDLE_AFTER = 10 * SECOND;
/** While servers are replaced one by one, a reload may bring the old app again. */
const BETWEEN_RELOADS = 2 * MINUTE;
const RELOADED_AT = 'reloaded-at';

function untilPast(worker: ServiceWorker, states: ServiceWorkerState[]): Promise<void> {
  return new Promise((resolve, reject) => {
    function check(): void {
      if (worker.state === 'redundant') reject(new Error('The new version was not installed'));
      else if (!states.includes(worker.state)) resolve();
    }
    worker.addEventListener('statechange', check);
    check();
  });
}

export function createUpdates(): Updates {
  let touchedAt = -Infinity;
  for (const event of ['pointerdown', 'keydown'])
    document.addEventListener(event, () => (touchedAt = performance.now()), true);

  return {
    isIdle: () => performance.now() - touchedAt > IDLE_AFTER,

    async install(untilFree) {
      if (Math.abs(Date.now() - Number(sessionStorage.getItem(RELOADED_AT))) < BETWEEN_RELOADS)
        return;
      const registration = await navigator.serviceWorker?.getRegistration();
      await registration?.update();
      // With neither, another tab has already brought the new one in.
      const worker = registration?.installing ?? registration?.waiting;
      if (worker) {
        await untilPast(worker, ['parsed', 'installing']);
        // Taking over erases the files from which this page loads its screens.
        await untilFree();
        worker.postMessage('take-over');
        await untilPast(worker, ['installed', 'activating']);
      }
      await untilFree();
      sessionStorage.setItem(RELOADED_AT, String(Date.now()));
      location.reload();
    },
  };
}
