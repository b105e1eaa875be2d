import { HOUR, MINUTE, toIso } from '@attendance/domain/calendar';
import { beforeEach, expect, it } from 'vitest';
import { givePin, kioskPunch, pairDisplay } from '../../support/door';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
let workplace, manager, kiosk, memberId;

beforeEach(async () => {
  workplace = await openWorkplace(server);
  ({ manager } = workplace);
  kiosk = await pairDisplay(server, workplace, { kiosk: true });
  ({ id: memberId } = await manager.call('addMember', { body: { displayName: 'Hasan Usta' } }));
  await givePin(workplace, memberId);
});

const tap = (kind, fields) => kioskPunch(memberId, kind, { at: server.clock.iso(), ...fields });
const shifts = async () =>
  (await manager.call('listShifts', { query: { month: '2026-03', memberId } })).items;
const requests = async () => (await manager.call('listRequests', { query: { memberId } })).items;

it("starts and ends a shift in the display's zone, for someone with no account", async () => {
  await kiosk.call('punchAtKiosk', tap('start'));
  expect(await kiosk.refusal('punchAtKiosk', tap('start'))).toBe('already_on_shift');
  server.clock.advance(8 * HOUR);
  expect(await kiosk.call('punchAtKiosk', tap('end'))).toEqual({
    startAt: '2026-03-17T06:00:00.000Z',
    endAt: '2026-03-17T14:00:00.000Z',
  });

  const [shift] = await shifts();
  expect(shift).toMatchObject({
    zoneId: workplace.zone.id,
    startMethod: 'kiosk',
    endMethod: 'kiosk',
    flags: [],
  });
  const { history } = await manager.call('getShift', { params: { id: shift.id } });
  expect(history.map((entry) => entry.actorKind)).toEqual(['display', 'display']);
});

it('does nothing until a manager turns it on', async () => {
  const display = await pairDisplay(server, workplace);
  expect(await display.refusal('listKioskPeople')).toBe('kiosk_off');
  expect(await display.refusal('punchAtKiosk', tap('start'))).toBe('kiosk_off');
  expect(await display.refusal('handInKioskPunch', tap('start'))).toBe('kiosk_off');

  await manager.call('updateDisplay', { params: { id: display.id }, body: { kiosk: true } });
  expect((await display.call('listKioskPeople')).items).toEqual([
    { id: memberId, displayName: 'Hasan Usta' },
  ]);
});

it('makes one request of a saved punch, at its true time whatever the tablet thinks it is', async () => {
  server.clock.advance(20 * HOUR);
  const saved = tap('start', { at: toIso(0), sentAt: toIso(19 * HOUR) });
  await Promise.all([1, 2, 3].map(() => kiosk.call('handInKioskPunch', saved)));

  expect(await requests()).toMatchObject([
    {
      kind: 'kiosk_punch',
      status: 'open',
      punch: { edge: 'start', at: '2026-03-17T07:00:00.000Z' },
    },
  ]);
  expect(await shifts()).toEqual([]);
});

it('asks nothing of a manager when the punch had counted and only its reply was lost', async () => {
  const start = tap('start');
  await kiosk.call('punchAtKiosk', start);
  await kiosk.call('handInKioskPunch', start);
  expect(await shifts()).toHaveLength(1);
  expect(await requests()).toEqual([]);
});

it('does not count a punch that arrives after its saved copy', async () => {
  const start = tap('start');
  await kiosk.call('handInKioskPunch', start);
  expect(await kiosk.refusal('punchAtKiosk', start)).toBe('sent_for_approval');
  expect(await shifts()).toEqual([]);
  expect(await requests()).toHaveLength(1);
});

it('makes a request of a punch whose refusal nobody saw', async () => {
  await kiosk.call('punchAtKiosk', tap('start'));
  server.clock.advance(15 * HOUR);
  const nextStart = tap('start');
  await kiosk.refusal('punchAtKiosk', nextStart);
  await kiosk.call('handInKioskPunch', nextStart);
  await kiosk.call('handInKioskPunch', nextStart);
  expect(await requests()).toHaveLength(1);
});

it('lets an end wait with a start that was saved offline', async () => {
  await manager.call('setRate', { params: { id: memberId }, body: { hourlyRate: '100' } });
  await kiosk.call('handInKioskPunch', tap('start'));
  server.clock.advance(8 * HOUR);
  expect(await kiosk.refusal('punchAtKiosk', tap('end'))).toBe('sent_for_approval');

  const start = (await requests()).find(({ punch }) => punch.edge === 'start');
  await manager.call('approveRequest', { params: { id: start.id }, body: {} });
  expect(await shifts()).toMatchObject([
    { startAt: '2026-03-17T06:00:00.000Z', endAt: '2026-03-17T14:00:00.000Z' },
  ]);
  expect((await manager.call('getReviewCounts')).total).toBe(0);
});

it('pays no lunch break that began while the kiosk was offline', async () => {
  await kiosk.call('punchAtKiosk', tap('start'));
  server.clock.advance(3 * HOUR);
  await kiosk.call('handInKioskPunch', tap('end'));
  for (const kind of ['start', 'end']) {
    server.clock.advance(HOUR);
    expect(await kiosk.refusal('punchAtKiosk', tap(kind))).toBe('sent_for_approval');
  }

  for (const { id } of (await requests()).toReversed().slice(0, 2))
    await manager.call('approveRequest', { params: { id }, body: {} });
  expect(await shifts()).toMatchObject([
    { startAt: '2026-03-17T06:00:00.000Z', endAt: '2026-03-17T09:00:00.000Z' },
    { startAt: '2026-03-17T10:00:00.000Z', endAt: '2026-03-17T11:00:00.000Z' },
  ]);
});

it('turns a removed person away, but keeps what they saved before', async () => {
  const saved = tap('start');
  server.clock.advance(MINUTE);
  await manager.call('updateMember', { params: { id: memberId }, body: { status: 'removed' } });

  expect((await kiosk.call('listKioskPeople')).items).toEqual([]);
  expect(await kiosk.refusal('punchAtKiosk', tap('start'))).toBe('forbidden');
  await kiosk.call('handInKioskPunch', saved);
  expect(await requests()).toHaveLength(1);
});

it('follows a person whose row was linked while their punch waited', async () => {
  const absorbed = workplace.employee.memberId;
  const saved = tap('start', { memberId: absorbed });
  await manager.call('linkMember', { params: { id: memberId }, body: { memberId: absorbed } });
  await kiosk.call('handInKioskPunch', saved);
  expect(await requests()).toMatchObject([{ memberId }]);
});

it('keeps the time of a punch that was saved before its tablet was paired anew', async () => {
  const saved = tap('start');
  server.clock.advance(2 * HOUR);
  const repaired = await pairDisplay(server, workplace, { kiosk: true });
  await repaired.call('handInKioskPunch', saved);
  expect(await requests()).toMatchObject([{ punch: { at: saved.body.at } }]);
});
