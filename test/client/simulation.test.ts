import { DAY, HOUR, MINUTE, toIso } from '@attendance/domain/calendar';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { knownShifts, openShiftOf } from '../../app/src/client';
import { queueKeyOf } from '../../app/src/client/queue/entries';
import { refreshWork } from '../../app/src/client/work';
import { serverForFile, TUESDAY_MORNING } from '../support/server-for-file';
import { metresFromDepo, openWorkplace } from '../support/workplace';
import { StandInPhone } from './stand-in-phone';
import { NETWORKS, UnreliableNetwork } from './unreliable-network';

const server = await serverForFile();

const step = fc.record({
  network: fc.constantFrom(...NETWORKS),
  wayOut: fc.constantFrom('end', 'break', 'exit'),
  mishap: fc.constantFrom('none', 'none', 'none', 'restart', 'restart', 'session_ends', 'old_code'),
  minutesAfter: fc.oneof(
    { arbitrary: fc.integer({ min: 15, max: 180 }), weight: 12 },
    fc.constant(13 * 60),
  ),
});
const story = fc.record({
  clockError: fc.constantFrom(0, 7 * MINUTE, -3 * HOUR, 400 * DAY, -9000 * DAY),
  steps: fc.array(step, { minLength: 14, maxLength: 14 }),
});

async function live({ clockError, steps }) {
  server.clock.set(TUESDAY_MORNING);
  const { manager, employee, currentQr } = await openWorkplace(server);
  const oldCode = await currentQr();
  const network = new UnreliableNetwork();
  const phone = new StandInPhone(network.fetch, () => server.clock.now() + clockError, server.url);
  let session = employee;
  await phone.launch();
  await phone.signIn(employee.userId, session.token);

  async function makePunch({ wayOut, mishap }) {
    const { punch, work, queue, now } = phone.client;
    const code = mishap === 'old_code' ? oldCode : await currentQr();
    phone.position = metresFromDepo(20);
    if (!openShiftOf(knownShifts(work.get(), now()))) return (await punch.start(code)).saved;
    if (wayOut === 'end') return (await punch.end(code)).saved;
    if (wayOut === 'break') return (await punch.takeBreak()).saved;

    let exit;
    const stop = queue.subscribe(() => (exit ??= queue.get().waiting.at(-1)));
    phone.position = metresFromDepo(900);
    await phone.reportExit();
    stop();
    // Reading the zones may have found the session over, which hides the queue.
    return exit ?? JSON.parse(phone.disk.get(queueKeyOf(employee.userId))).waiting.at(-1);
  }

  async function settle() {
    await phone.client.sender.flush();
    await refreshWork(phone.client.api);
    await network.quiet();
    if (phone.client.session.get()) return;
    network.kind = 'good';
    session = await server.nobody.signIn(server.mailbox, employee.email);
    await phone.signIn(employee.userId, session.token);
    await settle();
  }

  const made = [];
  for (const current of steps) {
    network.kind = current.network;
    if (current.mishap === 'session_ends') await session.send('signOut');
    const { id, kind } = await makePunch(current);
    made.push({ id, kind, at: server.clock.now() });
    if (current.mishap === 'restart') await phone.launch();
    await settle();
    server.clock.advance(current.minutesAfter * MINUTE);
  }
  network.kind = 'good';
  await settle();

  const query = { from: '2026-03-17', to: '2026-04-30', memberId: employee.memberId };
  const { items: shifts } = await manager.call('listShifts', { query });
  const queue = phone.client.queue.get();
  await phone.client.session.replace(null);
  return { made, shifts, queue, arrivals: network.arrivedIds };
}

const PUNCH_OF = { qr: 'end', break: 'break', auto_exit: 'exit' };

it('gives each punch its effect exactly once, in order and at its true time, or shows it refused', async () => {
  const seen = { effects: 0, repeats: 0, reasons: new Set() };
  const property = fc.asyncProperty(story, async (drawn) => {
    const { made, shifts, queue, arrivals } = await live(drawn);
    const refusedIds = queue.refused.map(({ id }) => id);
    const effects = shifts.flatMap(({ startAt, endAt, endMethod }) => [
      `start ${startAt}`,
      ...(PUNCH_OF[endMethod] ? [`${PUNCH_OF[endMethod]} ${endAt}`] : []),
    ]);

    expect(queue.waiting).toEqual([]);
    expect([...new Set(arrivals)]).toEqual(made.map(({ id }) => id));
    expect(effects).toEqual(
      made
        .filter(({ id }) => !refusedIds.includes(id))
        .map(({ kind, at }) => `${kind} ${toIso(at)}`),
    );
    expect(effects.length + refusedIds.length).toBe(made.length);

    seen.effects += effects.length;
    seen.repeats += arrivals.length - made.length;
    for (const { reason } of queue.refused) seen.reasons.add(reason);
  });
  await fc.assert(property, {
    seed: 20260317,
    numRuns: Number(process.env.STORIES ?? 15),
    endOnFailure: true,
  });

  // The stories must have met the trouble that they are here for.
  expect(seen.effects).toBeGreaterThan(50);
  expect(seen.repeats).toBeGreaterThan(20);
  expect([...seen.reasons]).toEqual(
    expect.arrayContaining(['too_old', 'qr_invalid', 'not_on_shift']),
  );
});
