import { expect, it } from 'vitest';
import { locationStart } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';
import { DEPO, openWorkplace, signUp } from '../../support/workplace';

const server = await serverForFile();
const body = { name: 'Atölye', timeZone: 'asia/kolkata', currency: 'inr' };

it('creates one company however often it is asked at once, with the safe QR settings', async () => {
  const founder = await signUp(server, 'Meral');
  const replies = await Promise.all([1, 2, 3].map(() => founder.send('createCompany', { body })));
  expect(replies.filter((reply) => reply.ok)).toHaveLength(1);
  const { company } = await founder.call('getMe');
  expect(company).toMatchObject({
    timeZone: 'Asia/Kolkata',
    currency: 'INR',
    qrMode: 'dynamic',
    allowQrWithoutLocation: false,
  });
  expect(Object.keys(company).join()).not.toMatch(/secret|token|invite/i);
});

it.each([
  ['timeZone', 'Mars/Olympus'],
  ['currency', 'ABC'],
  ['name', '  '],
])('names a wrong %s', async (field, value) => {
  const founder = await signUp(server, 'Meral');
  expect(
    await founder.problem('createCompany', { body: { ...body, [field]: value } }),
  ).toMatchObject({ status: 400, errors: [{ field }] });
});

it('fixes the time zone and currency once there is a shift', async () => {
  const { manager, employee } = await openWorkplace(server);
  await manager.call('updateCompany', { body: { currency: 'EUR' } });
  await employee.call('startShift', locationStart(server));
  expect(await manager.refusal('updateCompany', { body: { currency: 'TRY' } })).toBe(
    'company_has_shifts',
  );
  expect(await manager.refusal('updateCompany', { body: { timeZone: 'UTC' } })).toBe(
    'company_has_shifts',
  );
  expect(
    await manager.call('updateCompany', { body: { name: 'Yeni', currency: 'EUR' } }),
  ).toMatchObject({ name: 'Yeni' });
});

it('bounds a zone, and lets nobody start in an archived one', async () => {
  const { manager, employee, zone } = await openWorkplace(server);
  for (const radiusM of [49, 2001])
    expect(await manager.refusal('createZone', { body: { ...DEPO, radiusM } })).toBe(
      'invalid_input',
    );
  await manager.call('archiveZone', { params: { id: zone.id } });
  expect((await employee.call('listZones')).items).toEqual([]);
  expect(await employee.refusal('startShift', locationStart(server))).toBe('outside_zone');
});

it("ticks off a new company's working hours only once someone has them", async () => {
  const { manager, employee } = await openWorkplace(server);
  const days = [[{ start: '22:00', end: '06:00' }], []];
  const params = await manager.call('createPattern', { body: { name: 'Nights', days } });
  expect(await manager.call('getSetup')).toMatchObject({ hasSchedule: false });
  await manager.call('assignPattern', { params, body: { memberIds: [employee.memberId] } });
  expect(await manager.call('getSetup')).toMatchObject({ hasSchedule: true });
});
