import { expect, it } from 'vitest';
import { dumpDatabase } from '../../support/database-dump';
import { givePin, kioskPunch, pairDisplay } from '../../support/door';
import { march } from '../../support/mishaps';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { phoneOf } from '../../support/pushes';
import { hours, rotaOf, scheduleAlertsOf, startsInWeek } from '../../support/rota';
import { serverForFile } from '../../support/server-for-file';
import { openFactory } from '../../support/teams';

// It is Tuesday 17 March. The factory works nine to five on weekdays.
const server = await serverForFile();
const [EARLY, LATE, NIGHT] = ['05:00-13:00', '14:00-22:00', '22:00-06:00'].map((it) => hours(it));

it('keeps drafts from everyone, then tells each person once what moved', async () => {
  const { manager, employee, painter, supervisor, totalsOf, zone } = await openFactory(server);
  const { dayOf, draft, publish, draftsOf } = rotaOf(manager);
  await painter.call('updateMe', { body: { language: 'tr' } });
  const phones = [await phoneOf(server, employee), await phoneOf(server, painter)];
  const seen = () =>
    Promise.all([employee.call('getMySchedule'), employee.call('getToday'), totalsOf()]);
  const before = await seen();

  const noted = hours('09:00-17:00', { zoneId: zone.id, note: 'Bring the keys' });
  const saved = await draft(
    dayOf(employee, 23, [LATE]),
    dayOf(employee, 24, []),
    dayOf(employee, 25, [noted]),
    dayOf(painter, 28, [EARLY]),
    dayOf(supervisor, 23, [hours('09:00-17:00')]),
  );
  expect(saved.days.map(({ isDraft, revision }) => [isDraft, revision])).toEqual([
    ...Array(4).fill([true, 1]),
    [false, 0],
  ]);
  expect(await draftsOf(employee, 23)).toEqual({ 23: [LATE], 24: [], 25: [noted] });
  expect(await seen()).toEqual(before);
  expect(await scheduleAlertsOf(server, employee)).toHaveLength(1);

  await publish(23);
  await publish(23);
  expect(await draftsOf(employee, 23)).toEqual({});
  expect(await startsInWeek(manager, employee, '2026-03-23')).toBe(
    '14:00 off 09:00 09:00 09:00 off off',
  );
  const told = await Promise.all(phones.map(async (phone) => JSON.stringify(await phone.pushes())));
  expect(told[0]).toMatch(
    /Mon,? 23 Mar: 14:00–22:00 \(was 09:00–17:00\); Tue,? 24 Mar: off \(was 09:00–17:00\); Wed,? 25 Mar: 09:00–17:00 \(details changed\)/,
  );
  expect(told[1]).toContain('28 Mar Cmt: 05:00–13:00');
  expect(await scheduleAlertsOf(server, employee)).toHaveLength(2);
  expect(await scheduleAlertsOf(server, supervisor)).toEqual([]);
});

it('saves all days or none, and publishes only what was seen', async () => {
  const { manager, employee, painter, supervisor, company, change } = await openFactory(server);
  const { dayOf, draft, publish, draftsOf, week } = rotaOf(manager);
  await change(painter, { leftOn: '2026-03-25' });
  await manager.call('setLock', { body: { through: '2026-03-01' } });
  await draft(dayOf(employee, 24, [EARLY]));

  const stored = await dumpDatabase(server.db, company.id);
  const refusalOf = async (day) => {
    const body = { days: [dayOf(employee, 27, [LATE]), day] };
    const { code, errors } = await manager.problem('saveRotaDraft', { body });
    return [code, errors?.[0].field, errors?.[0].reason].filter(Boolean).join(' ');
  };
  expect(await refusalOf(dayOf(employee, 24, [LATE], { revision: 0 }))).toBe(
    'changed_meanwhile days.1',
  );
  expect(await refusalOf(dayOf(employee, 23, [NIGHT]))).toBe(
    'invalid_input days.1.blocks overlaps_other_day',
  );
  expect(await refusalOf(dayOf(painter, 26, [LATE]))).toBe(
    'invalid_input days.1.blocks not_employed',
  );
  expect(await refusalOf(dayOf(employee, 1, [LATE]))).toBe('period_locked');
  expect(await refusalOf(dayOf(employee, 23, [{ ...LATE, jobId: 'none' }]))).toBe('not_found');
  expect(await dumpDatabase(server.db, company.id)).toBe(stored);

  const both = [manager, supervisor].map((editor, index) =>
    editor.send('saveRotaDraft', {
      body: { days: [dayOf(employee, 26, [[EARLY, LATE][index]], { revision: 0 })] },
    }),
  );
  expect((await Promise.all(both)).map(({ status }) => status).sort((a, b) => a - b)).toEqual([
    200, 422,
  ]);

  const days = [dayOf(employee, 24, undefined, { revision: 1 })];
  await draft(dayOf(employee, 24, [LATE]));
  expect(await manager.refusal('publishRota', { body: { ...week(23), days } })).toBe(
    'changed_meanwhile',
  );
  await publish(23, { days: [{ ...days[0], revision: 2 }] });
  expect(Object.keys(await draftsOf(employee, 23))).toEqual(['26']);

  await draft(
    dayOf(employee, 26, undefined, { discard: true }),
    dayOf(employee, 24, null),
    dayOf(employee, 27, []),
  );
  await manager.call('changeDay', {
    params: { id: employee.memberId, date: '2026-03-27' },
    body: { blocks: [EARLY] },
  });
  await draft(dayOf(painter, 23, [LATE]));
  await rotaOf(supervisor).publish(23);
  expect(await startsInWeek(manager, employee, '2026-03-23')).toBe(
    '09:00 09:00 09:00 09:00 05:00 off off',
  );
  expect(await draftsOf(painter, 23)).toEqual({ 23: [LATE] });

  // The night is clear only while next Monday's draft goes with it.
  await draft(dayOf(employee, 30, [LATE]), dayOf(employee, 29, [hours('23:00-10:00')]));
  expect((await manager.problem('publishRota', { body: week(23) })).errors[0].reason).toBe(
    'overlaps_other_day',
  );
  await publish(23, { trimOverlaps: true });
  expect(await startsInWeek(manager, employee, '2026-03-29')).toMatch(/^23:00 10:00 /);
});

it('copies a week around leave, leavers and nights, and lets a rotation go on', async () => {
  const { manager, employee, painter, supervisor, change, zone } = await openFactory(server);
  const { dayOf, draft, publish, draftsOf } = rotaOf(manager);
  const { id: jobId } = await manager.call('createJob', { body: { name: 'Till' } });
  const crew = await manager.call('createPattern', {
    body: { name: 'Two weeks', days: [...Array(7).fill([EARLY]), ...Array(7).fill([LATE])] },
  });
  await manager.call('assignPattern', {
    params: crew,
    body: { memberIds: [supervisor.memberId], from: '2026-03-16' },
  });
  const placed = { ...LATE, zoneId: zone.id };
  await draft(
    dayOf(employee, 16, [{ ...placed, jobId }]),
    dayOf(employee, 17, []),
    dayOf(employee, 18, [LATE]),
    dayOf(employee, 22, [NIGHT]),
    dayOf(painter, 21, [EARLY]),
  );
  await publish(16);
  await draft(dayOf(employee, 30, [EARLY]), dayOf(employee, 28, [EARLY]));
  await manager.call('updateJob', { params: { id: jobId }, body: { archived: true } });
  await manager.call('setAbsence', {
    params: { id: employee.memberId },
    body: { from: '2026-03-25', to: '2026-03-25', kind: 'leave' },
  });
  await change(painter, { leftOn: '2026-03-27' });

  const { drafts, skipped } = await manager.call('copyRota', {
    body: { from: '2026-03-16', to: '2026-03-23' },
  });
  expect(
    skipped
      .map(({ displayName, date, reason }) => `${displayName} ${date.slice(8)} ${reason}`)
      .sort(),
  ).toEqual(['Ayşe 25 leave', 'Ayşe 29 overlap', 'Can 28 not_employed']);
  expect([drafts, await draftsOf(employee, 23)]).toEqual([2, { 23: [placed], 24: [] }]);
  expect((await manager.call('listNamedShifts')).proposed).toEqual([LATE]);
});

it('warns of limits in the plan, and marks the same in the time worked', async () => {
  const { manager, employee, supervisor, start, end, totalsOf } = await openFactory(server);
  const { dayOf, draft, week } = rotaOf(manager);
  await start(march(12, '14:00'));
  await end(march(13, '01:00'));
  await start(march(13, '09:00'));
  await end(march(13, '17:00'));
  const marked = async () =>
    (await totalsOf()).days.flatMap(({ date, breaches = [] }) =>
      breaches.map((it) => ({ date, ...it })),
    );
  expect(await marked()).toEqual([]);

  await manager.call('setWorkLimits', {
    body: { minRestMinutes: 660, maxDayMinutes: 600, maxWeekMinutes: 2880, maxDaysInRow: 6 },
  });
  expect(await marked()).toEqual([
    { date: '2026-03-12', kind: 'long_day', value: 660, limit: 600 },
    { date: '2026-03-13', kind: 'short_rest', value: 480, limit: 660 },
  ]);
  const { items } = await manager.call('listTimesheets', { query: week(9) });
  const { notes } = items.find(({ memberId }) => memberId === employee.memberId);
  expect(
    notes.filter(({ checks }) => checks.includes('past_limit')).map(({ date }) => date),
  ).toEqual(['2026-03-12', '2026-03-13']);

  await manager.call('setAbsence', {
    params: { id: employee.memberId },
    body: { from: '2026-03-29', to: '2026-03-29', kind: 'leave' },
  });
  await draft(
    dayOf(employee, 22, [NIGHT]),
    dayOf(employee, 25, [hours('06:00-12:00'), hours('16:00-21:00')]),
    dayOf(employee, 28, [LATE]),
    dayOf(employee, 29, [EARLY]),
  );
  const { rows, totals, warnings } = await rotaOf(supervisor).forecast(23, {
    memberIds: employee.memberId,
  });
  expect(
    warnings.map(({ date, kind, value }) => [date.slice(8), kind, value].join(' ').trim()),
  ).toEqual([
    '23 short_rest 180',
    '25 long_day 660',
    '28 long_week 3060',
    '28 days_in_row 7',
    '29 leave',
  ]);
  expect(rows).toMatchObject([{ workedMinutes: 3420, gross: null, pay: null }]);
  expect([totals.gross, rows[0].days[0].gross]).toEqual([null, null]);
});

it('says what a draft of a past day would do to pay', async () => {
  const { manager, employee, addShift, report } = await openPaidWorkplace(server);
  const { dayOf, draft, week } = rotaOf(manager);
  await addShift('03-16T09:00', '03-16T17:00');
  await draft(dayOf(employee, 16, [hours('09:00-13:00')]), dayOf(employee, 19, []));
  expect((await report('2026-03')).pay).toBe('0.00');
  expect((await manager.call('previewPublishing', { query: week(16) })).items).toMatchObject([
    { displayName: 'Ayşe', overtimeMinutes: 240, gross: '200.00' },
  ]);
});

it('gives a start the job of its block, and keeps a note no longer than its person', async () => {
  const workplace = await openFactory(server);
  const { manager, employee, painter, company, at, start, end } = workplace;
  const { dayOf, draft, publish } = rotaOf(manager);
  const [till, oven] = await Promise.all(
    ['Till', 'Oven'].map(async (name) => (await manager.call('createJob', { body: { name } })).id),
  );
  const day = [
    hours('09:00-13:00', { jobId: till, note: 'Dentist after' }),
    hours('13:00-17:00', { jobId: oven }),
  ];
  await draft(dayOf(employee, 10, day), dayOf(painter, 10, day));
  await publish(9);

  const jobs = [];
  for (const [from, to, fields] of [
    ['08:50', '10:00'],
    ['10:10', '11:00', { jobId: null }],
    ['11:15', '12:30'],
    ['12:55', '17:00'],
  ]) {
    jobs.push((await start(march(10, from), employee, fields)).jobId);
    await end(march(10, to));
  }
  expect(jobs).toEqual([till, null, null, oven]);

  const display = await pairDisplay(server, workplace, { kiosk: true });
  await givePin(workplace, painter.memberId);
  await at(march(10, '13:05'), () =>
    display.call('punchAtKiosk', kioskPunch(painter.memberId, 'start')),
  );
  await end(march(10, '14:00'), painter);
  const { memberId } = painter;
  await manager.call('addShift', {
    body: { memberId, startAt: march(10, '09:00'), endAt: march(10, '12:00'), reason: 'Forgot' },
  });
  const { items } = await manager.call('listShifts', { query: { month: '2026-03', memberId } });
  expect(new Set(items.map(({ jobId }) => jobId))).toEqual(new Set([till, oven]));

  await manager.call('setRate', {
    params: { id: memberId },
    body: { from: '2026-03-01', hourlyRate: '90' },
  });
  await manager.call('setLock', { body: { through: '2026-03-10' } });
  for (const person of [employee, painter]) await person.call('deleteAccount');
  expect(await dumpDatabase(server.db, company.id)).not.toContain('Dentist');
});

it('takes a rota for hours, and says who comes in on a holiday', async () => {
  const { manager, employee, hire, addShift, report } = await openPaidWorkplace(server, {
    days: null,
  });
  const { dayOf, draft, publish, forecast } = rotaOf(manager);
  const newcomer = await hire('Can');
  const hasHours = async () => [
    (await manager.call('getSetup')).hasSchedule,
    (await report('2026-03')).hasSchedule,
  ];
  for (const date of ['2026-03-18', '2026-03-19'])
    await manager.call('addHoliday', { body: { date, name: 'Bayram' } });
  await draft(dayOf(employee, 18, [LATE]), dayOf(employee, 19, [{ ...LATE, worksHoliday: false }]));
  expect(await hasHours()).toEqual([false, false]);
  await publish(16);
  expect(await hasHours()).toEqual([true, true]);
  await addShift('03-16T09:00', '03-16T10:00', newcomer);
  expect(await hasHours()).toEqual([true, false]);

  const { days } = await employee.call('getToday');
  expect(days.slice(2, 4).map(({ blocks }) => blocks.length)).toEqual([1, 0]);
  const { rows } = await forecast(16, { memberIds: employee.memberId });
  expect(rows).toMatchObject([{ workedMinutes: 480, gross: '1600.00' }]);
});

it('has a crew come in on a holiday once its pattern works through them', async () => {
  const { manager, employee } = await openFactory(server);
  const { dayOf, draft, forecast } = rotaOf(manager);
  await manager.call('addHoliday', { body: { date: '2026-03-20', name: 'Bayram' } });
  const params = await manager.call('createPattern', { body: { name: 'Oven', days: [[NIGHT]] } });
  const memberIds = [employee.memberId];
  await manager.call('assignPattern', { params, body: { memberIds, from: '2026-03-18' } });
  const planned = async () => {
    const { rows } = await forecast(19, { memberIds: employee.memberId });
    const { days } = await employee.call('getToday');
    return [rows[0].days[1].workedMinutes, days[4].blocks.length];
  };
  expect(await planned()).toEqual([0, 0]);

  const days = [[{ ...NIGHT, worksHoliday: true }]];
  await manager.call('updatePattern', { params, body: { days, from: '2026-03-18' } });
  expect(await planned()).toEqual([480, 1]);
  expect((await manager.call('listPatterns')).items[0].days).toEqual(days);
  const retyped = await draft(dayOf(employee, 20, [NIGHT]), dayOf(employee, 24, [NIGHT]));
  expect(retyped.days.map(({ isDraft }) => isDraft)).toEqual([false, false]);
});

it('merges the drafts and open shifts of a person who was listed twice', async () => {
  const { manager, employee } = await openFactory(server);
  const { dayOf, draft, draftsOf, publish } = rotaOf(manager);
  const { id } = await manager.call('addMember', { body: { displayName: 'Ayşe K.' } });
  const twin = { memberId: id };
  await draft(dayOf(twin, 23, [LATE]), dayOf(twin, 24, [LATE]));
  await draft(dayOf(employee, 24, [LATE]), dayOf(employee, 25, []));
  const params = await manager.call('createOpenShift', {
    body: { date: '2026-03-28', block: EARLY },
  });
  await manager.call('giveOpenShift', { params, body: twin });

  const linked = await manager.call('linkMember', {
    params: { id },
    body: { memberId: employee.memberId },
  });
  const kept = { memberId: linked.id };
  expect(await draftsOf(kept, 23)).toEqual({ 23: [LATE], 24: [LATE], 25: [], 28: [EARLY] });
  await publish(23);
  expect(await startsInWeek(manager, kept, '2026-03-23')).toBe(
    '14:00 14:00 off 09:00 09:00 05:00 off',
  );
  expect((await manager.call('listOpenShifts')).items).toEqual([]);
});
