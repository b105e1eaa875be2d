import { DAY, HOUR, MINUTE, toIso } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { presencePings, shiftHistory } from '../../../server/src/db';
import { locationStart, punch } from '../../support/punches';
import { serverForFile, TUESDAY_MORNING } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const { clock, db } = server;
const afterStart = (hours) => toIso(Date.parse(TUESDAY_MORNING) + hours * HOUR);

let manager, employee, currentQr, shift;
beforeEach(async () => {
  ({ manager, employee, currentQr } = await openWorkplace(server));
  shift = await employee.call('startShift', locationStart(server));
  clock.advance(8 * HOUR);
});

const scan = async (fields) => punch(server, { qrPayload: await currentQr(), ...fields });
const alertKinds = async () =>
  (await manager.call('listAlerts', { query: {} })).items.map(({ kind }) => kind);
const listShifts = async () =>
  (await employee.call('listShifts', { query: { month: '2026-03' } })).items;

describe('an end by QR code', () => {
  it.each([
    [undefined, []],
    [true, []],
    [false, ['ended_outside']],
  ])('closes the shift, with insideZone %s', async (insideZone, flags) => {
    expect(await employee.call('endShift', await scan({ insideZone }))).toMatchObject({
      id: shift.id,
      endAt: afterStart(8),
      endMethod: 'qr',
      state: 'closed',
      flags,
      needsReview: flags.length > 0,
    });
  });

  it('is written to the history with who made it', async () => {
    await employee.call('endShift', await scan());
    expect(
      await db.select().from(shiftHistory).where(eq(shiftHistory.shiftId, shift.id)),
    ).toMatchObject([
      { revision: 1, action: 'started', actorId: employee.memberId, endAt: null },
      { revision: 2, action: 'ended', actorId: employee.memberId, endAt: clock.now() },
    ]);
  });

  it('with a stale code leaves the shift open and troubles no manager', async () => {
    const qrPayload = await currentQr();
    clock.advance(3 * MINUTE);
    expect(await employee.refusal('endShift', punch(server, { qrPayload }))).toBe('qr_invalid');
    expect(await alertKinds()).toEqual([]);
  });

  it('never closes a later shift, and with none to end tells the managers', async () => {
    await employee.call('endShift', await scan());
    clock.advance(MINUTE);
    const stray = await scan();
    clock.advance(HOUR);
    await employee.call('startShift', locationStart(server));
    expect(await employee.refusal('endShift', stray)).toBe('not_on_shift');
    expect(await listShifts()).toMatchObject([{ endAt: afterStart(8) }, { state: 'open' }]);
    expect(await alertKinds()).toEqual(['punch_refused']);
  });

  it('replaces a later automatic exit', async () => {
    const delayed = await scan();
    clock.advance(MINUTE);
    expect(await employee.call('exitZone', punch(server, { unconfirmed: true }))).toMatchObject({
      endMethod: 'auto_exit',
      flags: ['exit_unconfirmed'],
    });
    expect(await employee.call('endShift', delayed)).toMatchObject({
      endAt: afterStart(8),
      endMethod: 'qr',
      flags: [],
      needsReview: false,
    });
  });

  it("leaves a manager's time as it is", async () => {
    const delayed = await scan();
    clock.advance(HOUR);
    await manager.call('correctShift', {
      params: { id: shift.id },
      body: { endAt: afterStart(9), reason: 'Went home' },
    });
    expect(await employee.refusal('endShift', delayed)).toBe('not_on_shift');
  });
});

it('puts a late end up for review, though its late start was accepted', async () => {
  await employee.call('endShift', await scan());
  const delayedStart = locationStart(server);
  clock.advance(HOUR);
  const { id } = await employee.call('startShift', delayedStart);
  await manager.call('correctShift', { params: { id }, body: { reason: 'No signal' } });
  const delayedEnd = await scan();
  clock.advance(HOUR);
  expect((await employee.call('endShift', delayedEnd)).needsReview).toBe(true);
});

it('takes an exit only with consent', async () => {
  await employee.call('updateMe', { body: { locationConsent: false } });
  expect(await employee.refusal('exitZone', punch(server))).toBe('consent_required');
  expect(await employee.refusal('pingPresence', { body: { insideZone: true } })).toBe(
    'consent_required',
  );
});

it('keeps only the latest presence ping, until the shift closes', async () => {
  const pings = () => db.select().from(presencePings).where(eq(presencePings.shiftId, shift.id));
  for (const insideZone of [true, false])
    await employee.call('pingPresence', { body: { insideZone } });
  expect(await pings()).toMatchObject([{ insideZone: false }]);
  await employee.call('exitZone', punch(server));
  expect(await pings()).toEqual([]);
  expect(await alertKinds()).toEqual(['auto_exit']);
});

it.each([
  [true, []],
  [undefined, ['break_unconfirmed']],
])('takes a break where the company allows it, with insideZone %s', async (insideZone, flags) => {
  expect(await employee.refusal('takeBreak', punch(server, { insideZone }))).toBe('breaks_off');
  await manager.call('updateCompany', { body: { allowBreaks: true } });
  expect(await employee.call('takeBreak', punch(server, { insideZone }))).toMatchObject({
    endMethod: 'break',
    flags,
  });
  expect(await alertKinds()).toEqual([]);
});

describe('the 16-hour close', () => {
  const timedOut = {
    endAt: afterStart(16),
    endMethod: 'timeout',
    flags: ['timed_out'],
    needsReview: true,
  };

  it('holds as soon as the shift is read, and is raised once whoever notices', async () => {
    clock.advance(8 * HOUR - 1);
    expect(await listShifts()).toMatchObject([{ state: 'open' }]);
    clock.advance(1);
    const [listed] = await Promise.all([listShifts(), listShifts(), server.runJobs()]);
    expect(listed).toMatchObject([timedOut]);
    expect(await alertKinds()).toEqual(['timeout']);
  });

  it('makes way for the next start, however long after', async () => {
    clock.advance(10 * DAY);
    await employee.call('startShift', locationStart(server));
    expect(await listShifts()).toMatchObject([timedOut, { state: 'open' }]);
  });

  it.each(['endShift', 'exitZone'])(
    'gives way to an earlier %s that arrives late',
    async (route) => {
      const delayed = await scan();
      clock.advance(10 * HOUR);
      await server.runJobs();
      expect(await employee.call(route, delayed)).toMatchObject({
        endAt: afterStart(8),
        flags: ['sent_late'],
      });
    },
  );
});
