import type { Device, Signal } from '../device/ports';
import { createLanguageSaver } from './account-language';
import { cacheKeyOf, createApi } from './api';
import { createConnection, type Connection, type ConnectionState } from './connection';
import { createLanguageSetting, type LanguageSetting } from './language';
import { bindCacheToMembership, followRole } from './membership';
import { enqueue, stampNow, type Parts } from './parts';
import { createPunchClock, type PunchClock } from './punch-clock';
import { migrateKioskPunches } from './queue/migrate-kiosk-punches';
import { createQueue } from './queue/queue';
import { createSender } from './queue/sender';
import { createRefusals, type Refusals } from './refusals';
import { ReplyCache } from './reply-cache';
import { createServerClock } from './server-clock';
import { createSession, userIdOf, type Session } from './session';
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
  signOut(): Promise<void>;
  /** Takes effect on this device at once, and reaches the server behind earlier punches. */
  setConsent(granted: boolean): Promise<void>;
}

/** A punch and the zone watch rely on these replies when there is no network. */
const ALWAYS_KEPT = ['getMe', 'getToday', 'checkInDisplay'] as const;

export function createClient(device: Device): Client {
  const clock = createServerClock(device);
  const cache = new ReplyCache(
    device.storage,
    clock.now,
    ALWAYS_KEPT.map((name) => cacheKeyOf(name).path),
  );
  const session = createSession(device.secrets, cache);
  const connection = createConnection(device, clock);
  const api = createApi(connection, session, cache, device.randomUuid);
  bindCacheToMembership(device, api, cache);
  followRole(connection, api);
  const me = api.cached('getMe');
  const saveLanguage = createLanguageSaver(device.storage, api, connection, session);
  const language = createLanguageSetting(device, me, saveLanguage);
  const door = api.cached('checkInDisplay', { body: {} });
  // A kiosk's punches belong to its company, so that pairing it again loses none.
  const queue = createQueue(device.storage, me, () => {
    const companyId = session.get() && door.get()?.data.company.id;
    return userIdOf(session) ?? (companyId ? `kiosk:${companyId}` : null);
  });
  const sender = createSender(device, api, queue);
  const work = followWork(api, session, queue);
  const parts = { device, api, queue, sender, work, language, now: clock.now };

  async function restore(): Promise<void> {
    await Promise.all([
      clock.restore(),
      session.restore(),
      migrateKioskPunches(device.storage, queue),
      language.restore(),
      ...ALWAYS_KEPT.map((name) => api.cached(name).restored),
    ]);
    await queue.reload();
    session.subscribe(() => session.get() ?? device.files.eraseCopies?.().catch(() => undefined));
    for (const owner of [session, door])
      owner.subscribe(() => void queue.reload().then(sender.flush));
    me.subscribe(() => void queue.reload());
    device.foreground.subscribe(() => void session.restore().then(sender.flush));
    connection.state.subscribe(() => connection.state.get() === 'online' && void sender.flush());
    device.storage.onChangeElsewhere?.((key) => void followOtherTab(key));
    void sender.flush();
  }

  async function followOtherTab(changedKey: string): Promise<void> {
    await session.restore();
    await cache.adopt(changedKey);
    await queue.reload();
  }

  const ready = restore();
  const watch = createZoneWatch(parts, ready);

  return {
    ...parts,
    ready,
    session,
    connection: connection.state,
    tasks: connection.tasks,
    punch: createPunchClock(parts),
    refusals: createRefusals(parts),
    watch,
    signOut: createSignOut(device, connection, session),
    async setConsent(granted) {
      const userId = userIdOf(session);
      if (userId) await enqueue(parts, userId, { ...stampNow(parts), kind: 'consent', granted });
      await watch.reconcile();
    },
  };
}
