import { THE_START } from '@attendance/domain/calendar';
import { PRESETS } from '@attendance/domain/pay';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { companies } from '../../../server/src/db';
import { workShift } from '../../support/punches';
import { scheduleAlertsOf, startsInWeek } from '../../support/rota';
import { serverForFile } from '../../support/server-for-file';
import { NINE_TO_FIVE, weekOfHours } from '../../support/working-hours';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const MONDAY = '2026-03-16';
const NIGHT = { start: '22:00', end: '06:00' };
const startingAt = (start, from?) => ({ from, days: weekOfHours({ start, end: '17:00' }) });

async function openWithHours() {
  const workplace = await openWorkplace(server);
  const { manager, employee } = workplace;
  await manager.call('setSchedule', { body: startingAt('09:00') });
  return {
    ...workplace,
    params: { id: employee.memberId },
    week: (from = MONDAY) => startsInWeek(manager, employee, from),
  };
}

describe("the company's hours", () => {
  it('cover all earlier days at first, and later change only from their date', async () => {
    const { manager, week } = await openWithHours();
    await manager.call('setSchedule', { body: startingAt('08:00', '2026-03-19') });

    expect(await week('2020-01-06')).toBe('09:00 09:00 09:00 09:00 09:00 off off');
    expect(await week()).toBe('09:00 09:00 09:00 08:00 08:00 off off');
    expect((await manager.call('listSchedules', { query: {} })).items).toMatchObject([
      { from: '2026-03-19', to: null, coversEarlier: false },
      { from: THE_START, to: '2026-03-18', coversEarlier: true, days: weekOfHours() },
    ]);
  });

  it('are corrected, earlier days included, by a row of the same date', async () => {
    const { manager, week } = await openWithHours();
    await manager.call('setSchedule', { body: startingAt('08:30', THE_START) });
    expect(await week()).toBe('08:30 08:30 08:30 08:30 08:30 off off');
  });

  it('leave the days before a backdated change as they were', async () => {
    const { manager, week } = await openWithHours();
    await manager.call('setSchedule', { body: startingAt('07:00', '2026-03-11') });
    expect(await week('2026-03-09')).toBe('09:00 09:00 07:00 07:00 07:00 off off');
  });

  it("change from today in the company's zone", async () => {
    server.clock.set('2026-03-17T21:30:00Z');
    const { manager } = await openWithHours();
    await manager.call('setSchedule', { body: startingAt('08:00') });
    expect((await manager.call('listSchedules', { query: {} })).items[0].from).toBe('2026-03-18');
  });

  it('put several blocks of a day in order', async () => {
    const { manager, week } = await openWithHours();
    const days = [
      ...weekOfHours(NIGHT, [2]),
      ...weekOfHours({ start: '10:00', end: '14:00' }, [2]),
    ];
    await manager.call('setSchedule', { body: { days } });
    expect(await week()).toBe('09:00 10:00+22:00 off off off off off');
  });

  it.each([
    ['days.1.end', 'equal_times', { weekday: 3, start: '09:00', end: '09:00' }],
    ['days.1.start', 'blocks_overlap', { weekday: 0, start: '05:59', end: '12:00' }],
    ['days.1.breakEnd', 'break_incomplete', { weekday: 3, ...NINE_TO_FIVE, breakStart: '12:00' }],
    [
      'days.1.breakEnd',
      'break_outside_block',
      { weekday: 3, ...NINE_TO_FIVE, breakStart: '16:30', breakEnd: '17:30' },
    ],
  ])('are refused at %s for %s', async (field, reason, block) => {
    const { manager } = await openWorkplace(server);
    const body = { days: [{ weekday: 6, ...NIGHT }, block] };
    expect(await manager.problem('setSchedule', { body })).toMatchObject({
      status: 400,
      errors: [{ field, reason }],
    });
  });
});

describe("a person's own hours", () => {
  it("replace the company's from their date until they are handed back", async () => {
    const { manager, params, week } = await openWithHours();
    await manager.call('setMemberSchedule', { params, body: { from: '2026-03-20', days: null } });
    await manager.call('setMemberSchedule', { params, body: startingAt('13:00', '2026-03-18') });

    expect(await week()).toBe('09:00 09:00 13:00 13:00 09:00 off off');
    expect(await startsInWeek(manager, manager, MONDAY)).toBe(
      '09:00 09:00 09:00 09:00 09:00 off off',
    );
  });

  it('run on when the change after them is taken back', async () => {
    const { manager, params, week } = await openWithHours();
    await manager.call('setMemberSchedule', { params, body: startingAt('13:00', '2026-01-05') });
    await manager.call('setMemberSchedule', { params, body: startingAt('14:00', '2026-02-02') });
    await manager.call('removeSchedule', {
      params: { from: '2026-02-02' },
      query: { memberId: params.id },
    });
    expect(await week()).toBe('13:00 13:00 13:00 13:00 13:00 off off');
  });
});

describe('single days', () => {
  it('change, become a day off, and go back to the usual hours', async () => {
    const { manager, params, week } = await openWithHours();
    const change = (date, blocks) =>
      manager.call('changeDay', { params: { ...params, date }, body: { blocks } });
    await change('2026-03-18', []);
    await change('2026-03-21', [NIGHT]);
    expect(await week()).toBe('09:00 09:00 off 09:00 09:00 22:00 off');

    await change('2026-03-18', null);
    expect(await week()).toBe('09:00 09:00 09:00 09:00 09:00 22:00 off');
  });

  it("cannot run into the next day's hours", async () => {
    const { manager, params, week } = await openWithHours();
    const problem = await manager.problem('changeDay', {
      params: { ...params, date: '2026-03-18' },
      body: { blocks: [{ start: '22:00', end: '09:30' }] },
    });
    expect(problem.errors).toMatchObject([{ reason: 'overlaps_other_day' }]);
    expect(await week()).toBe('09:00 09:00 09:00 09:00 09:00 off off');
  });

  it('keep their blocks under leave and sickness, as the employee sees for two weeks', async () => {
    const { manager, employee, params } = await openWithHours();
    const mark = (from, to, kind) =>
      manager.call('setAbsence', { params, body: { from, to, kind } });
    await manager.call('changeDay', {
      params: { ...params, date: '2026-03-20' },
      body: { blocks: [NIGHT] },
    });
    await mark('2026-03-18', '2026-03-20', 'leave');
    await mark('2026-03-19', '2026-03-19', 'sick');
    await mark('2026-03-20', '2026-03-25', null);

    const { days } = await employee.call('getMySchedule');
    expect(days.at(-1).date).toBe('2026-03-30');
    expect(days.slice(0, 4)).toMatchObject([
      { date: '2026-03-17', blocks: [NINE_TO_FIVE], absence: null, changed: false },
      { date: '2026-03-18', blocks: [NINE_TO_FIVE], absence: 'leave', changed: false },
      { date: '2026-03-19', blocks: [NINE_TO_FIVE], absence: 'sick', changed: false },
      { date: '2026-03-20', blocks: [NIGHT], absence: null, changed: true },
    ]);
  });
});

describe('hours that begin before the night before ends', () => {
  async function openWithNight(date = '2026-03-18') {
    const workplace = await openWithHours();
    const { manager, params } = workplace;
    await manager.call('changeDay', { params: { ...params, date }, body: { blocks: [NIGHT] } });
    const reasonFor = async (name, input) => (await manager.problem(name, input)).errors[0].reason;
    return { ...workplace, reasonFor };
  }

  it('are refused, however they are given and however far off that night is', async () => {
    const { manager, params, reasonFor } = await openWithNight('2026-09-16');
    const body = startingAt('05:00', '2026-03-19');
    const daysFrom = (start) => [[{ start, end: '13:00' }]];
    const create = (start) =>
      manager.call('createPattern', { body: { name: start, days: daysFrom(start) } });
    const [early, late] = [await create('05:00'), await create('07:00')];
    const toAyse = { memberIds: [params.id] };

    const reasons = [
      await reasonFor('setSchedule', { body }),
      await reasonFor('setMemberSchedule', { params, body }),
      await reasonFor('assignPattern', { params: early, body: toAyse }),
    ];
    await manager.call('assignPattern', { params: late, body: toAyse });
    reasons.push(
      await reasonFor('updatePattern', { params: late, body: { days: daysFrom('05:00') } }),
    );
    await manager.call('setSchedule', { body });
    const removal = { params: { from: '2026-03-17' }, query: { memberId: params.id } };
    reasons.push(await reasonFor('removeSchedule', removal));
    expect(reasons).toEqual(Array(5).fill('overlaps_other_day'));
  });

  it('can start when that night ends, for that person and day alone', async () => {
    const { manager, week } = await openWithNight();
    const body = { ...startingAt('05:00', '2026-03-19'), trimOverlaps: true };
    await manager.call('setSchedule', { body });
    expect(await week()).toBe('09:00 09:00 22:00 06:00 05:00 off off');
    expect(await startsInWeek(manager, manager, MONDAY)).toBe(
      '09:00 09:00 09:00 05:00 05:00 off off',
    );
  });
});

it('shows what removing an entry would do to pay', async () => {
  const workplace = await openWithHours();
  const { manager, params } = workplace;
  await manager.call('setRate', { params, body: { hourlyRate: '100' } });
  await manager.call('setMemberSchedule', { params, body: startingAt('13:00') });
  await workShift(server, workplace, '2026-03-17T09:00:00+03:00', '2026-03-17T17:00:00+03:00');

  const body = { removeSchedule: { memberId: params.id, from: '2026-03-17' } };
  expect((await manager.call('previewCost', { body })).unlocked.difference).toBe('-600.00');
});

it('tells only those whose days moved', async () => {
  const { manager, employee, hire, params } = await openWithHours();
  const partTimer = await hire('Can');
  await manager.call('setMemberSchedule', {
    params: { id: partTimer.memberId },
    body: startingAt('13:00', '2026-03-18'),
  });
  await manager.call('setSchedule', { body: startingAt('08:00', '2026-03-23') });
  await manager.call('setSchedule', { body: startingAt('08:00', '2026-03-30') });
  await manager.call('setAbsence', {
    params,
    body: { from: '2026-04-01', to: '2026-04-03', kind: 'leave' },
  });

  expect(await scheduleAlertsOf(server, employee)).toEqual([
    { from: '2026-03-17' },
    { from: '2026-03-23' },
  ]);
  expect(await scheduleAlertsOf(server, partTimer)).toEqual([{ from: '2026-03-18' }]);
  expect(await scheduleAlertsOf(server, manager)).toEqual([]);
});

it('refuses every change dated into locked days', async () => {
  const { manager, company, params } = await openWithHours();
  const from = '2026-03-10';
  await manager.call('setSchedule', { body: startingAt('08:00', from) });
  const pattern = await manager.call('createPattern', {
    body: { name: 'Nights', days: [[NIGHT]] },
  });
  await server.db
    .update(companies)
    .set({ lockedThrough: from })
    .where(eq(companies.id, company.id));

  for (const [name, input] of Object.entries({
    setSchedule: { body: startingAt('07:00', from) },
    setMemberSchedule: { params, body: startingAt('07:00', from) },
    removeSchedule: { params: { from } },
    assignPattern: { params: pattern, body: { memberIds: [params.id], from } },
    changeDay: { params: { ...params, date: from }, body: { blocks: [] } },
    setAbsence: { params, body: { from, to: '2026-03-12', kind: 'sick' } },
  })) {
    expect(await manager.refusal(name, input), name).toBe('period_locked');
  }
});

describe('the warning that every hour is overtime', () => {
  async function warnedIn({ manager, employee }) {
    const query = { month: '2026-03' };
    const replies = {
      live: await manager.call('getPresence'),
      report: await manager.call('getReport', { query }),
      month: await employee.call('getTimesheet', { query }),
    };
    return Object.keys(replies).filter((screen) => !replies[screen].hasSchedule);
  }

  it('lasts until each employee has hours of some kind', async () => {
    const workplace = await openWorkplace(server);
    const { manager, employee, hire } = workplace;
    const can = await hire('Can');
    const { id } = await manager.call('createPattern', { body: { name: 'Gece', days: [[NIGHT]] } });
    expect(await warnedIn(workplace)).toEqual(['live', 'report', 'month']);

    await manager.call('assignPattern', {
      params: { id },
      body: { memberIds: [employee.memberId] },
    });
    expect(await warnedIn(workplace)).toEqual(['live', 'report']);

    const params = { id: can.memberId, date: MONDAY };
    await manager.call('changeDay', { params, body: { blocks: [NIGHT] } });
    expect(await warnedIn(workplace)).toEqual([]);
  });

  it('is not given under rules that pay nothing for a day off', async () => {
    const workplace = await openWorkplace(server);
    const body = { ...PRESETS.california, from: '2026-03-01' };
    await workplace.manager.call('setPayRules', { body });
    expect(await warnedIn(workplace)).toEqual([]);
  });
});
