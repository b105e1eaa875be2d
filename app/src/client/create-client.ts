import type { Device, Signal } from '../device/ports';
import { createLanguageSaver } from './account-language';
import type { Connection, ConnectionState } from './connection';
import { createLanguageSetting, type LanguageSetting } from './language';
import { enqueue, stampNow, type Parts } from './parts';
import { createPunchClock, type PunchClock } from './punch-clock';
import { remindToSend } from './queue/remind-to-send';
import { sendWhileClosed } from './queue/send-while-closed';
import { createRefusals, type Refusals } from './refusals';
import { updateWhenRefused, type PostponeUpdate } from './self-update';
import { createSendingClient } from './sending-client';
import { userIdOf, type Session } from './session';
import { createSignOut } from './sign-out';
import { createZoneWatch, type ZoneWatch } from './watch/zone-watch';
import { followWork } from './work';

/** All of the app that runs without a screen, as it must in a background task. */
export interface Client extends Parts {
  /** Resolves once what the device had stored is loaded. It needs no network. */
  ready: Promise<void>;
  session: Session;
  connection: Signal<ConnectionState>;
  tasks: Connection['tasks'];
  language: LanguageSetting;
  punch: PunchClock;
  refusals: Refusals;
  watch: ZoneWatch;
  postponeUpdate: PostponeUpdate;
  signOut(): Promise<void>;
  /** Takes effect on this device at once, and reaches the server behind earlier punches. */
  setConsent(granted: boolean): Promise<void>;
}

export function createClient(device: Device): Client {
  const sending = createSendingClient(device, {
    sendsForKiosk: true,
    eraseCopies: device.files.eraseCopies,
  });
  const { clock, session, connection, api, queue, sender } = sending;
  const saveLanguage = createLanguageSaver(device.storage, api, connection, session);
  const language = createLanguageSetting(device, api.cached('getMe'), saveLanguage);
  const work = followWork(api, session, queue);
  const parts = { device, api, queue, sender, work, language, now: clock.now };

  async function restore(): Promise<void> {
    await Promise.all([sending.ready, language.restore()]);
    device.foreground.subscribe(() => void session.restore().then(sender.flush));
  }

  const ready = restore();
  sendWhileClosed(parts, ready, remindToSend(parts));
  const watch = createZoneWatch(parts, session, ready);
  const postponeUpdate = updateWhenRefused(connection.state, device.updates);

  return {
    ...parts,
    ready,
    session,
    connection: connection.state,
    tasks: connection.tasks,
    punch: createPunchClock(parts, postponeUpdate),
    refusals: createRefusals(parts),
    watch,
    postponeUpdate,
    signOut: createSignOut(device, connection, session),
    async setConsent(granted) {
      const userId = userIdOf(session);
      if (userId) await enqueue(parts, userId, { ...stampNow(parts), kind: 'consent', granted });
      await watch.reconcile();
    },
  };
}
