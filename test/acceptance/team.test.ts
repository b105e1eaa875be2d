import { expect, it } from 'vitest';
import { addShiftOn, newAddress } from '../support/staff';
import { openWorkplace, signUp } from '../support/workplace';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();

it('adds a person, fills in missing rates, links, removes and hands over', async () => {
  const { manager, employee } = await openWorkplace(stage.server);
  const app = await stage.as(manager);
  await app.tap('Team');
  await app.tap('Add a person');
  await app.type('Name', 'Ayşe Kaya');
  await app.type('E-mail', employee.email);
  await app.tap('Add');
  await app.see('Someone else in the team has this.');
  await app.expectAccessible();
  await app.type('E-mail', '');
  await app.tap('Add');

  await app.tap('2 people have no hourly rate');
  await app.type('Hourly rate: Ayşe Kaya', '1,250');
  await app.tap('Save rates');
  await app.see(/^Ayşe Kaya: A mark before three digits/);
  await app.expectAccessible();
  await app.type('Hourly rate: Ayşe Kaya', '112,5');
  await app.tap('Save rates');
  await app.see('₺112.50', '1 person has no hourly rate');
  await app.expectAccessible();

  await app.tap('Ayşe Kaya');
  await app.tap('Merge with another record');
  await app.see(employee.email);
  await app.expectAccessible();
  await app.tap(employee.email);
  await app.tap('Merge');
  await app.see('2 people');

  await app.tap('Ayşe Kaya');
  await app.tap('Details');
  await app.type('Payroll id', '007');
  await app.tap('Save');
  await app.see(`007 · ${employee.email}`);
  await app.expectAccessible();
  for (const action of ['Remove from company', 'Restore', 'Hand over my role']) {
    await app.tap(action);
    await app.see('Cancel');
    await app.tap(action);
  }
  await app.see('Today');
  expect((await employee.call('listMembers')).items).toMatchObject([
    { displayName: 'Ayşe Kaya', role: 'manager', hourlyRate: '112.50', payrollId: '007' },
    { displayName: 'Meral Yılmaz', role: 'employee' },
  ]);
});

it("names a staff list's problems, previews the corrected one and imports it", async () => {
  const { manager } = await openWorkplace(stage.server);
  const app = await stage.as(manager, DESK);
  const choose = (text, encoding) =>
    app.giveFile(/^Choose a/, 'staff.csv', Buffer.from(text, encoding));
  await app.tap('Team');
  await app.tap('Import');
  expect((await app.takeFile('Get the template')).name).toBe('staff-list.xlsx');

  await choose('Name\nGül', 'latin1');
  await app.see(/^The text is not UTF-8/);
  await choose('Ad Soyad;Saatlik Ücret\nAyşe;112,50\nGül;yüz');
  await app.see('1 problem to fix', 'Row 3 · Saatlik Ücret');
  await choose('Ad Soyad;Saatlik Ücret\nAyşe;112,50\nGül;100');
  await app.see('₺112.50');
  await app.expectAccessible();
  await app.tap('Import 2 people');
  await app.see('1 added, 1 changed', '3 people', 'Gül');
});

it('maps columns, asks about a near match, dates the rates, and undoes mistaken records', async () => {
  const { manager, employee } = await openWorkplace(stage.server);
  const { id } = await manager.call('addMember', {
    body: { displayName: 'Mira Vale', payrollId: '0003', hourlyRate: '100' },
  });
  const app = await stage.as(manager);
  await app.open('/team/import');
  const list = 'Who;Employee_Code;Wage rate\nMira Stone;3;120\nOya Er;4;90';
  await app.giveFile('Choose a file', 'staff.csv', Buffer.from(list));
  await app.tap('Match the columns');
  await app.tap('Who: Leave out');
  await app.tap('Name');
  await app.tap('Use these columns');
  await app.see('1 question to answer');
  await app.expectAccessible();
  await app.tap('Same person as Mira Vale');
  await app.tap('Rates count from');
  await app.type('First day', '2026-04-01');
  await app.tap('Use this date');
  await app.tap('Import 2 people');
  await app.see('1 added, 1 changed');
  expect((await manager.call('listRates', { params: { id } })).items[0]).toMatchObject({
    from: '2026-04-01',
    hourlyRate: '120.00',
  });

  for (const [name, action] of [
    ['Oya Er', 'Delete this record'],
    ['Ayşe', 'Detach the account'],
  ]) {
    await app.tap(name);
    await app.tap(action);
    await app.see('Cancel');
    await app.tap(action);
  }
  await app.see('Merge with another record');
  expect((await employee.call('getMe')).membership).toBeNull();
  expect((await manager.call('listMembers')).items).toHaveLength(3);
});

it('lets someone take over a record with shifts once a manager confirms', async () => {
  const { manager } = await openWorkplace(stage.server);
  const email = newAddress();
  const { id } = await manager.call('addMember', { body: { displayName: 'Hasan Usta', email } });
  await addShiftOn(manager, id, '2026-03-16');
  const phone = await stage.as(await signUp(stage.server, 'Hasan', email));
  await phone.tap('Accept and join');
  await phone.see('Waiting for a manager');
  await phone.expectAccessible();

  const desk = await stage.as(manager);
  await desk.tap('Team');
  await desk.tap('Hasan Usta is waiting to be confirmed');
  await desk.tap('Yes, confirm');
  await desk.see('Make manager');
  await phone.page.reload();
  await phone.see('Today');
});
