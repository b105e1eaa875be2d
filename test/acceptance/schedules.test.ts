import { expect, it } from 'vitest';
import { startsInWeek } from '../support/rota';
import { weekOfHours } from '../support/working-hours';
import { openWorkplace } from '../support/workplace';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const NEXT_MONDAY = '2026-03-23';
const WEEKEND_NOTICE = 'Hours on a Saturday or Sunday will be paid 2×';

it('sets up a six-day workshop with an unpaid lunch, then changes and corrects its hours', async () => {
  const { manager, employee } = await openWorkplace(stage.server);
  const app = await stage.as(manager);
  await app.tap('Set the working hours');
  await app.tap('Monday');
  await app.type('Start', '8');
  await app.type('End', '8.00');
  await app.tap('Done');
  await app.see("The end can't be the same as the start.");
  await app.type('End', '16.30');
  await app.tap('Add an unpaid break');
  await app.tap('Select all 09:00–17:00 days');
  await app.tap('Sat');
  await app.expectAccessible();
  await app.tap('Done');
  await app.see('45 h a week');
  await app.expectAccessible();
  await app.tap(WEEKEND_NOTICE);
  await app.tap('More rules and presets');
  await app.tap('Preset: Standard');
  await app.tap('Türkiye, 45-hour week');
  await app.tap('Save rules');
  await app.see('45 h a week');
  await app.dontSee(WEEKEND_NOTICE);
  await app.tap('Save hours');

  await app.tap('Setup');
  await app.tap('Working hours');
  await app.type('Change from', '1 Apr 2026');
  await app.tap('Saturday');
  await app.tap('Day off');
  await app.tap('Done');
  await app.tap('Save hours');

  await app.tap('Working hours');
  await app.tap('From the start to 31 Mar 2026');
  await app.see('Correcting a mistake');
  await app.tap('Friday');
  await app.type('Start', '7:30');
  await app.tap('Done');
  await app.tap('Save hours');
  await app.see('History');
  expect(await startsInWeek(manager, employee, '2026-02-02')).toBe(
    '08:00 08:00 08:00 08:00 07:30 08:00 off',
  );
  expect(await startsInWeek(manager, employee, '2026-04-06')).toBe(
    '08:00 08:00 08:00 08:00 08:00 off off',
  );
});

it("gives a café's part-timer their own week, changes a day and marks leave, as they then see", async () => {
  const { manager, employee } = await openWorkplace(stage.server);
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  const app = await stage.as(manager);
  await app.open('/rota');
  await app.tap('Ayşe');
  await app.tap('Usual hours');
  await app.tap('Own week');
  await app.tap('Wednesday');
  await app.type('End', '11am');
  await app.tap('Add more hours');
  await app.type('Start 2', '4pm');
  await app.type('End 2', '6pm');
  await app.tap('Select all 09:00–17:00 days');
  await app.tap('Done');
  await app.expectAccessible();
  await app.tap('Save hours');
  await app.see('24 h', 'Own week');

  await app.tap('Sat 21: Off');
  await app.type('Hours', '9-14');
  await app.tap('Set');
  await app.tap('Publish 1 change');
  await app.tap('Publish');
  await app.tap(/^Thu 19/);
  await app.tap('Leave or sickness');
  await app.type('Last day', '20 Mar 2026');
  await app.expectAccessible();
  await app.tap('Save');
  await app.see('21 h');
  await app.expectAccessible();

  const phone = await stage.as(employee);
  await phone.open('/my-schedule');
  await phone.see('09:00–11:00, 16:00–18:00', 'Leave', '09:00–14:00', 'Changed for this day');
  await phone.expectAccessible();
});

it("rotates a factory's three crews through one pattern", async () => {
  const { manager, employee, hire } = await openWorkplace(stage.server);
  const crews = [employee, await hire('Can'), await hire('Elif')];
  const app = await stage.as(manager, DESK);
  await app.tap('Set the working hours');
  await app.tap('Our crews rotate');
  await app.tap('Add pattern');
  await app.tap('Three crews');
  await app.see('40 h a week on average', WEEKEND_NOTICE);
  await app.expectAccessible();
  await app.tap('Save pattern');
  for (const [index, { displayName }] of crews.entries()) {
    await app.tap(/^They begin with/);
    await app.tap(new RegExp(`^Week ${index + 1} `));
    await app.tap(displayName);
    await app.tap('Give to 1 person');
    await app.see(new RegExp(`^Now: Week ${index + 1} `));
  }
  await app.expectAccessible();
  await app.tap('Back');
  await app.see('21 days · 40 h a week on average');
  await app.expectAccessible();

  expect(await Promise.all(crews.map((crew) => startsInWeek(manager, crew, NEXT_MONDAY)))).toEqual([
    '14:00 14:00 14:00 14:00 14:00 off off',
    '22:00 22:00 22:00 22:00 22:00 off off',
    '06:00 06:00 06:00 06:00 06:00 off off',
  ]);
});

it('adds a pattern once though the list cannot be refreshed, and names who keeps it from being deleted', async () => {
  const { manager } = await openWorkplace(stage.server);
  const app = await stage.as(manager);
  await app.open('/setup/pattern');
  await app.tap('Part-time week');
  await app.page.route('/patterns', (route) =>
    route.request().method() === 'GET' ? route.abort() : route.continue(),
  );
  await app.tap('Save pattern');
  await app.see('Give to people');
  await app.page.unroute('/patterns');
  await app.tap('Ayşe');
  await app.tap('Give to 1 person');
  await app.see(/^Now: Week 1/);

  await app.open('/setup/patterns');
  await app.tap('Edit pattern');
  await app.type('Pattern name', 'Mornings');
  await app.tap('Delete pattern');
  await app.see('Part-time week is in use', 'Since 17 Mar 2026');
  await app.expectAccessible();
  await app.tap('Close');
  await app.tap('Save pattern');
  await app.see('Mornings');
  expect((await manager.call('listPatterns')).items).toMatchObject([{ name: 'Mornings' }]);
});

it('offers the fixes for hours that would run a night into the next morning', async () => {
  const { manager, employee } = await openWorkplace(stage.server);
  const params = { id: employee.memberId, date: NEXT_MONDAY };
  const setHours = (from, start) =>
    manager.call('setSchedule', { body: { from, days: weekOfHours({ start, end: '17:00' }) } });
  await setHours('2026-03-01', '05:00');
  await setHours('2026-03-24', '09:00');
  await manager.call('changeDay', { params, body: { blocks: [{ start: '22:00', end: '06:00' }] } });

  const app = await stage.as(manager);
  await app.open('/setup/hours/2026-03-24');
  await app.tap('Remove this entry');
  await app.see('On 24 Mar 2026, 1 person would start before their night ends');
  await app.tap('Close');
  await app.type('Starts on', '25 Mar 2026');
  await app.tap('Save hours');
  await app.see('These hours overlap those of the day before or after.');
  await app.tap('Remove this entry');
  await app.see("Nobody's pay so far changes.");
  await app.tap('Start that day when the night ends');
  await app.tap('Remove this entry');
  await expect
    .poll(() => startsInWeek(manager, employee, NEXT_MONDAY))
    .toBe('22:00 06:00 05:00 05:00 05:00 off off');

  await manager.call('changeDay', {
    params: { ...params, date: '2026-03-30' },
    body: { blocks: [{ start: '22:00', end: '05:00' }] },
  });
  await app.open('/setup/hours');
  await app.see('From the start');
  await app.type('Change from', '31 Mar 2026');
  await app.tap('Tuesday');
  await app.type('Start', '4');
  await app.tap('Done');
  await app.tap('Start on 1 Apr 2026 instead');
  await app.tap('Save hours');
  await app.see('Hours saved');
});

it("postpones a pattern's edit, and makes an earlier one that leaves it waiting", async () => {
  const { manager, employee } = await openWorkplace(stage.server);
  const days = (start) => [[{ start, end: '17:00' }], [{ start, end: '17:00' }]];
  const params = await manager.call('createPattern', {
    body: { name: 'Hat', days: days('07:00') },
  });
  await manager.call('assignPattern', { params, body: { memberIds: [employee.memberId] } });
  await manager.call('updatePattern', { params, body: { days: days('08:00'), from: NEXT_MONDAY } });

  const app = await stage.as(manager);
  await app.open(`/setup/pattern/${params.id}`);
  await app.tap('From 23 Mar 2026');
  await app.type('Starts on', '28 Mar 2026');
  await app.tap('Save pattern');
  await app.see('From the start to 27 Mar 2026');
  await app.expectAccessible();
  await app.type('Change from', '25 Mar 2026');
  await app.tap('Day 1');
  await app.type('Start', '9');
  await app.tap('Done');
  await app.tap('Save pattern');
  const week = () => startsInWeek(manager, employee, NEXT_MONDAY);
  await expect.poll(week).toBe('07:00 07:00 09:00 07:00 09:00 08:00 08:00');

  await app.open(`/setup/patterns/${params.id}/people`);
  await app.type('Starting on', '10 Mar 2026');
  await app.tap('Ayşe');
  await app.tap('Give to 1 person');
  await app.see('Saved. Choose the next crew, or go back.');
  expect(await week()).toBe('07:00 07:00 09:00 07:00 09:00 08:00 08:00');
});
