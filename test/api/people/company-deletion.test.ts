import { DAY, HOUR } from '@attendance/domain/calendar';
import { expect, it, vi } from 'vitest';
import { runCommand } from '../../../server/src/run-command';
import { pairDisplay } from '../../support/door';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { locationStart } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace, signUp } from '../../support/workplace';

const server = await serverForFile({ signsUpByMail: true });
const noticesTo = ({ email }) =>
  server.mailbox.sent.filter(({ to, subject }) => to === email && !/\d/.test(subject));
const operator = (...args) =>
  runCommand(['restore-company', ...args], { DATABASE_URL: server.databaseUrl });

it('shuts everyone out at once, tells them once, and leaves them their records', async () => {
  const workplace = await openPaidWorkplace(server);
  const { company, manager, employee, addShift } = workplace;
  await addShift('03-10T09:00', '03-10T19:00');
  await employee.call('updateMe', { body: { language: 'tr' } });
  const kiosk = await pairDisplay(server, workplace, { kiosk: true });
  const invite = await manager.call('getInvite');
  const invited = await signUp(server, 'Can');
  await manager.call('addMember', { body: { displayName: 'Can', email: invited.email } });

  await manager.call('deleteCompany');

  expect(await employee.refusal('startShift', locationStart(server))).toBe('forbidden');
  expect(await manager.refusal('listMembers')).toBe('forbidden');
  expect(await kiosk.refusal('listKioskPeople')).toBe('unauthenticated');
  expect(await invited.refusal('joinCompany', { body: invite })).toBe('invite_invalid');
  expect((await invited.call('listOffers')).items).toEqual([]);
  expect(await employee.call('getMe')).toMatchObject({
    company: null,
    removal: null,
    deletedCompanies: [
      { id: company.id, name: 'Atölye', erasedOn: '2026-04-16', mayRestore: false },
    ],
  });
  const download = JSON.parse(
    Buffer.from((await employee.call('downloadMyData')).bytes).toString(),
  );
  expect(download.companies[0].shifts).toHaveLength(1);

  await Promise.all([server.runJobs(), server.runJobs()]);
  server.clock.advance(2 * HOUR);
  await server.runJobs();
  expect(noticesTo(manager)).toMatchObject([{ text: expect.stringContaining('April 16, 2026') }]);
  expect(noticesTo(employee)).toMatchObject([{ subject: 'Şirketiniz silindi' }]);
  expect(noticesTo(invited)).toEqual([]);
});

it('mails again after the mail server was down', async () => {
  const { manager, employee } = await openWorkplace(server);
  await manager.call('deleteCompany');
  vi.spyOn(server.mailbox, 'send').mockRejectedValueOnce(new Error('No answer'));
  await server.runJobs();
  server.clock.advance(HOUR);
  await server.runJobs();
  expect([manager, employee].map((person) => noticesTo(person).length)).toEqual([1, 1]);
});

it('lets any of its managers restore it, with those who have gone nowhere else', async () => {
  const { company, manager, employee, hire, addShift, report } = await openPaidWorkplace(server);
  const [deputy, mover, quitter, removed] = await Promise.all(
    ['Deniz', 'Murat', 'Kaan', 'Rana'].map(hire),
  );
  const update = ({ memberId: id }, body) => manager.call('updateMember', { params: { id }, body });
  await update(deputy, { role: 'manager' });
  await update(removed, { status: 'removed' });
  await addShift('03-10T09:00', '03-10T19:00');
  await employee.call('startShift', locationStart(server));
  const before = await report('2026-03');

  await deputy.call('deleteCompany');
  const rival = await openWorkplace(server);
  await mover.call('joinCompany', { body: await rival.manager.call('getInvite') });
  await quitter.call('deleteAccount');
  expect(await employee.refusal('restoreCompany')).toBe('forbidden');
  expect(await removed.refusal('restoreCompany')).toBe('nothing_to_restore');
  server.clock.advance(2 * HOUR);
  expect(await manager.call('restoreCompany')).toMatchObject({ id: company.id });

  const { items } = await manager.call('listMembers');
  expect(
    items.map(({ displayName, role, status, leftOn }) => [displayName, role, status, leftOn]),
  ).toEqual([
    ['Ayşe', 'employee', 'active', null],
    ['Deniz', 'manager', 'active', null],
    ['Former employee', 'employee', 'removed', '2026-03-17'],
    ['Meral Yılmaz', 'manager', 'active', null],
    ['Murat', 'employee', 'removed', '2026-03-17'],
    ['Rana', 'employee', 'removed', '2026-03-17'],
  ]);
  expect((await mover.call('getMe')).company.id).toBe(rival.company.id);
  expect((await report('2026-03')).gross).toBe(before.gross);
  expect((await employee.call('getToday')).shifts).toMatchObject([{ endAt: null }]);
  await server.runJobs();
  expect(noticesTo(employee)).toMatchObject([{ subject: 'Your company has been restored' }]);
});

it('restores the one that is named, for a manager who is in no other, within 30 days', async () => {
  const { company, manager } = await openWorkplace(server);
  await manager.call('deleteCompany');
  server.clock.advance(DAY);
  await manager.call('createCompany', {
    body: { name: 'Second', timeZone: 'UTC', currency: 'EUR' },
  });
  const first = { query: { companyId: company.id } };
  expect(await manager.refusal('restoreCompany', first)).toBe('already_member');
  await manager.call('deleteCompany');
  expect(await manager.call('restoreCompany', first)).toMatchObject({ name: 'Atölye' });

  await manager.call('deleteCompany');
  server.clock.advance(30 * DAY);
  expect(await manager.refusal('restoreCompany')).toBe('nothing_to_restore');
});

it("outlives its last manager's account, for the operator to restore under another", async () => {
  server.clock.set(new Date(Date.now() - 29 * DAY).toISOString());
  const { company, manager, employee } = await openWorkplace(server);
  await manager.call('deleteCompany');
  await manager.call('deleteAccount');
  server.clock.advance(29 * DAY);
  await server.runJobs();

  expect(await operator()).toContain(company.id);
  await expect(operator(company.id, manager.email)).rejects.toThrow('sign up first');
  await expect(operator(company.id)).rejects.toThrow('MANAGER_EMAIL');
  const owner = await signUp(server, 'Owner');
  await operator(company.id, owner.email.toUpperCase());
  expect(
    (await owner.call('listMembers')).items.map(({ displayName, status }) => [displayName, status]),
  ).toEqual([
    ['Ayşe', 'active'],
    ['Former employee', 'removed'],
    ['Owner', 'active'],
  ]);

  await owner.call('deleteCompany');
  await operator(company.id, employee.email);
  expect((await employee.call('getMe')).membership).toMatchObject({
    id: employee.memberId,
    role: 'manager',
  });
});

it('keeps the only manager who came back, even past their last day', async () => {
  const { manager, employee } = await openWorkplace(server);
  const params = { id: employee.memberId };
  await manager.call('updateMember', { params, body: { role: 'manager', leftOn: '2026-03-18' } });
  await manager.call('deleteCompany');
  await manager.call('deleteAccount');
  await employee.call('restoreCompany');
  server.clock.advance(3 * DAY);
  await server.runJobs();
  expect(await employee.call('getMember', { params })).toMatchObject({
    role: 'manager',
    status: 'active',
  });
});
