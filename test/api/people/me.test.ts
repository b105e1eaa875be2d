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
