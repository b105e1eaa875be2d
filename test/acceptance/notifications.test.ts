import { expect, it, vi } from 'vitest';
import { openWorkplace } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

const subscriptionAt = (name) => ({
  endpoint: `https://web.push.apple.com/${name}`,
  keys: { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) },
});

/** Plays the browser maker's push service, and the permission prompt that a test cannot answer. */
function standInForPushService(subscription) {
  let permission = 'default';
  Object.defineProperty(Notification, 'permission', { get: () => permission });
  Notification.requestPermission = async () => (permission = 'granted');
  window.subscription = subscription;
  PushManager.prototype.subscribe = async () => window.subscription;
}

it('offers notifications, registers the browser, opens the screen of a tapped push, and tests one', async () => {
  server.push.webPushKey = 'the-public-key';
  const { manager, employee } = await openWorkplace(server);
  async function pushOfAnnouncement() {
    await manager.call('publishAnnouncement', { body: { title: 'Bayram', body: 'We are closed' } });
    await server.runJobs();
    return server.push.sent.at(-1);
  }
  await pushOfAnnouncement();

  const app = await stage.as(employee, { serviceWorkers: 'allow' });
  const context = app.page.context();
  await context.addInitScript(standInForPushService, subscriptionAt('first'));
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await app.open('/messages');
  await context.grantPermissions(['notifications']);
  await app.tap('Turn on');
  await app.dontSee('Turn on notifications?');
  const { to, ...push } = await pushOfAnnouncement();
  expect(JSON.parse(to)).toEqual(subscriptionAt('first'));

  await app.tap('Alerts');
  await app.see('No alerts');
  const [worker] = context.serviceWorkers();
  const devTools = await context.newCDPSession(app.page);
  await devTools.send('ServiceWorker.enable');
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: server.url,
    registrationId: '0',
    data: JSON.stringify(push),
  });
  const shownTitles = () =>
    worker.evaluate(async () => (await registration.getNotifications()).map(({ title }) => title));
  await expect.poll(shownTitles).toEqual(['Bayram']);
  await worker.evaluate(async () => {
    const [notification] = await registration.getNotifications();
    dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });
  await app.see('We are closed');

  await app.page.evaluate((next) => (window.subscription = next), subscriptionAt('renewed'));
  await Promise.all([
    app.page.waitForResponse('/push/device'),
    worker.evaluate(() => dispatchEvent(new ExtendableEvent('pushsubscriptionchange'))),
  ]);
  expect(JSON.parse((await pushOfAnnouncement()).to)).toEqual(subscriptionAt('renewed'));

  await app.tap('Settings');
  await app.tap('Check this phone');
  await app.see('The server answers', 'The camera is allowed', /^The clock is .+ ahead$/);
  vi.spyOn(server.push, 'send').mockResolvedValueOnce({ status: 'failed', reason: '403' });
  await app.tap('Send a test');
  await app.see(/^The push service refused it.*\(403\)$/);
  await app.tap('Send a test');
  await app.see('The test was sent');
  expect(server.push.sent.at(-1)).toMatchObject({
    to: JSON.stringify(subscriptionAt('renewed')),
    title: 'Test notification',
  });
  await app.expectAccessible();
});

it('says why notifications are off, and turns a reminder off', async () => {
  server.push.webPushKey = undefined;
  const { employee } = await openWorkplace(server);
  const app = await stage.as(employee);
  await app.open('/notifications');
  await app.see('Notifications are off', /has no push service/);
  await app.tap('Still clocked in');
  await app.page.getByRole('switch', { name: 'Still clocked in', checked: false }).waitFor();
  expect(await employee.call('getReminders')).toMatchObject({
    notStarted: true,
    stillOnShift: false,
    mealDue: true,
  });

  server.push.webPushKey = 'the-public-key';
  await app.open('/notifications');
  await app.see(/blocked for this site/, 'Still clocked in');
  await app.expectAccessible();
});
