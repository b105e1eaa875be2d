import { expect, it } from 'vitest';
import { openEmployer } from '../support/employment';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();

it('records a leaver, shows when retention would erase them, and brings them back', async () => {
  const { manager } = await openEmployer(stage.server);
  const app = await stage.as(manager);
  await app.tap('Team');
  await app.tap('Ayşe');
  await app.tap('Employment');
  await app.type('Hire date', '1 Sep 2026');
  await app.type('Last day', '27.02.2026');
  await app.tap('Save');
  await app.tap('End their access');
  await app.see('The last day is before the hire date.');
  await app.expectAccessible();
  await app.type('Hire date', '1 Sep 1998');
  await app.tap('Save');
  await app.tap('End their access');
  await app.see(/^Since 1 Sept? 1998 · Last day 27 Feb 2026$/, 'Removed');
  const memberPath = new URL(app.page.url()).pathname.replace('/app', '');

  await app.open('/settings');
  await app.tap("Leavers' details");
  await app.tap('For ever');
  await app.tap('2 years');
  await app.see('Ayşe', '28 Feb 2028');
  await app.expectAccessible();
  await app.tap('Save');
  await app.tap('Set the period');
  await expect.poll(() => manager.call('getRetention')).toMatchObject({ years: 2 });

  await app.open(memberPath);
  await app.tap('Restore');
  await app.type('First day back', '16 Mar 2026');
  await app.expectAccessible();
  await app.page.keyboard.press('Enter');
  await app.tap('Since 16 Mar 2026');
  await app.see(/1998 to 27 Feb 2026$/);
});

it('changes several people at once', async () => {
  const { manager } = await openEmployer(stage.server);
  const team = await manager.call('createTeam', { body: { name: 'Agency' } });
  for (const displayName of ['Temp One', 'Temp Two'])
    await manager.call('addMember', { body: { displayName } });
  const app = await stage.as(manager, DESK);
  await app.tap('Team');
  async function changeTemps() {
    for (const label of ['Select', 'Temp One', 'Temp Two']) await app.tap(label);
    await app.expectAccessible();
    await app.tap('Change 2 people');
  }

  await changeTemps();
  await app.tap(/^Move to a team: /);
  await app.tap('Agency');
  await changeTemps();
  await app.tap('Set hours or a pattern');
  await app.see('2 people');
  await app.expectAccessible();
  await app.tap('Save hours');
  await changeTemps();
  await app.tap('Take off the payroll');
  await app.see('Take 2 people off the payroll?');
  await app.tap('Take off the payroll');
  await app.see('Not on payroll');

  const temps = (await manager.call('listMembers')).items.slice(2);
  expect(temps).toMatchObject(Array(2).fill({ teamId: team.id, onPayroll: false }));
  const { members } = await manager.call('getRota', { query: { from: '2026-03-23' } });
  expect(members.filter(({ follows }) => follows === 'own').map(({ id }) => id)).toEqual(
    temps.map(({ id }) => id),
  );
});

it('restores a deleted company from the first screen', async () => {
  const { manager } = await openEmployer(stage.server);
  await manager.call('deleteCompany');
  const app = await stage.as(manager);
  await app.see('Atölye was deleted', /erased on 16 Apr 2026/);
  await app.expectAccessible();
  expect((await app.takeFile('Download my data')).name).toBe('my-data.json');
  await app.tap('Restore company');
  await app.tap('Team');
  await app.see('Ayşe');
});

it('asks which way round the dates of a staff list are', async () => {
  const { manager } = await openEmployer(stage.server);
  const app = await stage.as(manager, DESK);
  await app.open('/team/import');
  await app.giveFile(
    'Choose a file',
    'staff.csv',
    Buffer.from('Name,Team,Start date\nCan Öz,Depo,05/06/2021'),
  );
  await app.see('Row 2 · Start date · 05/06/2021');
  await app.expectAccessible();
  await app.tap('3 April');
  await app.see('5 Jun 2021', 'New teams: Depo');
  await app.tap('Import 1 person');
  await app.see('1 added, 0 changed');
  expect((await manager.call('listMembers')).items[1]).toMatchObject({ hiredOn: '2021-06-05' });
});
