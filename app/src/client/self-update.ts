import { MINUTE, SECOND } from '@attendance/domain/calendar';
import type { Signal, Unsubscribe, Updates } from '../device/ports';
import type { ConnectionState } from './connection';

/** Keeps the app from restarting until the result is called. */
export type PostponeUpdate = () => Unsubscribe;

const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** Once the server refuses this version. What is queued outlasts a restart, and a punch being made delays it. */
export function updateWhenRefused(
  connection: Signal<ConnectionState>,
  updates: Updates | undefined,
): PostponeUpdate {
  let postponements = 0;
  let isTrying = false;

  async function untilFree(): Promise<void> {
    while (postponements > 0 || !updates?.isIdle()) await pause(SECOND);
  }

  async function keepTrying(): Promise<void> {
    if (!updates || isTrying) return;
    isTrying = true;
    while (connection.get() === 'update_required') {
      await updates.install(untilFree).catch(() => undefined);
      await pause(MINUTE);
    }
    isTrying = false;
  }

  connection.subscribe(() => void keepTrying());
  return () => {
    postponements++;
    return () => {
      postponements--;
    };
  };
}
