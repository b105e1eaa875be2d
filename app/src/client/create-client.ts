import type { Instant } from '@attendance/domain/calendar';
import type { Device, Signal } from '../device/ports';
import { createApi, type Api } from './api';
import { createConnection, type ConnectionState } from './connection';
import { createLanguageSetting, type LanguageSetting } from './language';
import { ReplyCache } from './reply-cache';
import { createServerClock } from './server-clock';
import { createSession, type Session } from './session';

/** All of the app that runs without a screen, as it must in a background task. */
export interface Client {
  /** Resolves once what the device had stored is loaded. It needs no network. */
  ready: Promise<void>;
  api: Api;
  session: Session;
  connection: Signal<ConnectionState>;
  language: LanguageSetting;
  /** The server's time, as near as the device knows it. */
  now(): Instant;
}

export function createClient(device: Device): Client {
  const clock = createServerClock(device);
  const cache = new ReplyCache(device.storage, clock.now);
  const session = createSession(device.secrets, cache);
  const connection = createConnection(device, clock);
  const api = createApi(connection, session, cache);
  const language = createLanguageSetting(device);

  async function restore(): Promise<void> {
    await Promise.all([
      clock.restore(),
      session.restore(),
      language.restore(),
      api.cached('getMe').restored,
    ]);
    device.foreground.subscribe(() => void session.restore());
  }

  return { ready: restore(), api, session, connection: connection.state, language, now: clock.now };
}
