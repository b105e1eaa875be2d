import { addDays, fromMinuteOfDay } from '@attendance/domain/calendar';
import { sumAmounts } from '@attendance/domain/money';
import { PRESETS } from '@attendance/domain/pay';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { int, list, maybe } from '../../pay/random-policies';
import { march, openNineToFive } from '../../support/mishaps';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { hours, rotaOf } from '../../support/rota';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const MONDAY = '2026-03-23';
const WEEK = { from: MONDAY, to: '2026-03-29' };
const HOLIDAY = 3;

/** In minutes. None starts before 07:00 or ends after it, so no two overlap. */
const randomDay = fc.record({
  start: int(28, 88).map((quarters) => quarters * 15),
  length: int(200, 780),
  breakLength: maybe(int(15, 60)),
  hasJob: fc.boolean(),
  kind: fc.constantFrom('work', 'work', 'work', 'work', 'work', 'work', 'off', 'leave'),
});
const WAGES = [{ hourlyRate: '21.37' }, { monthlySalary: '31000', monthlyHours: '225' }];

it.each(['standard', 'turkiye', 'california', 'germany'].map((name, seed) => [name, seed]))(
  'pays a week that is worked as planned its forecast, to the cent: %s',
  async (preset, seed) => {
    server.clock.set(march(17, '10:00'));
    const { manager, setRate } = await openPaidWorkplace(server, { days: null, hourlyRate: null });
    const from = '2026-03-01';
    await manager.call('setPayRules', {
      body: { ...PRESETS[preset], from, graceMinutes: 5 * seed },
    });
    await manager.call('addHoliday', { body: { date: addDays(MONDAY, HOLIDAY), name: 'Feast' } });
    const { id: jobId } = await manager.call('createJob', { body: { name: 'Lead' } });

    const shifts = [];
    for (const [place, week] of fc.sample(list(randomDay, 7, 7), { seed, numRuns: 3 }).entries()) {
      const { id: memberId } = await manager.call('addMember', {
        body: { displayName: `Person ${place}` },
      });
      await setRate({ from, ...WAGES[Number(place === 2)] }, { memberId });
      if (place < 2) await setRate({ from, jobId, hourlyRate: '26.113' }, { memberId });
      const days = [];
      for (const [index, { start, length, breakLength, hasJob, kind }] of week.entries()) {
        const date = addDays(MONDAY, index);
        const end = Math.min(start + length, 31 * 60);
        const edges = breakLength
          ? [start, start + 120, start + 120 + breakLength, end]
          : [start, end];
        const [begins, ...later] = edges.map((minute) => fromMinuteOfDay(minute % 1440));
        const job = hasJob ? { jobId } : {};
        const block = {
          start: begins,
          end: later.pop(),
          breakStart: later[0],
          breakEnd: later[1],
          ...job,
        };
        days.push({ memberId, date, blocks: kind === 'off' ? [] : [block] });
        if (kind === 'leave')
          await manager.call('setAbsence', {
            params: { id: memberId },
            body: { from: date, to: date, kind },
          });
        const at = (minute) =>
          new Date(Date.parse(march(23 + index, '00:00')) + minute * 60_000).toISOString();
        while (kind === 'work' && edges.length > 0)
          shifts.push({ memberId, startAt: at(edges.shift()), endAt: at(edges.shift()), ...job });
      }
      await manager.call('saveRotaDraft', { body: { days } });
    }

    const forecast = () => manager.call('getRotaForecast', { query: WEEK });
    const planned = await forecast();
    await manager.call('publishRota', { body: WEEK });
    // No shift is running at seven in the morning.
    for (const now of [march(26, '07:00'), march(30, '07:00')]) {
      server.clock.set(now);
      for (const shift of shifts.filter(({ endAt, isWorked }) => !isWorked && endAt <= now)) {
        await manager.call('addShift', { body: { ...shift, reason: 'As planned' } });
        shift.isWorked = true;
      }
      expect(await forecast()).toEqual({ ...planned, warnings: [] });
    }

    const paid = await manager.call('getReport', { query: WEEK });
    expect(planned.rows).toMatchObject(
      paid.rows.map(({ memberId, gross, pay, workedMinutes }) => ({
        memberId,
        gross,
        pay,
        workedMinutes,
      })),
    );
    expect(paid.days).toMatchObject(
      planned.days.map((day) => ({ ...day, gross: expect.any(String) })),
    );
    for (const { days, gross } of [...planned.rows, { ...planned.totals, days: planned.days }])
      expect(sumAmounts(days.map((day) => day.gross))).toBe(gross);
    expect(paid.gross).toBe(planned.totals.gross);
    expect(Number(paid.gross)).toBeGreaterThan(7000);
  },
);

it('runs an open shift on to its end, takes an early lunch once, and forgets a missed day', async () => {
  server.clock.set(march(16, '08:00'));
  const { manager, employee, start, end } = await openNineToFive(server);
  const { dayOf, draft, forecast } = rotaOf(manager);
  await manager.call('setPayRules', { body: { ...PRESETS.us_federal, from: '2026-03-01' } });
  await draft(
    dayOf(employee, 17, [hours('09:00-17:00', { breakStart: '12:00', breakEnd: '13:00' })]),
  );
  server.clock.set(march(17, '11:45'));
  await start(march(17, '09:10'));
  await end(march(17, '11:00'));
  await start(march(17, '11:30'));
  const { rows } = await forecast(16);
  expect(rows[0].days.map(({ workedMinutes }) => workedMinutes)).toEqual([
    0, 410, 480, 480, 480, 0, 0,
  ]);
});

it("shows a missed meal and a week's rounding on the days that earn them", async () => {
  server.clock.set(march(17, '10:00'));
  const { manager, employee } = await openPaidWorkplace(server, { days: null, hourlyRate: '20' });
  const { dayOf, draft, forecast } = rotaOf(manager);
  const rules = [{ kind: 'weekly', afterMinutes: 1200, mult: '1.5', roundUpMinutes: 60 }];
  await manager.call('setPayRules', { body: { ...PRESETS.california, rules, from: '2026-03-01' } });
  await draft(
    dayOf(employee, 23, [hours('09:00-17:00')]),
    dayOf(employee, 24, [hours('09:00-18:00', { breakStart: '12:00', breakEnd: '12:30' })]),
    dayOf(employee, 25, [hours('09:00-16:30', { breakStart: '15:00', breakEnd: '15:30' })]),
    dayOf(employee, 29, [hours('09:00-13:00')]),
  );
  const { days } = (await forecast(23)).rows.find(({ gross }) => gross !== '0.00');
  expect(days.map(({ gross }) => Number(gross))).toEqual([180, 170, 202, 0, 0, 0, 128]);
  const missed = { meal: 1, byMinutes: 300, premium: '20.00' };
  expect(days.flatMap(({ missedMeal }) => missedMeal ?? [])).toEqual([
    { ...missed, takenAfterMinutes: null, dutyMinutes: 480 },
    { ...missed, takenAfterMinutes: 360, dutyMinutes: 420 },
  ]);
});
