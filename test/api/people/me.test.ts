import { expect, it } from 'vitest';
import { serverForFile, TUESDAY_MORNING } from '../../support/server-for-file';
import { openWorkplace, signUp } from '../../support/workplace';

const server = await serverForFile();

it('starts with no company and no consent, and dates only real changes of consent', async () => {
  const can = await signUp(server, 'Can');
  expect(await can.call('getMe')).toMatchObject({
    displayName: 'Can',
    locationConsent: false,
    consentChangedAt: null,
    membership: null,
    company: null,
  });
  const changedAt = async (locationConsent) =>
    (await can.call('updateMe', { body: { locationConsent } })).consentChangedAt;
  expect(await changedAt(true)).toBe(TUESDAY_MORNING);
  server.clock.set('2026-03-18T06:00:00.000Z');
  expect(await changedAt(true)).toBe(TUESDAY_MORNING);
  expect(await changedAt(false)).toBe('2026-03-18T06:00:00.000Z');
});

it('shows a new name to the company, but not to one that the person has left', async () => {
  const { manager, employee } = await openWorkplace(server);
  const nameInTeam = async () =>
    (await manager.call('getMember', { params: { id: employee.memberId } })).displayName;
  expect(await employee.refusal('updateMe', { body: { displayName: '  ' } })).toBe('invalid_input');
  await employee.call('updateMe', { body: { displayName: ' Ayşe Işık ' } });
  expect(await nameInTeam()).toBe('Ayşe Işık');

  await employee.call('leaveCompany');
  await employee.call('updateMe', { body: { displayName: 'Ayşe Demir' } });
  expect(await nameInTeam()).toBe('Ayşe Işık');
});

it('names the company that removed someone, but not one that they left', async () => {
  const { manager, employee } = await openWorkplace(server);
  const set = (status) =>
    manager.call('updateMember', { params: { id: employee.memberId }, body: { status } });
  const removal = async () => (await employee.call('getMe')).removal;
  await set('removed');
  expect(await removal()).toEqual({ companyName: 'Atölye', date: '2026-03-17' });
  await set('active');
  expect(await removal()).toBeNull();
  await employee.call('leaveCompany');
  expect(await removal()).toBeNull();

  await set('active');
  await set('removed');
  const next = await openWorkplace(server);
  server.clock.advance(1);
  await employee.call('joinCompany', { body: await next.manager.call('getInvite') });
  await employee.call('leaveCompany');
  expect(await removal()).toBeNull();
});
