import {
  applyMigrations,
  createLog,
  createServer,
  openDatabase,
  type Services,
} from '@attendance/server';
import { max } from 'drizzle-orm';
import { shiftHistory } from '../server/src/db';
import { ensureDemoCompany } from './demo/ensure-demo-company';
import { servePanel } from './serve-panel';
import { serveWithVite } from './serve-with-vite';
import { readDevSettings } from './settings';
import { AdjustableClock } from './stand-ins/adjustable-clock';
import { RecordingMailer } from './stand-ins/recording-mailer';
import { RecordingPushSender } from './stand-ins/recording-push-sender';
import { ensureDatabase } from './local-database';

const { database, host, port, mapStyleUrl } = readDevSettings();
const db = openDatabase(await ensureDatabase(database));
await applyMigrations(db);

// The panel may have let hours pass before a restart, and shifts must not lie in the future.
const clock = new AdjustableClock();
const [latest] = await db.select({ at: max(shiftHistory.recordedAt) }).from(shiftHistory);
clock.set(Math.max(clock.now(), latest?.at ?? 0));

const standIns = { clock, mailer: new RecordingMailer(), push: new RecordingPushSender() };
const services: Services = {
  ...standIns,
  db,
  mapStyleUrl,
  clock: clock.now,
  log: createLog('warn'),
  secret: 'a secret that only development ever uses',
};

// This machine's zone, so that the demo is at work when its developer is.
await ensureDemoCompany(services, Intl.DateTimeFormat().resolvedOptions().timeZone);

const server = createServer(services);
servePanel(server, services, standIns);
await serveWithVite(server);
const address = await server.http.listen({ host, port });
server.startJobs();
console.log(`Open ${address}/app/`);
