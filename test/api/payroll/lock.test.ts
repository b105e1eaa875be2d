import { PRESETS } from '@attendance/domain/pay';
import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  inTransaction,
  lockedAttendance,
  lockedFigures,
  newId,
  readCompany,
} from '../../../server/src/db';
import { firstUnlockedDate } from '../../../server/src/features/payroll/lock/first-unlocked-date';
import { lockDays } from '../../../server/src/features/payroll/lock/lock-days';
import { withTimecard } from '../../../server/src/features/clock/shifts/with-timecards';
import { inIstanbul, openPaidWorkplace } from '../../support/paid-workplace';
import { locationStart } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { weekOfHours } from '../../support/working-hours';

const server = await serverForFile();

async function obstacles({ manager }, through) {
  const { errors } = await manager.problem('setLock', { body: { through } });
  return errors.map(({ reason }) => reason);
}

it('keeps figures and rows as they were, whatever changes later', async () => {
  const { manager, employee, hire, addShift, setRate, lock, report } = await openPaidWorkplace(
    server,
    { days: null },
  );
  await addShift('02-10T09:00', '02-10T19:00');
  const february = () =>
    Promise.all([
      report('2026-02'),
      employee.call('getTimesheet', { query: { month: '2026-02' } }),
    ]);
  const [live, { days }] = await february();
  await lock('2026-02-28');
  const locked = await february();
  expect(locked[0]).toEqual({ ...live, pay: '2000.00', lockedThrough: '2026-02-28' });
  expect(locked[1].days).toEqual(days.map((day) => ({ ...day, locked: true })));

  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  await setRate({ hourlyRate: '500' });
  await hire('Can');
  await employee.call('updateMe', { body: { displayName: 'Ayşe Kaya' } });
  expect(await february()).toEqual(locked.map((figures) => ({ ...figures, hasSchedule: true })));
  expect((await report('2026-03')).rows[0].employee).toBe('Ayşe Kaya');
});

async function openCrowdedWorkplace() {
  const now = server.clock.iso();
  const workplace = await openPaidWorkplace(server);
  const { manager, addShift } = workplace;
  server.clock.set(inIstanbul('02-02T08:00'));
  const names = Array.from({ length: 260 }, (_, index) => `Şule D'Arcy ${index}`);
  await manager.call('importMembers', { body: Buffer.from(['Name', ...names].join('\n')) });
  server.clock.set(now);
  await addShift('02-10T09:30', '02-10T19:00');
  async function february() {
    const query = { month: '2026-02' };
    const { rows, days, lockedThrough } = await manager.call('getReport', { query });
    const { items } = await manager.call('getAttendance', { query });
    return { rows, days, lockedThrough, attendance: items };
  }
  return { ...workplace, february };
}

it('stores the figures and attendance of more people than one statement holds', async () => {
  const { lock, february } = await openCrowdedWorkplace();
  const live = await february();
  expect(live.attendance.filter(({ absences }) => absences > 15)).toHaveLength(261);
  await lock('2026-02-28');
  expect(await february()).toEqual({ ...live, lockedThrough: '2026-02-28' });
});

it('leaves nothing behind when one of its many statements fails', async () => {
  const { manager, company, report } = await openCrowdedWorkplace();
  const { rows } = await report('2026-02');
  const { $client: pool } = server.db;
  await pool.query('alter table locked_figures add constraint refuses_one check (member_id <> ?)', [
    rows[130].memberId,
  ]);
  onTestFinished(async () => {
    await pool.query('alter table locked_figures drop constraint refuses_one');
  });

  expect(await manager.refusal('setLock', { body: { through: '2026-02-28' } })).toBe('internal');
  for (const table of [lockedFigures, lockedAttendance])
    expect(await server.db.$count(table, eq(table.companyId, company.id))).toBe(0);
  expect((await report('2026-02')).lockedThrough).toBeNull();
});

it('refuses shifts and terms dated into locked days', async () => {
  const { manager, employee, shiftInput, lock } = await openPaidWorkplace(server);
  const [id, from] = [employee.memberId, '2026-02-28'];
  await lock(from);
  const attempts = {
    addShift: shiftInput('02-28T23:00', '03-01T01:00'),
    setRate: { params: { id }, body: { hourlyRate: '1', from } },
    removeRate: { params: { id, from: '2026-02-02' } },
    setPayRules: { body: { rules: [], from } },
    removePayRules: { params: { from } },
    addHoliday: { body: { date: from, name: 'Late' } },
    addHolidays: {
      body: { holidays: ['2026-05-01', from].map((date) => ({ date, name: 'Late' })) },
    },
    removeHoliday: { params: { date: from } },
  };
  for (const [name, input] of Object.entries(attempts))
    expect(await manager.refusal(name, input), name).toBe('period_locked');
});

it('waits for days to end, and says what else is in the way', async () => {
  const workplace = await openPaidWorkplace(server, { hourlyRate: null });
  const { manager, employee, setRate, lock, report } = workplace;
  server.clock.set(inIstanbul('03-14T22:00'));
  const shift = await employee.call('startShift', locationStart(server));
  expect(await obstacles(workplace, '2026-03-14')).toEqual(['day_not_ended']);
  server.clock.set(inIstanbul('03-15T01:00'));
  expect(await obstacles(workplace, '2026-03-14')).toEqual(['open_shifts']);
  server.clock.set(inIstanbul('03-16T09:00'));
  expect(await obstacles(workplace, '2026-03-14')).toEqual(['unreviewed_shifts', 'missing_rates']);
  expect((await report('2026-03')).lockedThrough).toBeNull();

  await lock('2026-03-13');
  await manager.call('correctShift', { params: shift, body: { reason: 'Stocktaking' } });
  await setRate({ hourlyRate: '10' });
  await lock('2026-03-14');
  expect(await report('2026-03')).toMatchObject({ lockedThrough: '2026-03-14', pay: '320.00' });
});

it('waits for an answer to a request about its days', async () => {
  const workplace = await openPaidWorkplace(server);
  const { body } = workplace.shiftInput('03-10T09:00', '03-10T17:00');
  await workplace.employee.call('createRequest', { body: { ...body, kind: 'missing_shift' } });
  await workplace.lock('2026-03-09');
  expect(await obstacles(workplace, '2026-03-10')).toEqual(['open_requests']);
});

it('unlocks on the record, and stores new figures at the next lock', async () => {
  const { manager, addShift, setRate, lock, report } = await openPaidWorkplace(server);
  await addShift('02-10T09:00', '02-10T18:00');
  await addShift('02-24T09:00', '02-24T18:00');
  await lock('2026-03-10');
  await lock('2026-03-10');
  await lock('2026-02-15');
  await setRate({ hourlyRate: '200', from: '2026-02-16' });
  expect((await report('2026-02')).pay).toBe('450.00');
  await lock('2026-02-28');
  expect((await report('2026-02')).pay).toBe('450.00');
  await lock(null);

  expect((await manager.call('listLockChanges')).items).toMatchObject([
    { action: 'unlocked', previousThrough: '2026-02-28', through: null, by: 'Meral Yılmaz' },
    { action: 'locked', through: '2026-02-28' },
    { action: 'unlocked', through: '2026-02-15' },
    { action: 'locked', previousThrough: null, through: '2026-03-10' },
  ]);
});

it('counts each day once when it is locked again in other steps', async () => {
  const { addShift, setRate, lock, report } = await openPaidWorkplace(server);
  for (const day of ['10', '17', '24']) await addShift(`02-${day}T09:00`, `02-${day}T18:00`);
  for (const through of ['2026-02-15', '2026-02-28', null]) await lock(through);
  await setRate({ hourlyRate: '200', from: '2026-02-05' });

  for (const through of ['2026-02-12', '2026-02-20', '2026-02-28']) {
    await lock(through);
    expect((await report('2026-02')).pay).toBe('900.00');
  }
});

it('goes through no empty years after an unlock to a date long past', async () => {
  const { company, addShift, lock, report } = await openPaidWorkplace(server);
  await addShift('02-10T09:00', '02-10T18:00');
  await lock('2026-02-28');
  await lock('2001-01-01');
  expect(await firstUnlockedDate(server.db, await readCompany(server.db, company.id))).toBe(
    '2026-02-01',
  );
  await lock('2026-02-28');
  expect((await report('2026-02')).pay).toBe('150.00');
});

it('forgets a stored shift that was moved to a later month while all was unlocked', async () => {
  const { manager, addShift, shiftInput, lock, report } = await openPaidWorkplace(server);
  const shift = await addShift('01-10T09:00', '01-10T10:00');
  await lock('2026-02-28');
  await lock(null);
  await manager.call('correctShift', {
    params: shift,
    ...shiftInput('02-14T09:00', '02-14T10:00'),
  });
  await lock('2026-02-28');
  expect([(await report('2026-01')).pay, (await report('2026-02')).pay]).toEqual([
    '0.00',
    '200.00',
  ]);
});

it('counts locked days toward the rest of their week', async () => {
  const { manager, addShift, lock } = await openPaidWorkplace(server);
  await manager.call('setPayRules', { body: { ...PRESETS.us_federal, from: '2026-03-01' } });
  for (const day of ['02', '03', '04', '05']) await addShift(`03-${day}T07:00`, `03-${day}T18:00`);
  await lock('2026-03-04');
  const query = { from: '2026-03-05', to: '2026-03-05' };
  expect(await manager.call('getReport', { query })).toMatchObject({
    overtimeMinutes: 240,
    pay: '600.00',
  });
});

it('gives no second rest day to a week whose first is locked, whether its row lists it or not', async () => {
  const { manager, company, employee, lock } = await openPaidWorkplace(server, {
    days: weekOfHours(undefined, [0, 2, 3, 4, 5, 6]),
  });
  const isSundayRestDay = async () =>
    (await employee.call('getTimesheet', { query: { month: '2026-03' } })).days[0].isRestDay;
  await lock('2026-02-28');
  const sunday = { id: employee.memberId, date: '2026-03-01' };
  await manager.call('changeDay', { params: sunday, body: { blocks: [] } });
  expect(await isSundayRestDay()).toBe(false);

  await server.db
    .update(lockedFigures)
    .set({ restDays: null })
    .where(eq(lockedFigures.companyId, company.id));
  expect(await isSundayRestDay()).toBe(false);

  await lock('2026-02-22');
  expect(await isSundayRestDay()).toBe(true);
});

it('locks a night kept whole with its day, though part of it starts after midnight', async () => {
  const workplace = await openPaidWorkplace(server, {
    days: weekOfHours({ start: '22:00', end: '06:00' }),
  });
  const { manager, addShift, shiftInput, lock, report } = workplace;
  await manager.call('setPayRules', {
    body: { ...PRESETS.standard, overnight: 'whole', from: '2026-03-01' },
  });
  server.clock.set(inIstanbul('03-07T01:15'));
  await addShift('03-06T22:00', '03-07T01:00');
  expect(await obstacles(workplace, '2026-03-06')).toEqual(['day_not_ended']);

  server.clock.set(inIstanbul('03-09T09:00'));
  const afterMidnight = await addShift('03-07T01:30', '03-07T05:00');
  const longer = {
    params: afterMidnight,
    body: { endAt: inIstanbul('03-07T06:00'), reason: 'Stayed' },
  };
  for (const locks of [['2026-03-06'], ['2026-03-08', '2026-03-06']]) {
    for (const through of locks) await lock(through);
    expect(await manager.refusal('correctShift', longer)).toBe('period_locked');
    expect(await manager.refusal('addShift', shiftInput('03-07T05:30', '03-07T06:00'))).toBe(
      'period_locked',
    );
  }
  await addShift('03-07T10:00', '03-07T11:00');
  expect(await report('2026-03')).toMatchObject({ workedMinutes: 450, pay: '200.00' });

  await lock('2026-03-05');
  await manager.call('correctShift', longer);
});

it('stores a shift that was being written while the figures were worked out', async () => {
  const { company, employee, lock, report } = await openPaidWorkplace(server);
  const [startAt, endAt] = ['02-10T09:00', '02-10T19:00'].map((time) =>
    Date.parse(inIstanbul(time)),
  );
  const member = { companyId: company.id, memberId: employee.memberId };
  const { locking } = await inTransaction(server.db, (tx) =>
    withTimecard(tx, member, { now: server.clock.now(), since: startAt }, async (card) => {
      const shift = { startAt, endAt, zoneId: null, startMethod: 'qr', endMethod: 'qr', flags: [] };
      card.add(shift, { action: 'added', actor: { kind: 'server', id: null } });
      const underWay = lock('2026-02-28');
      await vi.waitUntil(isWaitingForMembers, { timeout: 30_000 });
      return { locking: underWay };
    }),
  );
  await locking;
  expect(await report('2026-02')).toMatchObject({ lockedThrough: '2026-02-28', pay: '300.00' });
});

async function isWaitingForMembers() {
  const [waiting] = await server.db.$client.query(
    `select id from information_schema.processlist
     where db = database() and id <> connection_id() and info like '%members%for update'`,
  );
  return waiting.length > 0;
}

it("locks, unlocks and locks again while the next company's first lock is not yet committed", async () => {
  const both = [await openPaidWorkplace(server), await openPaidWorkplace(server)];
  for (const { addShift } of both) await addShift('02-10T10:00', '02-10T19:00');
  const [first, next] = both.sort((a, b) => (a.company.id < b.company.id ? -1 : 1));

  await inTransaction(server.db, async (tx) => {
    const now = server.clock.now();
    await lockDays(
      tx,
      await readCompany(tx, next.company.id),
      { id: newId(now), through: '2026-02-28' },
      now,
    );
    for (const through of ['2026-02-28', '2026-02-14', '2026-02-20', null, '2026-02-28'])
      expect(await first.lock(through)).toEqual({ through });
  });
});
