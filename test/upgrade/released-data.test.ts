import { HOUR } from '@attendance/domain/calendar';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { StandInPhone } from '../client/stand-in-phone';
import { TUESDAY_MORNING } from '../support/server-for-file';
import { startTestServer } from '../support/test-server';
import { metresFromDepo } from '../support/workplace';
import { answerOf } from './answer';
import { MIGRATIONS, RELEASED_FORMATS, restoreDatabase } from './released-formats';

async function upgrade(format) {
  const database = await restoreDatabase(format);
  const server = await startTestServer({ databaseUrl: database.url });
  onTestFinished(() => server.close().then(database.drop));
  server.clock.stop();
  server.clock.set(TUESDAY_MORNING);
  const { token } = format.answers.find(({ name }) => name === 'getReview');
  return { server, manager: new ApiCaller(server.url, token) };
}

async function launchOffline(server, stored) {
  const device = new StandInPhone(fetch, server.clock.now, server.url);
  for (const [key, value] of Object.entries(stored)) device.disk.set(key, value);
  device.online.set(false);
  onTestFinished(() => device.online.set(false));
  await device.launch();
  return device;
}

describe.each(RELEASED_FORMATS)('what format $version stored', (format) => {
  it('was made by migrations that have not been edited since', () => {
    const hashes = MIGRATIONS.slice(0, format.applied.length).map(({ hash }) => hash);
    expect(hashes).toEqual(format.applied.map(({ hash }) => hash));
  });

  it('gives the answers that it gave, apart from new fields', async () => {
    const { server } = await upgrade(format);
    for (const { answer, ...question } of format.answers) {
      const label = `${question.name} ${JSON.stringify(question.input)}`;
      expect.soft(await answerOf(server, question), label).toMatchObject(answer);
    }
  });

  it('lets a phone punch before it has a network, and then sends all that waits', async () => {
    const { server } = await upgrade(format);
    server.clock.advance(3 * HOUR);
    const phone = await launchOffline(server, format.devices[0]);
    phone.position = metresFromDepo(20);
    expect(await phone.client.punch.start()).toHaveProperty('saved');

    phone.online.set(true);
    await phone.client.sender.flush();
    expect(phone.client.queue.get()).toMatchObject({ waiting: [], refused: [] });
    expect((await phone.client.api.call('getToday')).shifts).toMatchObject([
      { startAt: '2026-03-17T06:00:00.000Z', endAt: '2026-03-17T08:00:00.000Z' },
      { startAt: '2026-03-17T09:00:00.000Z', endAt: null },
    ]);
  });
});
