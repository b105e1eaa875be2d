import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { hours, openCounter, partnerOf } from '../../support/cover';
import { dumpDatabase } from '../../support/database-dump';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const [MON, TUE, WED, THU] = [23, 24, 25, 26].map((day) => `2026-03-${day}`);

it('shows published days with who of the team is in, and nothing of drafts or of their leave', async () => {
  const { manager, ayse, ben, cara, selim, kai, zone, roster } = await openCounter(server);
  const pier = await manager.call('createZone', { body: { ...zone, id: undefined, name: 'Pier' } });
  for (const person of [ayse, ben, kai])
    await roster(person, [MON, TUE, WED, THU], hours('9-17', { zoneId: zone.id }));
  await roster(cara, MON, hours('16-20'));
  await roster(selim, MON, hours('9-17', { zoneId: pier.id }));
  await roster(ayse, '2026-05-04', hours('9-17'));
  await ben.call('createLeave', { body: { typeId: 'sick', from: TUE, to: TUE, note: 'Migraine' } });
  const days = [ayse, cara].map(({ memberId }) => ({
    memberId,
    date: TUE,
    blocks: [hours('7-11')],
  }));
  await manager.call('saveRotaDraft', { body: { days } });
  for (const date of [WED, THU])
    await manager.call('addHoliday', { body: { date, name: 'Bayram' } });
  await roster(ayse, THU, hours('10-14', { worksHoliday: true }));

  const schedule = await ayse.call('getMySchedule', { query: { from: MON } });
  expect(schedule.lastPlanned).toBe('2026-05-04');
  expect(
    schedule.days
      .slice(0, 4)
      .map(({ blocks, colleagues, holiday }) => [
        blocks[0].start,
        colleagues?.names,
        holiday?.comesIn,
      ]),
  ).toEqual([
    ['09:00', ['Ben', 'Cara'], undefined],
    ['09:00', undefined, undefined],
    ['09:00', undefined, false],
    ['10:00', undefined, true],
  ]);
  const { days: bens } = await ben.call('getMySchedule', { query: { from: MON } });
  expect(bens.findIndex(({ isUnplanned }) => isUnplanned)).toBe(7);
  const options = await ayse.call('listSwapOptions', {
    query: { date: TUE, withMemberId: ben.memberId },
  });
  expect(JSON.stringify([schedule, options])).not.toMatch(/sick|Migraine|07:00/);
});

it('warns of unavailability, also for a night that runs into it', async () => {
  const { manager, ayse, roster } = await openCounter(server);
  await roster(ayse, MON, hours('22-6'));
  await roster(ayse, [WED, THU], hours('9-17'));
  const { id } = await ayse.call('addUnavailability', { body: { from: TUE } });
  await ayse.call('addUnavailability', { body: { weekdays: [3], start: '17:00', end: '09:30' } });
  const warned = async () =>
    (await manager.call('getRotaForecast', { query: { from: MON, to: THU } })).warnings.map(
      ({ kind, date }) => `${kind} ${date}`,
    );
  expect(await warned()).toEqual([`unavailable ${MON}`, `unavailable ${THU}`]);
  await ayse.call('removeUnavailability', { params: { id } });
  expect(await warned()).toEqual([`unavailable ${THU}`]);
});

it('gives a calendar the shifts and leave, at an address that only its owner ever sees', async () => {
  const { manager, employee, company, zone } = await openWorkplace(server, {
    timeZone: 'Europe/Berlin',
  });
  const { memberId: id } = employee;
  const job = await manager.call('createJob', { body: { name: 'Çay; kahve, su' } });
  const note = `END:VEVENT, \\n; ${'ş🌷'.repeat(40)}`;
  const night = hours('22-6', { zoneId: zone.id, jobId: job.id, note });
  for (const date of [MON, '2026-03-28'])
    await manager.call('changeDay', { params: { id, date }, body: { blocks: [night] } });
  await manager.call('setRate', { params: { id }, body: { hourlyRate: '123.45' } });
  await manager.call('saveRotaDraft', {
    body: { days: [{ memberId: id, date: WED, blocks: [hours('9-17')] }] },
  });
  await employee.call('createLeave', { body: { typeId: 'sick', from: MON, to: MON, note: 'Flu' } });

  const issue = async () => (await employee.call('issueCalendarAddress')).path;
  const path = await issue();
  const text = await (await fetch(server.url + path)).text();
  const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((part) => {
    const { startDate, endDate, summary, location, description } = new ICAL.Event(part);
    return [String(startDate), String(endDate), summary, location, description];
  });
  expect(events).toEqual([
    [MON, TUE, 'Time off', null, null],
    // The clocks go forward that night.
    ['2026-03-28T21:00:00Z', '2026-03-29T04:00:00Z', 'Çay; kahve, su · Atölye', 'Depo', note],
  ]);
  expect(text).not.toMatch(/sick|Flu|123\.45/i);
  const kept = [
    await dumpDatabase(server.db, company.id),
    await (await employee.send('downloadMyData')).text(),
    ...server.logLines,
  ];
  expect(kept.join()).not.toContain(path.split('/')[2]);

  const statusOf = async (address) => (await fetch(server.url + address)).status;
  const second = await issue();
  expect([await statusOf(path), await statusOf(second)]).toEqual([404, 200]);
  await employee.call('revokeCalendarAddress');
  expect(await statusOf(second)).toBe(404);
  const third = await issue();
  for (const status of ['removed', 'active']) {
    await manager.call('updateMember', { params: { id }, body: { status } });
    expect(await statusOf(third)).toBe(404);
  }
});

it("has a swap in both people's downloads, follows a merge, and erases their words", async () => {
  const workplace = await openWorkplace(server);
  const { manager, employee, company } = workplace;
  const partner = await partnerOf(workplace);
  await manager.call('changeDay', {
    params: { id: employee.memberId, date: MON },
    body: { blocks: [hours('9-17', { note: 'Leaves early' })] },
  });
  await employee.call('addUnavailability', { body: { from: TUE, note: 'Therapy' } });
  await employee.call('createSwap', {
    body: { date: MON, withMemberId: partner.memberId, note: 'My wedding' },
  });
  expect(await (await partner.send('downloadMyData')).text()).toContain('My wedding');

  const record = await manager.call('addMember', { body: { displayName: 'Deniz Er' } });
  await manager.call('linkMember', {
    params: { id: record.id },
    body: { memberId: partner.memberId },
  });
  expect((await partner.call('listOwnRequests')).items).toMatchObject([
    { request: { status: 'open', colleague: 'Deniz Er' } },
  ]);

  await employee.call('deleteAccount');
  expect(await dumpDatabase(server.db, company.id)).not.toMatch(/wedding|Therapy|Leaves early/);
  expect((await partner.call('listOwnRequests')).items).toMatchObject([
    { request: { status: 'lapsed', employee: 'Former employee' } },
  ]);
});
