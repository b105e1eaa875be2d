import { datesIn } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { companies, members } from '../../../server/src/db';
import { dropUnneededShiftsJob } from '../../../server/src/features/scheduling/cover/open-shifts/drop-unneeded-shifts';
import { lapseRequestsJob } from '../../../server/src/features/scheduling/cover/requests/lapse-requests';
import { hours, openCounter } from '../../support/cover';
import { startsInWeek } from '../../support/rota';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const [MON, TUE, WED, THU, FRI, SAT, SUN] = [23, 24, 25, 26, 27, 28, 29].map((n) => `2026-03-${n}`);
const WEEK = { from: MON, to: SUN };

const alertsOf = async (person, language = 'en') =>
  (await person.call('listAlerts', { query: { language } })).items.map(({ body }) => body);
const openTo = async (person, query = {}) =>
  (await person.call('listOpenShifts', { query })).items.map(
    ({ date, status }) => `${date} ${status}`,
  );
const statusesOf = async (person) =>
  (await person.call('listOwnRequests')).items.map(({ request }) => request.status);
const draft = (manager, { memberId }, date, ...blocks) =>
  manager.call('saveRotaDraft', { body: { days: [{ memberId, date, blocks }] } });
const publish = (manager) => manager.call('publishRota', { body: WEEK });
const about = ({ id }) => ({ params: { id }, body: {} });

describe('an open shift', () => {
  it('ranks who is free by what it adds to the week, and fills as a draft that can be undone', async () => {
    const { manager, ayse, ben, cara, selim, roster, open } = await openCounter(server);
    await roster(cara, [MON, TUE, WED, THU], hours('8-18'));
    await roster(ben, MON, hours('9-11'));
    await roster(ayse, MON, hours('9-17'));
    await selim.call('addUnavailability', {
      body: { weekdays: [6], start: '13:00', end: '20:00' },
    });
    const params = await open(SAT, hours('10-14'));
    const ranking = async (planner) =>
      (await planner.call('listCandidates', { params })).items.map(
        ({ displayName, cost, warnings }) => [
          displayName,
          cost,
          ...warnings.map(({ kind }) => kind),
        ],
      );

    // Cara has the lowest rate, but all four hours would be overtime.
    expect(await ranking(manager)).toEqual([
      ['Ayşe', '80.00'],
      ['Cara', '90.00'],
      ['Ben', '100.00'],
      ['Selim', '120.00', 'unavailable'],
    ]);
    expect(await ranking(selim)).toEqual([
      ['Ben', null],
      ['Ayşe', null],
      ['Cara', null],
    ]);

    for (let more = 0; more < 3; more++) await open(SAT, hours('10-14'));
    const gross = async () =>
      Number((await manager.call('getRotaForecast', { query: WEEK })).totals.gross);
    const before = await gross();
    expect(await manager.call('fillOpenShifts', { body: WEEK })).toEqual({ left: 1 });
    expect((await gross()) - before).toBe(270);
    expect(await startsInWeek(manager, ayse, MON)).toBe('09:00 off off off off off off');

    await draft(manager, ben, SAT);
    expect(await openTo(manager)).toEqual([`${SAT} draft`, `${SAT} draft`]);
    expect(await openTo(ben)).toEqual([]);
    await publish(manager);
    expect(await startsInWeek(manager, ayse, MON)).toBe('09:00 off off off off 10:00 off');
    expect(await openTo(ben, { toTake: true })).toEqual([`${SAT} offered`, `${SAT} offered`]);
    expect(await openTo(ayse, { toTake: true })).toEqual([]);
    expect((await alertsOf(ben)).filter((text) => text.includes('open shift'))).toEqual([
      'You can take an open shift on 28 March',
    ]);
    await roster(ayse, SAT);
    expect(await openTo(manager)).toHaveLength(2);
  });

  it('is filled, with many others over two weeks, as if each went in turn to its best candidate', async () => {
    const days = { from: MON, to: '2026-03-31' };
    async function draftsAfter(fill) {
      const { manager, ayse, ben, cara, selim, kai, open } = await openCounter(server);
      const shifts = [];
      for (const date of datesIn(days))
        shifts.push(
          await open(date, hours('6-17')),
          await open(date, hours('17-22'), { teamId: null }),
        );
      await fill(manager, shifts);
      const { rows } = await manager.call('getRotaForecast', { query: days });
      return [ayse, ben, cara, selim, kai].map(({ memberId }) =>
        rows.find((row) => row.memberId === memberId).days.map((day) => day.workedMinutes / 60),
      );
    }

    const inTurn = await draftsAfter(async (manager, shifts) => {
      for (const params of shifts) {
        const [{ memberId }] = (await manager.call('listCandidates', { params })).items;
        await manager.call('giveOpenShift', { params, body: { memberId, draft: true } });
      }
    });
    expect(inTurn.filter((worked) => worked.some(Boolean)).length).toBeGreaterThan(2);
    expect(await draftsAfter((manager) => manager.call('fillOpenShifts', { body: days }))).toEqual(
      inTurn,
    );
  });

  it('goes to one of several who claim it at once, and waits if it must', async () => {
    const { manager, ayse, ben, cara, selim, kai, roster, open } = await openCounter(server);
    const params = await open(TUE, hours('6-10'), { needsApproval: false });
    expect(await ayse.refusal('claimOpenShift', { params })).toBe('not_found');
    await publish(manager);
    expect(await kai.refusal('claimOpenShift', { params })).toBe('not_found');
    async function race(shift) {
      const replies = await Promise.all(
        [ayse, ben, cara].map(async (one) =>
          (await one.send('claimOpenShift', { params: shift })).json(),
        ),
      );
      return {
        replies,
        outcomes: replies.map(({ code, status }) => String(code ?? status)).sort(),
      };
    }
    expect((await race(params)).outcomes).toEqual(['already_taken', 'already_taken', 'approved']);
    const weeks = await Promise.all(
      [ayse, ben, cara].map((one) => startsInWeek(manager, one, MON)),
    );
    expect(weeks.join().match(/06:00/g)).toHaveLength(1);

    const held = await race(await open(WED, hours('6-10'), { offered: true }));
    expect(held.outcomes).toEqual(['already_taken', 'already_taken', 'open']);
    await selim.call('declineCoverRequest', about(held.replies.find(({ id }) => id)));
    expect(await openTo(ben)).toEqual([`${WED} offered`]);

    await manager.call('setWorkLimits', { body: { minRestMinutes: 660 } });
    await roster(ben, THU, hours('14-22'));
    await draft(manager, ben, FRI, hours('18-20'));
    const early = await open(FRI, hours('6-10'), { offered: true, needsApproval: false });
    const claim = await ben.call('claimOpenShift', { params: early });
    expect((await selim.call('getReview')).items).toMatchObject([
      {
        kind: 'cover',
        effects: [
          { cost: null, workedMinutes: 240, warnings: [{ kind: 'short_rest', value: 480 }] },
        ],
      },
    ]);
    await selim.call('approveClaim', about(claim));
    expect((await alertsOf(ben, 'tr'))[0]).toBe('27 Mart için vardiya değişikliği onaylandı');
    await publish(manager);
    expect(await startsInWeek(manager, ben, FRI)).toMatch(/^06:00\+18:00 /);

    const edited = await open(SUN, hours('9-12'), { offered: true, needsApproval: false });
    const stale = await selim.call('claimOpenShift', { params: edited });
    expect(stale.status).toBe('open');
    expect(await selim.refusal('approveClaim', about(stale))).toBe('forbidden');
    await manager.call('updateOpenShift', { params: edited, body: { block: hours('9-18') } });
    expect(await manager.refusal('approveClaim', about(stale))).toBe('request_closed');
  });

  it('stays open when its taker holds other hours, and opens a draft that a claim displaces', async () => {
    const { manager, ayse, ben, cara, roster, open } = await openCounter(server);
    const atOnce = { offered: true, needsApproval: false };
    const give = (params, { memberId }) =>
      manager.call('giveOpenShift', { params, body: { memberId, draft: true } });

    // Two are needed at once, and Ben cannot see that he is drafted for one of them.
    await give(await open(MON, hours('10-14'), atOnce), ben);
    await ben.call('claimOpenShift', { params: await open(MON, hours('10-14'), atOnce) });

    await draft(manager, cara, TUE, hours('12-20'));
    await cara.call('claimOpenShift', { params: await open(TUE, hours('9-13'), atOnce) });

    await give(await open(WED, hours('10-14')), ayse);
    await draft(manager, ayse, WED, hours('13-21'));
    await give(await open(THU, hours('10-14')), ayse);
    await draft(manager, ayse, THU, hours('11-15'));

    await roster(ben, FRI, hours('9-17'));
    await manager.call('addHoliday', { body: { date: FRI, name: 'Feast' } });
    await give(await open(FRI, hours('10-14')), ben);
    const days = [{ memberId: ben.memberId, date: FRI, discard: true }];
    await manager.call('saveRotaDraft', { body: { days } });

    await publish(manager);
    const { items } = await manager.call('listOpenShifts');
    expect(items.map(({ date, block, status }) => [date, block.start, status])).toEqual([
      [MON, '10:00', 'offered'],
      [TUE, '12:00', 'offered'],
      [WED, '10:00', 'offered'],
      [FRI, '10:00', 'offered'],
    ]);
  });

  it('covers leave without changing what that counts or pays, and goes if the leave does', async () => {
    const { manager, ayse, ben, roster } = await openCounter(server);
    await roster(ayse, [MON, TUE], hours('9-17', { note: 'After the doctor' }));
    const type = await manager.call('createLeaveType', { body: { name: 'Annual', pay: 'paid' } });
    const days = { memberId: ayse.memberId, ...WEEK };
    const leave = await manager.call('createLeave', { body: { ...days, typeId: type.id } });
    const worth = async () => [
      (await manager.call('getLeave', { params: { id: leave.id } })).count,
      (await manager.call('getRotaForecast', { query: { ...WEEK, memberIds: ayse.memberId } }))
        .rows,
    ];
    const before = await worth();
    expect(before[1][0].gross).toBe('320.00');

    const { items } = await manager.call('openUncoveredShifts', {
      body: { ...days, offered: true },
    });
    expect((await manager.call('listUncoveredShifts', { query: days })).items).toEqual([]);
    expect(JSON.stringify(await ben.call('listOpenShifts'))).not.toMatch(
      new RegExp(`doctor|${ayse.memberId}`),
    );
    const params = { id: items[0].id };
    expect(await ayse.refusal('claimOpenShift', { params })).toBe('not_free');
    await manager.call('giveOpenShift', { params, body: { memberId: ben.memberId } });
    expect(await startsInWeek(manager, ben, MON)).toBe('09:00 off off off off off off');
    expect(await worth()).toEqual(before);

    await draft(manager, ayse, TUE);
    expect((await manager.call('getRotaForecast', { query: WEEK })).warnings).toEqual([
      { kind: 'leave', memberId: ayse.memberId, date: TUE },
    ]);

    await manager.call('cancelLeave', about(leave));
    expect(await openTo(ben)).toEqual([]);
  });

  it("comes from a leaver's shifts, and goes if they stay after all", async () => {
    const { manager, ayse, ben, roster } = await openCounter(server);
    await roster(ayse, [MON, TUE, WED], hours('9-17'));
    const days = { memberId: ayse.memberId, ...WEEK };
    const change = (body) => manager.call('updateMember', { params: { id: ayse.memberId }, body });
    const uncovered = () => manager.call('listUncoveredShifts', { query: days });
    expect(await uncovered()).toMatchObject({ hasLeft: false, items: [] });

    await change({ leftOn: TUE });
    expect(await uncovered()).toMatchObject({
      hasLeft: true,
      items: [{ date: WED, freeCount: 3 }],
    });
    await manager.call('openUncoveredShifts', { body: { ...days, offered: true } });
    await change({ status: 'removed' });
    expect(await uncovered()).toMatchObject({
      displayName: 'Ayşe',
      items: [{ date: MON }, { date: TUE }],
    });
    await manager.call('openUncoveredShifts', { body: { ...days, offered: true } });
    expect(await openTo(ben)).toHaveLength(3);

    await change({ status: 'active' });
    expect(await openTo(ben)).toEqual([]);
  });

  it('stays gone once its absentee is due again, so a later absence opens the hours they have then', async () => {
    const { manager, ayse, ben, cara, roster, open } = await openCounter(server);
    await roster(ayse, [MON, TUE], hours('9-17'));
    await roster(cara, WED, hours('9-17'));
    await open(SAT, hours('9-17'), { offered: true });
    const type = await manager.call('createLeaveType', { body: { name: 'Annual', pay: 'paid' } });
    const cover = ({ memberId }) =>
      manager.call('openUncoveredShifts', { body: { memberId, ...WEEK, offered: true } });
    const sendOnLeave = ({ memberId }) =>
      manager.call('createLeave', { body: { memberId, ...WEEK, typeId: type.id } });
    const change = (body) => manager.call('updateMember', { params: { id: ayse.memberId }, body });
    async function stillOpen() {
      await dropUnneededShiftsJob.run(server.services);
      const { items } = await ben.call('listOpenShifts');
      return items.map(({ date, block }) => `${date} ${block.start}`);
    }
    const others = [`${WED} 09:00`, `${SAT} 09:00`];

    const [leave] = [await sendOnLeave(ayse), await sendOnLeave(cara)];
    await Promise.all([ayse, cara].map(cover));
    expect(await stillOpen()).toEqual([`${MON} 09:00`, `${TUE} 09:00`, ...others]);
    await manager.call('cancelLeave', about(leave));
    expect(await stillOpen()).toEqual(others);

    await roster(ayse, TUE, hours('13-21'));
    await change({ status: 'removed' });
    expect(await stillOpen()).toEqual(others);
    await cover(ayse);
    expect(await stillOpen()).toEqual([`${MON} 09:00`, `${TUE} 13:00`, ...others]);

    await change({ status: 'active' });
    expect(await stillOpen()).toEqual(others);
    await sendOnLeave(ayse);
    expect(await stillOpen()).toEqual(others);
  });

  it('lets a waiting claim lapse when it goes, even beside a company that is half erased', async () => {
    async function coverLeaver() {
      const counter = await openCounter(server);
      const { manager, ayse, roster } = counter;
      const setStatus = (status) =>
        manager.call('updateMember', { params: { id: ayse.memberId }, body: { status } });
      await roster(ayse, MON, hours('9-17'));
      await setStatus('removed');
      const { items } = await manager.call('openUncoveredShifts', {
        body: { memberId: ayse.memberId, ...WEEK, offered: true },
      });
      return { ...counter, setStatus, shift: items[0] };
    }
    const { company: erased } = await coverLeaver();
    await server.db.delete(companies).where(eq(companies.id, erased.id));
    await server.db.delete(members).where(eq(members.companyId, erased.id));

    const { manager, ben, setStatus, shift } = await coverLeaver();
    await manager.call('updateOpenShift', {
      params: { id: shift.id },
      body: { needsApproval: true },
    });
    await ben.call('claimOpenShift', about(shift));
    await dropUnneededShiftsJob.run(server.services);
    expect(await statusesOf(ben)).toEqual(['open']);

    await setStatus('active');
    await dropUnneededShiftsJob.run(server.services);
    const told = (await alertsOf(ben)).length;
    await lapseRequestsJob.run(server.services);
    expect(await statusesOf(ben)).toEqual(['lapsed']);
    expect(await alertsOf(ben)).toHaveLength(told + 1);
  });

  it('comes from the shifts of someone who is removed, though they are paid for longer', async () => {
    const { manager, ayse, roster } = await openCounter(server);
    await roster(ayse, [MON, WED], hours('9-17'));
    const change = (body) => manager.call('updateMember', { params: { id: ayse.memberId }, body });
    await change({ status: 'removed' });
    await change({ leftOn: '2026-03-31' });
    expect(
      await manager.call('listUncoveredShifts', { query: { memberId: ayse.memberId, ...WEEK } }),
    ).toMatchObject({ hasLeft: true, items: [{ date: MON }, { date: WED }] });
  });
});

describe('a swap', () => {
  it('moves both shifts once the colleague has accepted and a third person approves', async () => {
    const { manager, ayse, ben, cara, selim, kai, zone, roster } = await openCounter(server);
    await roster(ayse, MON, hours('9-12', { zoneId: zone.id }), hours('18-22'));
    await roster(ben, MON, hours('10-14'));
    await roster(cara, WED, hours('22-6'));
    const mine = { date: MON, start: '09:00' };
    const options = await ayse.call('listSwapOptions', { query: mine });
    expect(options.items.map(({ displayName, isFree }) => [displayName, isFree])).toEqual([
      ['Ben', false],
      ['Cara', true],
      ['Selim', true],
    ]);
    const ask = (colleague, more = {}) => ({
      body: { ...mine, withMemberId: colleague.memberId, ...more },
    });
    expect(await ayse.refusal('createSwap', ask(kai))).toBe('not_found');
    expect(await ayse.refusal('createSwap', ask(ben))).toBe('not_free');
    expect(await ayse.refusal('createSwap', ask(cara, { withDate: THU }))).toBe('no_shift');

    const swap = await ayse.call('createSwap', ask(cara, { withDate: WED }));
    const rival = await ayse.call('createSwap', ask(ben, { withDate: MON }));
    expect(await ayse.refusal('createSwap', ask(cara))).toBe('already_asked');
    expect((await alertsOf(cara))[0]).toBe('Ayşe asks you to take their shift on 23 March');
    expect(await selim.refusal('approveSwap', about(swap))).toBe('not_accepted');
    expect((await selim.call('getReviewCounts')).total).toBe(0);
    expect(await ben.refusal('acceptSwap', about(swap))).toBe('forbidden');
    await cara.call('acceptSwap', about(swap));
    expect((await alertsOf(selim))[0]).toBe(
      'A change of shifts for Ayşe on 23 March needs a decision',
    );
    expect((await manager.call('getReview')).items[0].effects).toMatchObject([
      { displayName: 'Ayşe', cost: '100.00' },
      { displayName: 'Cara', cost: '-75.00' },
    ]);

    await selim.call('approveSwap', about(swap));
    expect(await startsInWeek(manager, ayse, MON)).toBe('18:00 off 22:00 off off off off');
    expect(
      (await cara.call('getMySchedule', { query: { from: MON } })).days.slice(0, 3),
    ).toMatchObject([
      { blocks: [{ start: '09:00', zoneId: zone.id }] },
      { blocks: [] },
      { blocks: [] },
    ]);
    expect(await statusesOf(ayse)).toEqual(['lapsed', 'approved']);
    expect(await ben.refusal('acceptSwap', about(rival))).toBe('request_closed');
    expect(await ayse.refusal('withdrawCoverRequest', about(swap))).toBe('request_closed');

    const toSupervisor = await ben.call('createSwap', {
      body: { date: MON, withMemberId: selim.memberId },
    });
    await selim.call('acceptSwap', about(toSupervisor));
    expect(await selim.refusal('approveSwap', about(toSupervisor))).toBe('forbidden');
    expect((await selim.call('getReview')).items).toEqual([]);
    expect((await alertsOf(manager))[0]).toMatch(/Selim on 23 March needs a decision/);
  });

  it('lapses for good when its shift changes or begins, or either person goes', async () => {
    const { manager, ayse, ben, cara, kitchen, roster } = await openCounter(server);
    const member = (person, body) =>
      manager.call('updateMember', { params: { id: person.memberId }, body });
    const sick = ({ memberId }, from) =>
      manager.call('createLeave', { body: { memberId, typeId: 'sick', from, to: from } });
    const causes = [
      [TUE, ben, () => roster(ayse, TUE, hours('9-18'))],
      [WED, ben, () => roster(ben, WED, hours('16-20'))],
      [THU, ben, () => sick(ayse, THU)],
      [FRI, cara, () => member(cara, { teamId: kitchen.id })],
      [MON, ben, () => server.clock.set(`${MON}T09:00:00+03:00`)],
      [SAT, ben, () => member(ben, { status: 'removed' })],
    ];
    for (const [date, colleague, cause] of causes) {
      await roster(ayse, date, hours('9-17'));
      const swap = await ayse.call('createSwap', {
        body: { date, withMemberId: colleague.memberId },
      });
      await colleague.call('acceptSwap', about(swap));
      await cause();
      expect(await manager.refusal('approveSwap', about(swap)), date).toBe('request_closed');
    }
    expect((await manager.call('getReview')).items).toEqual([]);

    await lapseRequestsJob.run(server.services);
    await lapseRequestsJob.run(server.services);
    await member(cara, { teamId: (await manager.call('listTeams')).items[0].id });
    expect(await statusesOf(ayse)).toEqual(causes.map(() => 'lapsed'));
    expect((await alertsOf(ayse)).filter((text) => text.includes('is off'))).toHaveLength(6);
  });
});
