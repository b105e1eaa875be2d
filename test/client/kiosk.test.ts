import { SECOND } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { createSendingClient } from '../../app/src/client/sending-client';
import { takePunch } from '../../app/src/features/clock/kiosk/take-punch';
import { aysesPhone, pass } from './ayses-phone';
import { problem } from './in-memory-api';

async function pairKiosk() {
  const { phone: tablet, api, me } = await aysesPhone();
  const issuedAt = new Date().toISOString();
  Object.assign(api.answers, {
    checkInDisplay: () => ({
      name: 'Door',
      kiosk: true,
      company: me.company,
      issuedAt,
      payloads: [],
    }),
    punchAtKiosk: () => ({ startAt: issuedAt, endAt: null }),
    handInKioskPunch: () => undefined,
  });
  async function pairAndCheckIn() {
    await tablet.client.session.replace({ kind: 'display', token: 'door' });
    await tablet.client.api.refresh('checkInDisplay', { body: {} });
    await pass();
  }
  await pairAndCheckIn();
  return {
    tablet,
    api,
    pairAndCheckIn,
    punch: (memberId, kind, pin, answered) =>
      takePunch(tablet.client, memberId, { kind, answered }, pin),
    sent: () => api.writes().filter(({ body }) => body.memberId),
    waiting: () => tablet.client.queue.get().waiting.map(({ memberId }) => memberId),
  };
}

it('says that a PIN went unchecked when no reply comes, and hands the same punch in after a restart', async () => {
  const { tablet, api, punch, sent, waiting } = await pairKiosk();
  const start = (body) => void setTimeout(() => body.error(new Error('Timed out')), 10 * SECOND);
  api.answers.punchAtKiosk = () => new Response(new ReadableStream({ start }));
  const outcome = punch('hasan', 'start', '2580');
  await pass(10 * SECOND);
  expect(await outcome).toEqual({ is: 'unchecked' });
  expect([...tablet.disk.values()].join()).not.toContain('"2580"');

  await tablet.launch();
  await pass();
  const [withPin, saved] = sent().map(({ body }) => body);
  expect(saved.id).toBe(withPin.id);
  expect(Date.parse(saved.sentAt) - Date.parse(saved.at)).toBe(10 * SECOND);
  expect(waiting()).toEqual([]);
});

it('tells of a wrong PIN however slow the reply, and makes no request of it', async () => {
  const { api, punch, sent, pairAndCheckIn } = await pairKiosk();
  const refusal = problem('pin_wrong');
  const slowly = new TransformStream({
    start: () => new Promise((resolve) => setTimeout(resolve, 8 * SECOND)),
  });
  api.answers.punchAtKiosk = () => new Response(refusal.body.pipeThrough(slowly), refusal);
  const outcome = punch('hasan', 'start', '0000');
  await pass(9 * SECOND);
  expect(await outcome).toMatchObject({ is: 'refused' });
  await pairAndCheckIn();
  expect(sent().map(({ name }) => name)).toEqual(['punchAtKiosk']);
});

it('hands in the punch of someone whose tries were used up', async () => {
  const { api, punch, sent, pairAndCheckIn } = await pairKiosk();
  api.answers.punchAtKiosk = () => problem('rate_limited');
  expect(await punch('hasan', 'start', '2580')).toEqual({ is: 'locked_out' });
  await pairAndCheckIn();
  expect(sent().map(({ name }) => name)).toEqual(['punchAtKiosk', 'handInKioskPunch']);
});

it('hands in the punch of someone who walks away from the question', async () => {
  const { api, punch, sent, pairAndCheckIn } = await pairKiosk();
  api.answers.punchAtKiosk = () => problem('direction_unclear');
  const unclear = await punch('hasan', 'start', '2580');
  await pairAndCheckIn();
  expect(sent()).toHaveLength(1);
  unclear.release();
  await pairAndCheckIn();
  expect(sent().map(({ name }) => name)).toEqual(['punchAtKiosk', 'handInKioskPunch']);
});

it.each(['unreachable', 'unauthenticated', 'kiosk_off', 'unavailable'])(
  'keeps a saved punch through %s',
  async (code) => {
    const { tablet, api, punch, waiting, pairAndCheckIn } = await pairKiosk();
    await punch('hasan', 'start', null);
    api.answers.handInKioskPunch = () => problem(code);
    tablet.online.set(code !== 'unreachable');
    await tablet.client.sender.flush();

    const handedIn = [];
    api.answers.handInKioskPunch = ({ memberId }) => void handedIn.push(memberId);
    tablet.online.set(true);
    await pass();
    await pairAndCheckIn();
    expect([handedIn, waiting()]).toEqual([['hasan'], []]);
  },
);

it("lets one person's limit hold up nobody else's punch", async () => {
  const { tablet, api, punch, waiting } = await pairKiosk();
  api.answers.handInKioskPunch = ({ memberId }) =>
    memberId === 'hasan' ? problem('rate_limited', { 'retry-after': '3600' }) : undefined;
  await punch('hasan', 'start', null);
  await punch('elif', 'start', null);
  await tablet.client.sender.flush();
  expect(waiting()).toEqual(['hasan']);
});

it("sends a person's saved start before their end", async () => {
  const { punch, sent } = await pairKiosk();
  await punch('hasan', 'start', null);
  await punch('hasan', 'end', '2580');
  expect(sent().map(({ name, body }) => `${name} ${body.kind}`)).toEqual([
    'handInKioskPunch start',
    'punchAtKiosk end',
  ]);
});

it('lets no service worker hand in a punch whose person is still being asked about it', async () => {
  const { tablet, api, punch, sent } = await pairKiosk();
  api.answers.punchAtKiosk = () => problem('direction_unclear');
  expect(await punch('hasan', 'start', '2580')).toMatchObject({ is: 'unclear' });

  const worker = createSendingClient(tablet.client.device, { sendsForKiosk: false });
  await worker.ready;
  await worker.sender.flush();
  expect(sent().map(({ name }) => name)).toEqual(['punchAtKiosk']);
});
