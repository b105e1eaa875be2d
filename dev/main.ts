import {
  applyMigrations,
  createLog,
  createServer,
  openDatabase,
  type Services,
} from '@attendance/server';
import { users } from '../server/src/db';
import { createDemoCompany } from './demo/create-demo-company';
import { servePanel } from './serve-panel';
import { serveWithVite } from './serve-with-vite';
import { readDevSettings } from './settings';
import { RecordingMailer } from './stand-ins/recording-mailer';
import { RecordingPushSender } from './stand-ins/recording-push-sender';
import { ensureDatabase } from './local-database';

const { database, host, port, mapStyleUrl } = readDevSettings();
const db = openDatabase(await ensureDatabase(database));
await applyMigrations(db);

const standIns = { mailer: new RecordingMailer(), push: new RecordingPushSender() };
const services: Services = {
  ...standIns,
  db,
  mapStyleUrl,
  clock: Date.now,
  log: createLog('warn'),
  secret: 'a secret that only development ever uses',
};

if ((await db.$count(users)) === 0) {
  console.log('Making the demo company…');
  await createDemoCompany(services);
}

const server = createServer(services);
servePanel(server, services, standIns);
await serveWithVite(server);
const address = await server.http.listen({ host, port });
server.startJobs();
console.log(`Open ${address}/app/`);
