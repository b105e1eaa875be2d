import type { SendingDevice } from '../device/ports';
import { cacheKeyOf, createApi, type Api } from './api';
import { createConnection, type Connection } from './connection';
import { bindCacheToMembership, followRole } from './membership';
import { migrateKioskPunches } from './queue/migrate-kiosk-punches';
import { createQueue, type Queue } from './queue/queue';
import { createSender, type Sender } from './queue/sender';
import { ReplyCache } from './reply-cache';
import { createServerClock, type ServerClock } from './server-clock';
import { createSession, userIdOf, type Session } from './session';

/** As much of the client as it takes to send what waits. A service worker runs no more. */
export interface SendingClient {
  /** Resolves once what the device had stored is loaded. It needs no network. */
  ready: Promise<void>;
  clock: ServerClock;
  session: Session;
  connection: Connection;
  api: Api;
  queue: Queue;
  sender: Sender;
}

/** A punch and the zone watch rely on these replies when there is no network. */
const ALWAYS_KEPT = ['getMe', 'getToday', 'checkInDisplay'] as const;

interface SendingOptions {
  /** Only where its screens run, since they alone know which punch is still with its person. */
  sendsForKiosk: boolean;
  /** Removes the files that were handed out, when whoever took them may see them no more. */
  eraseCopies?: () => Promise<void>;
}

export function createSendingClient(
  device: SendingDevice,
  { sendsForKiosk, eraseCopies }: SendingOptions,
): SendingClient {
  const clock = createServerClock(device);
  const cache = new ReplyCache(
    device.storage,
    clock.now,
    ALWAYS_KEPT.map((name) => cacheKeyOf(name).path),
  );
  const session = createSession(device.secrets, cache);
  const connection = createConnection(device, clock);
  const api = createApi(connection, session, cache, device.randomUuid);
  bindCacheToMembership(api, cache, eraseCopies);
  followRole(connection, api);
  const me = api.cached('getMe');
  const door = api.cached('checkInDisplay', { body: {} });
  // A kiosk's punches belong to its company, so that pairing it again loses none.
  const queue = createQueue(device.storage, me, () => {
    const companyId = sendsForKiosk && session.get() && door.get()?.data.company.id;
    return userIdOf(session) ?? (companyId ? `kiosk:${companyId}` : null);
  });
  const sender = createSender(device, api, queue);

  async function restore(): Promise<void> {
    await Promise.all([
      clock.restore(),
      session.restore(),
      migrateKioskPunches(device.storage, queue),
      ...ALWAYS_KEPT.map((name) => api.cached(name).restored),
    ]);
    await queue.reload();
    session.subscribe(() => session.get() ?? eraseCopies?.().catch(() => undefined));
    for (const owner of [session, door])
      owner.subscribe(() => void queue.reload().then(sender.flush));
    me.subscribe(() => void queue.reload());
    connection.state.subscribe(() => connection.state.get() === 'online' && void sender.flush());
    device.storage.onChangeElsewhere?.((key) => void followOtherTab(key));
    void sender.flush();
  }

  async function followOtherTab(changedKey: string): Promise<void> {
    await session.restore();
    await cache.adopt(changedKey);
    await queue.reload();
  }

  return { ready: restore(), clock, session, connection, api, queue, sender };
}
