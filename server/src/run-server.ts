import { fileURLToPath } from 'node:url';
import { SECOND } from '@attendance/domain/calendar';
import { destination } from 'pino';
import { createPushSender } from './adapters/push';
import type { Transport } from './adapters/push/transport';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { applyMigrations } from './apply-migrations';
import { createServer } from './create-server';
import { openDatabase } from './db';
import { openEarlierSecrets } from './features/clock/kiosk';
import { learnTimeZones } from './features/company/profile';
import { serveBrowserApp } from './http/serve-browser-app';
import { serveMetrics } from './http/serve-metrics';
import { createLog } from './process/log';
import { readReviewer } from './process/reviewer-settings';
import { readSettings, serverSettings } from './process/settings';
import { watchClock } from './process/watch-clock';

const LONGEST_DRAIN = 25 * SECOND;
/** A write for each line takes a twentieth of a busy server's time. What waits is written on exit. */
const LOG_BUFFER = { sync: false, minLength: 8192, periodicFlush: SECOND / 10 };

/** Makes this process a server, set up from its environment, until a signal drains it. */
export async function runServer(pushTransport: Transport): Promise<void> {
  // From the first, so that a migration under way is finished.
  const toldToStop = hearStopSignal();
  const settings = readSettings(serverSettings, process.env);
  const reviewer = readReviewer(process.env);
  const log = createLog(settings.LOG_LEVEL, destination(LOG_BUFFER));
  const { MIN_APP_VERSION: used } = settings;
  if (used !== (process.env.MIN_APP_VERSION || used))
    log.warn({ used }, "MIN_APP_VERSION is later than this server's own app, so that is used");
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_PASSWORD);
  await applyMigrations(db);
  await learnTimeZones(db);
  const pinSecrets = await openEarlierSecrets(
    db,
    settings.APP_SECRET,
    settings.PREVIOUS_APP_SECRET,
  );
  if (pinSecrets.isPinSecretMissing)
    log.error(
      'APP_SECRET has changed, so kiosk punches go to managers for approval: set PREVIOUS_APP_SECRET to the old one for one start or, if it is lost, run npm start -- forget-pins and restart',
    );

  const server = createServer(
    {
      db,
      log,
      clock: Date.now,
      secret: settings.APP_SECRET,
      ...pinSecrets,
      mapStyleUrl: settings.MAP_STYLE_URL,
      reviewer,
      isInviteOnly: settings.SIGN_UP === 'invited',
      founders: settings.FOUNDERS,
      newcomerCodesADay: settings.NEWCOMER_CODES_A_DAY,
      push: await createPushSender(process.env, log, pushTransport),
      mailer: createSmtpMailer({
        host: settings.SMTP_HOST,
        port: settings.SMTP_PORT,
        from: settings.SMTP_FROM,
        user: settings.SMTP_USER,
        password: settings.SMTP_PASSWORD,
        name: settings.SMTP_NAME,
        connections: settings.SMTP_CONNECTIONS,
      }),
    },
    settings,
  );
  await serveBrowserApp(
    server.http,
    fileURLToPath(new URL('../../app/dist/browser', import.meta.url)),
    settings.MAP_STYLE_URL,
  );
  const { METRICS_HOST: host, METRICS_PORT: port } = settings;
  const metrics =
    port === undefined ? undefined : await serveMetrics(server.metrics, { host, port });
  await server.http.listen({ host: settings.HOST, port: settings.PORT });
  server.startJobs(watchClock(server.metrics));

  void toldToStop.then(async () => {
    await Promise.all([server.close(), metrics?.close()]);
    await db.$client.end();
    // Push libraries keep their connections open.
    process.exit(0);
  });
}

/** Resolves at the first signal, after which the process has `LONGEST_DRAIN` left. */
async function hearStopSignal(): Promise<void> {
  await new Promise((resolve) => {
    // Not `once`: Ctrl-C and systemd signal npm as well, which passes it on, so it comes twice.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
  setTimeout(() => process.exit(1), LONGEST_DRAIN);
}
