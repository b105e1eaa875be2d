import { describe, expect, it } from 'vitest';
import { hours, openCounter } from '../../support/cover';
import { rotaOf } from '../../support/rota';
import { serverForFile } from '../../support/server-for-file';
import { LAST_WEEK, openWeeklyWorkplace } from '../../support/worked-week';

const server = await serverForFile();
const names = (rows) => rows.map(({ employee, displayName }) => employee ?? displayName);

/** Ayşe and Can worked their week. Burak did too, and has no rate. Zeynep missed its Friday. */
async function openWorkedWeek() {
  const workplace = await openWeeklyWorkplace(server);
  const { work, addPerson } = workplace;
  await work();
  await work(undefined, await addPerson('Burak', null));
  const can = await addPerson('Can', { hourlyRate: '50' }, { payrollId: 'X-77' });
  await work(undefined, can);
  const zeynep = await addPerson('Zeynep');
  await work(['09', '10', '11', '12'], zeynep);
  return { ...workplace, can, zeynep };
}

it("cuts a report's rows and not its totals, and narrows both to a search", async () => {
  const { manager, employee, zeynep } = await openWorkedWeek();
  const report = (more) => manager.call('getReport', { query: { ...LAST_WEEK, ...more } });
  const whole = await report({});
  expect(whole.page).toBeUndefined();
  expect(await report({ limit: 4 })).toEqual(whole);

  expect(await report({ limit: 1 })).toEqual({
    ...whole,
    rows: whole.rows.slice(0, 1),
    page: {
      matching: 4,
      priced: { pay: { amount: '0.00', missing: 0 }, gross: { amount: '9200.00', missing: 1 } },
      attendance: [expect.objectContaining({ memberId: employee.memberId, absences: 0 })],
    },
  });
  expect(await report({ search: 'ZEY' })).toMatchObject({
    gross: '3200.00',
    page: { matching: 1, attendance: [{ memberId: zeynep.memberId, absences: 1 }] },
  });
  expect(names((await report({ search: 'x-77' })).rows)).toEqual(['Can']);
  expect(await report({ search: 'nobody' })).toMatchObject({ rows: [], page: { attendance: [] } });
});

it('keeps those with a day to check on a page of timesheets, and counts everyone', async () => {
  const { manager, can, approve } = await openWorkedWeek();
  const list = (more) => manager.call('listTimesheets', { query: { ...LAST_WEEK, ...more } });
  const ready = async (more) =>
    (await manager.call('listReadyTimesheets', { query: { ...LAST_WEEK, ...more } })).items;
  const whole = await list({});
  expect(whole.page).toBeUndefined();
  expect(await list({ limit: 4 })).toEqual(whole);
  expect(names((await list({ limit: 1 })).items)).toEqual(['Zeynep']);

  await approve(await ready({ search: 'can' }));
  const { items, page } = await list({ limit: 2 });
  expect(names(items)).toEqual(['Ayşe', 'Zeynep']);
  expect(page).toMatchObject({
    matching: 4,
    sums: {
      worked: [1920, 1920, 1920, 1920, 1440, 0, 0],
      daysToCheck: 1,
      due: 4,
      approved: 1,
      ready: 2,
    },
  });
  expect((await list({ search: 'can' })).items).toMatchObject([{ ...can, approval: 'signed' }]);
  expect(await approve(await ready({}))).toEqual({ left: [] });
  expect((await list({ limit: 2 })).page.sums).toMatchObject({ approved: 3, ready: 0 });
});

it('counts who has a PIN, and lists the first who have none', async () => {
  const { manager, ayse, ben } = await openCounter(server);
  await manager.call('drawPins', { body: { memberIds: [ayse.memberId] } });
  const whole = await manager.call('listPins', { query: {} });
  expect(whole.counts).toBeUndefined();
  expect(await manager.call('listPins', { query: { show: 'missing', limit: 1 } })).toEqual({
    items: [{ memberId: ben.memberId, hasPin: false }],
    counts: { everyone: whole.items.length, missing: whole.items.length - 1 },
  });
});

describe('a page of the rota', () => {
  /** Drafts for Monday 23 March, when Cara cannot work. Kai's night on Tuesday is published. */
  async function openDraftedWeek() {
    const counter = await openCounter(server);
    const { manager, ayse, cara, selim, kai, roster } = counter;
    const rota = rotaOf(manager);
    const { dayOf, draft } = rota;
    await roster(kai, '2026-03-24', hours('23-2'));
    await cara.call('addUnavailability', { body: { weekdays: [1] } });
    await draft(
      dayOf(ayse, 23, [hours('9-17')]),
      dayOf(cara, 23, [hours('1-5', { breakStart: '02:00', breakEnd: '03:00' })]),
      dayOf(selim, 23, [hours('4-6')]),
    );
    const page = (more, reader = manager) =>
      reader.call('getRota', { query: { from: '2026-03-23', ...more } });
    return { ...counter, ...rota, page };
  }

  it('adds up the hours, head counts, cost and warnings of those that it leaves out', async () => {
    const { ayse, ben, selim, page, forecast, week } = await openDraftedWeek();
    expect(await page({ limit: 5 })).toEqual(await page({}));
    expect(await forecast(23, { limit: 5 })).toEqual(await forecast(23));
    expect(names((await page({ search: 'KAI' })).members)).toEqual(['Kai']);
    expect((await page({})).teams.map(({ name }) => name)).toEqual(['Counter', 'Kitchen']);

    const { members, distinctDays, page: cut } = await page({ limit: 2 });
    expect(names(members)).toEqual(['Ayşe', 'Ben']);
    expect(distinctDays[members[0].drafts[0]].blocks).toEqual([hours('9-17')]);
    expect(cut).toMatchObject({ matching: 5, others: { count: 3, withDrafts: 2 } });
    expect(cut.others.days.slice(0, 2)).toEqual([
      { minutes: 300, drafts: 2, headCounts: [0, 1, 0, 1, 2, 1] },
      { minutes: 180, drafts: 0, headCounts: [...Array(23).fill(0), 1, 1, 1] },
    ]);

    const { rows, warnings, totals, others } = await forecast(23, { limit: 2 });
    expect(rows.map(({ memberId }) => memberId)).toEqual([ayse.memberId, ben.memberId]);
    expect([warnings, totals.gross]).toEqual([[], '295.00']);
    expect(others).toMatchObject({
      gross: '135.00',
      withNoRate: 0,
      warningCount: 1,
      warnings: [{ displayName: 'Cara', date: '2026-03-23' }],
    });
    expect(others.days[0].gross).toBe('105.00');

    expect((await page({ limit: 2 }, selim)).page.others).toMatchObject({
      count: 2,
      withDrafts: 1,
    });
    const query = { ...week(23), limit: 2 };
    expect((await selim.call('getRotaForecast', { query })).others).toMatchObject({
      gross: null,
      withNoRate: null,
      days: Array(7).fill({ gross: null }),
    });
  });

  it('publishes or discards the drafts that it leaves out, as far as the caller reaches', async () => {
    const { manager, ayse, cara, selim, kitchen, page, publish, week, draft, dayOf } =
      await openDraftedWeek();
    const drafted = async () =>
      names((await page({})).members.filter(({ drafts }) => drafts)).sort();
    const seen = (revision) => [{ memberId: ayse.memberId, date: '2026-03-23', revision }];

    await manager.call('discardRotaDrafts', { body: { ...week(23), teamId: kitchen.id } });
    const stale = { ...week(23), days: seen(0), withUnseen: true };
    expect(await manager.refusal('publishRota', { body: stale })).toBe('changed_meanwhile');
    expect(await drafted()).toEqual(['Ayşe', 'Cara', 'Selim']);
    await selim.call('publishRota', { body: { ...week(23), days: seen(1), withUnseen: true } });
    expect(await drafted()).toEqual(['Selim']);

    await draft(dayOf(cara, 25, [hours('9-17')]));
    await selim.call('discardRotaDrafts', { body: week(23) });
    expect(await drafted()).toEqual(['Selim']);
    await publish(23, { days: [], withUnseen: true });
    expect(await drafted()).toEqual([]);
  });
});
