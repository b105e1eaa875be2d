import { randomUUID } from 'node:crypto';
import type { LocationFix } from '@attendance/domain/zones';
import { createClient, createStore, type Client } from '../../app/src/client';
import { refreshWork } from '../../app/src/client/work';
import type {
  Device,
  DurableStore,
  ExitSource,
  LocationAccess,
  LocationService,
  ScheduledNotification,
} from '../../app/src/device/ports';

/** A phone with no screen. What it stores, and the zone that its system watches, outlast the app. */
export class StandInPhone {
  readonly disk = new Map<string, string>();
  readonly notifications: string[] = [];
  readonly scheduled = new Map<string, ScheduledNotification>();
  isWakeRequested = false;
  /** Each use of the location service, other than stopping it. */
  readonly locationCalls: string[] = [];
  watchedZoneIds: string[] = [];
  timesFenced = 0;
  access: LocationAccess = 'always';
  position: LocationFix | null = null;
  lastFix: LocationFix | null = null;
  /** With no position, a fix takes all the time that it is allowed. */
  waitsForFix = true;
  online = createStore(true);
  foreground = createStore(true);
  client!: Client;
  reportExit!: (source?: ExitSource) => Promise<void>;
  reportFenceNews!: (news: 'set' | 'entered') => Promise<void>;
  runBackgroundTask!: () => Promise<unknown>;
  private launches = 0;

  constructor(
    public fetch: Device['fetch'],
    private readonly now: () => number = () => Date.now(),
    private readonly apiUrl = 'http://127.0.0.1',
  ) {}

  /** Starts the app, killing the one that ran: whatever that had begun never finishes. */
  launch({ inBackground = false } = {}) {
    const launch = ++this.launches;
    const whileAlive = <Port extends object>(port: Port) =>
      Object.fromEntries(
        Object.entries(port).map(([name, call]) => [
          name,
          (...args) => (launch === this.launches ? call(...args) : new Promise(() => {})),
        ]),
      ) as Port;

    this.online = createStore(this.online.get());
    this.foreground = createStore(!inBackground);
    const storage = whileAlive(storeOn(this.disk));
    this.client = createClient({
      ...whileAlive({
        fetch: (url, request) =>
          this.online.get()
            ? this.fetch(url, request)
            : Promise.reject(new TypeError('No network')),
      }),
      apiUrl: this.apiUrl,
      appVersion: '1.0.0',
      now: this.now,
      randomUuid: randomUUID,
      locale: () => ({ languageTags: ['en-GB'], timeZone: null, currency: null }),
      storage,
      secrets: storage,
      online: this.online,
      foreground: this.foreground,
      location: whileAlive(this.locationService()),
      files: {},
      background: whileAlive({
        requestWake: async () => void (this.isWakeRequested = true),
        cancelWake: async () => void (this.isWakeRequested = false),
        onWake: (listener) => void (this.runBackgroundTask = listener),
      }),
      notifications: whileAlive({
        show: async (_title, body) => void this.notifications.push(body),
        schedule: async (name, notification) =>
          notification ? this.scheduled.set(name, notification) : this.scheduled.delete(name),
      }),
    } as Device);
    return this.client.ready;
  }

  async signIn(userId: string, token: string) {
    await this.client.session.replace({ kind: 'user', userId, token });
    await refreshWork(this.client.api);
    await this.client.queue.reload();
  }

  private locationService(): LocationService {
    const noted =
      (name, call) =>
      async (...input) => {
        this.locationCalls.push(name);
        return call(...input);
      };
    return {
      access: noted('access', () => this.access),
      requestAccess: noted('requestAccess', () => this.access),
      freshFix: noted(
        'freshFix',
        (limitMs) =>
          this.position ??
          new Promise((resolve) => setTimeout(resolve, this.waitsForFix ? limitMs : 0, null)),
      ),
      lastFix: noted('lastFix', () => this.lastFix),
      watch: noted('watch', async ({ id }, isResumed) => {
        if (!isResumed) {
          this.timesFenced++;
          await this.reportFenceNews('set');
        }
        this.watchedZoneIds = [id];
        return this.access === 'always' ? 'background' : 'foreground';
      }),
      stopWatching: async () => void (this.watchedZoneIds = []),
      onFenceNews: (listener) => void (this.reportFenceNews = listener),
      onPossibleExit: (listener) => void (this.reportExit = listener),
    };
  }
}

function storeOn(disk: Map<string, string>): DurableStore {
  const locks = new Map<string, Promise<unknown>>();
  return {
    get: async (key) => disk.get(key) ?? null,
    set: async (key, value) => void disk.set(key, value),
    remove: async (key) => void disk.delete(key),
    keys: async () => [...disk.keys()],
    exclusively(lock, work) {
      const turn = (locks.get(lock) ?? Promise.resolve()).then(work, work);
      locks.set(lock, turn);
      return turn;
    },
  };
}
