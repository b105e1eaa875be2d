import {
  applyMigrations,
  createLog,
  createServer,
  openDatabase,
  serveBrowserApp,
  type Services,
} from '@attendance/server';
import { ApiCaller } from '../../dev/api-caller';
import { AdjustableClock } from '../../dev/stand-ins/adjustable-clock';
import { RecordingMailer } from '../../dev/stand-ins/recording-mailer';
import { RecordingPushSender } from '../../dev/stand-ins/recording-push-sender';
import { takeEmptyDatabase } from './empty-database';
import { readyAccounts } from './ready-accounts';

export interface TestServerOptions {
  /** Serves this browser build at /app/. */
  appDirectory?: string;
  /** Shares another server's database, as a second process would. */
  databaseUrl?: string;
  /** Has a workplace's people sign up through the API, for tests of the mail, counts and log that this leaves. */
  signsUpByMail?: boolean;
  portIfFree?: number;
  clock?: AdjustableClock;
  mailbox?: RecordingMailer;
  services?: Partial<Services>;
  settings?: Parameters<typeof createServer>[1];
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a loopback port and an empty database. Its jobs run only when asked. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { clock = new AdjustableClock(), mailbox = new RecordingMailer() } = options;
  const database = options.databaseUrl
    ? { url: options.databaseUrl, release: async () => {} }
    : await takeEmptyDatabase();
  const db = openDatabase(database.url);
  await applyMigrations(db);

  const push = new RecordingPushSender();
  const logLines: string[] = [];
  const services: Services = {
    db,
    push,
    mailer: mailbox,
    clock: clock.now,
    secret: 'a secret that only the tests ever use',
    mapStyleUrl: 'data:application/json,{"version":8,"sources":{},"layers":[]}',
    log: createLog('info', {
      write(line) {
        logLines.push(line);
        if (process.env.SHOW_SERVER_LOG) process.stderr.write(line);
      },
    }),
    ...options.services,
  };
  const server = createServer(services, options.settings);
  if (options.appDirectory)
    await serveBrowserApp(server.http, options.appDirectory, services.mapStyleUrl);
  const listen = (port = 0) => server.http.listen({ host: '127.0.0.1', port });
  const url = await listen(options.portIfFree).catch(() => listen());

  return {
    ...server,
    url,
    databaseUrl: database.url,
    db,
    services,
    clock,
    mailbox,
    push,
    logLines,
    nobody: new ApiCaller(url),
    accounts: options.signsUpByMail ? undefined : readyAccounts(services),
    async close() {
      await server.close();
      await db.$client.end();
      await database.release();
    },
  };
}
