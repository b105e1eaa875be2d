import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { expect, it } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { pushes } from '../../server/src/db';
import { SILENCE, startLoopbackPushService } from '../push/loopback-push-service';
import { weekOfHours } from '../support/working-hours';
import { openSite } from './site';

const ENTRY_POINT = ['--import', 'tsx', 'test/faults/server-with-loopback-push.ts'];
const vapid = generateVAPIDKeys();

async function startPushService(site, answer) {
  const { requests, route } = await startLoopbackPushService(() => answer, { http2: false });
  const settings = {
    LOOPBACK_PUSH_URL: route('push'),
    WEB_PUSH_PUBLIC_KEY: vapid.publicKey,
    WEB_PUSH_PRIVATE_KEY: vapid.privateKey,
    WEB_PUSH_CONTACT: 'mailto:it@atolye.example',
  };
  return { requests, startServer: () => site.startServer(settings, ENTRY_POINT) };
}

function subscribe(person) {
  const token = JSON.stringify({
    endpoint: `https://updates.push.services.mozilla.com/wpush/v2/${randomUUID()}`,
    keys: {
      p256dh: createECDH('prime256v1').generateKeys('base64url'),
      auth: randomBytes(16).toString('base64url'),
    },
  });
  return person.call('registerPushDevice', { body: { platform: 'web', token } });
}

/** Real processes keep real time, so the company is placed where no day ends during the test. */
function timeZoneAtNoon() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

it('takes punches while the push server hangs, and keeps the push when it stops', async () => {
  const site = await openSite();
  const { requests, startServer } = await startPushService(site, SILENCE);
  await site.office.runJobs();
  await subscribe(site.workplace.manager);
  const server = await startServer();
  const [leaver, colleague] = site.crew.map(server.as);

  await leaver.call('startShift', site.scan());
  await leaver.call('exitZone', site.scan());
  await expect.poll(() => requests.length).toBe(1);
  expect((await colleague.call('startShift', site.scan())).state).toBe('open');

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await site.office.db.select().from(pushes)).toMatchObject([{ attempts: 1 }]);
});

it('sends each reminder once from two servers', async () => {
  const timeZone = timeZoneAtNoon();
  const site = await openSite({ timeZone, openedMsAgo: DAY });
  const { office, crew, workplace } = site;
  const start = wallClockOf(timeZone).timeAt(Date.now() - 10 * MINUTE);
  await workplace.manager.call('setSchedule', {
    body: { days: weekOfHours({ start, end: '20:00' }, [0, 1, 2, 3, 4, 5, 6]) },
  });
  // The news of the schedule goes out before there is a device to take it.
  await office.runJobs();
  await Promise.all(crew.map(subscribe));

  const { requests, startServer } = await startPushService(site, { status: 201 });
  const servers = await Promise.all([startServer(), startServer()]);
  await expect.poll(() => requests.length).toBeGreaterThan(0);
  await expect.poll(() => office.db.$count(pushes)).toBe(0);
  await Promise.all(servers.map((server) => server.stop('SIGTERM')));
  expect(requests).toHaveLength(crew.length);
  expect(await office.db.$count(pushes)).toBe(0);
});
