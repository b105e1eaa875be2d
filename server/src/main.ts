import { fileURLToPath } from 'node:url';
import { createPushSender } from './adapters/push';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { applyMigrations } from './apply-migrations';
import { createServer } from './create-server';
import { openDatabase } from './db';
import { serveBrowserApp } from './http/serve-browser-app';
import { createLog } from './log';
import { readSettings, serverSettings } from './settings';
import { explainStartFailure } from './start-failure';

async function start(): Promise<void> {
  const settings = readSettings(serverSettings, process.env);
  const log = createLog(settings.LOG_LEVEL);
  const db = openDatabase(settings.DATABASE_URL);
  await applyMigrations(db);

  const server = createServer({
    db,
    log,
    clock: Date.now,
    secret: settings.APP_SECRET,
    mapStyleUrl: settings.MAP_STYLE_URL,
    push: await createPushSender(process.env, log),
    mailer: createSmtpMailer({
      host: settings.SMTP_HOST,
      port: settings.SMTP_PORT,
      from: settings.SMTP_FROM,
      user: settings.SMTP_USER,
      password: settings.SMTP_PASSWORD,
    }),
  });
  await serveBrowserApp(
    server.http,
    fileURLToPath(new URL('../../app/dist/browser', import.meta.url)),
  );
  await server.http.listen({ host: settings.HOST, port: settings.PORT });
  server.startJobs();

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => db.$client.end()));
  }
}

start().catch((error: unknown) => {
  process.stderr.write(`${explainStartFailure(error)}\n`);
  process.exit(1);
});
