import { expect, it } from 'vitest';
import { march, openNineToFive } from '../../support/mishaps';
import { punch } from '../../support/punches';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const reason = 'Forgot to scan';

async function open() {
  const workplace = await openNineToFive(server);
  const adding = (startAt, endAt) => ({
    body: { memberId: workplace.employee.memberId, startAt, endAt, reason },
  });
  return { ...workplace, adding };
}
const changing = ({ id }, times = {}) => ({ params: { id }, body: { ...times, reason } });
const alertKinds = async (person) =>
  (await person.call('listAlerts')).items.map(({ kind }) => kind);

it('adds a shift, pays it and tells the employee', async () => {
  const { manager, employee, adding, totalsOf } = await open();
  const shift = await manager.call('addShift', adding(march(16, '09:00'), march(16, '19:00')));
  expect(shift).toMatchObject({ state: 'closed', startMethod: 'manager', endMethod: 'manager' });
  expect(await totalsOf()).toMatchObject({ workedMinutes: 600, pay: '300.00' });
  expect(await alertKinds(employee)).toContain('shift_changed');
});

it('lets shifts touch, and names each thing that it refuses', async () => {
  const { manager, adding } = await open();
  const first = await manager.call('addShift', adding(march(16, '09:00'), march(16, '12:00')));
  await manager.call('addShift', adding(march(16, '12:00'), march(16, '17:00')));
  const why = async (route, input) => {
    const { code, errors } = await manager.problem(route, input);
    return errors ? `${errors[0].field} ${errors[0].reason}` : code;
  };

  expect(await why('addShift', adding(march(16, '16:59'), march(16, '18:00')))).toBe('overlap');
  expect(await why('addShift', adding(march(17, '08:00'), march(17, '09:01')))).toBe(
    'endAt in_future',
  );
  expect(await why('addShift', adding(march(13, '17:00'), march(13, '09:00')))).toBe(
    'endAt end_before_start',
  );
  expect(await why('addShift', adding(march(13, '09:00'), march(13, '09:00')))).toBe(
    'endAt empty_shift',
  );
  expect(await why('addShift', adding(march(2, '09:00'), march(6, '09:00')))).toBe(
    'endAt shift_too_long',
  );
  expect(await why('addShift', adding(march(13, '09:00'), null))).toBe('overlap');
  expect(await why('correctShift', changing(first, { endAt: march(16, '12:01') }))).toBe('overlap');
  expect(await why('correctShift', changing(first, { startAt: march(16, '12:30') }))).toBe(
    'endAt end_before_start',
  );
  expect(await why('correctShift', { params: { id: first.id }, body: { reason: ' ' } })).toMatch(
    /^reason /,
  );
});

it('finds an overlap when a shift is moved to an earlier week', async () => {
  const { manager, adding } = await open();
  await manager.call('addShift', adding(march(2, '09:00'), march(2, '17:00')));
  const shift = await manager.call('addShift', adding(march(16, '09:00'), march(16, '17:00')));
  const onto = (day) =>
    changing(shift, { startAt: march(day, '10:00'), endAt: march(day, '11:00') });
  expect(await manager.refusal('correctShift', onto(2))).toBe('overlap');
  expect(await manager.call('correctShift', onto(3))).toMatchObject({ startAt: march(3, '10:00') });
});

it('corrects a forgotten scan, keeps the untouched start, and shows both sides one history', async () => {
  const { manager, employee, start, totalsOf } = await open();
  const shift = await start(march(16, '09:00:40.123'));
  expect(await totalsOf()).toMatchObject({ workedMinutes: 960, shiftsToReview: 1 });

  expect(
    await manager.call('correctShift', changing(shift, { endAt: march(16, '17:00') })),
  ).toMatchObject({
    startAt: shift.startAt,
    startMethod: 'location',
    endMethod: 'manager',
    flags: [],
  });
  expect(await totalsOf()).toMatchObject({ workedMinutes: 480, pay: '0.00', shiftsToReview: 0 });

  const params = { id: shift.id };
  const details = await employee.call('getShift', { params });
  expect(await manager.call('getShift', { params })).toEqual(details);
  expect(details.history).toMatchObject([
    { action: 'started', actorName: 'Ayşe', endAt: null },
    { action: 'ended', actorKind: 'server', flags: ['timed_out'] },
    { action: 'corrected', actorName: 'Meral Yılmaz', endAt: march(16, '17:00'), reason },
  ]);
});

it('reviews a shift without new times, which is no news to the employee', async () => {
  const { manager, employee, start, end } = await open();
  await start(march(16, '09:00'), employee, { mocked: true });
  const shift = await end(march(16, '17:00'));
  const { startAt, endAt } = shift;
  expect(await manager.call('correctShift', changing(shift, { startAt, endAt }))).toEqual({
    ...shift,
    needsReview: false,
    revision: shift.revision + 1,
  });
  expect(await alertKinds(employee)).not.toContain('shift_changed');
});

it("ends an open shift, and the manager's time stands against a late scan", async () => {
  const { manager, employee, start } = await open();
  const shift = await start(march(17, '07:00'));
  const ended = await manager.call('correctShift', changing(shift, { endAt: march(17, '09:00') }));
  expect(ended).toMatchObject({ state: 'closed', endMethod: 'manager' });
  expect(await employee.refusal('exitZone', punch(server, { at: march(17, '08:00') }))).toBe(
    'not_on_shift',
  );
});

it('voids a shift, open or closed, which frees its hours and keeps its history', async () => {
  const { manager, employee, adding, start, totalsOf } = await open();
  const monday = adding(march(16, '09:00'), march(16, '19:00'));
  const shift = await manager.call('addShift', monday);
  await manager.call('voidShift', changing(shift));
  await manager.call('voidShift', changing(await start(march(17, '08:00'))));

  expect(await totalsOf()).toMatchObject({ workedMinutes: 0 });
  expect(await employee.call('getShift', { params: { id: shift.id } })).toMatchObject({
    state: 'voided',
    history: [{ action: 'added' }, { action: 'voided', reason }],
  });
  expect(await manager.refusal('correctShift', changing(shift))).toBe('shift_voided');
  await manager.call('addShift', monday);
  expect(await start(march(17, '08:30'))).toMatchObject({ state: 'open' });

  const query = { from: '2026-03-16', to: '2026-03-16' };
  expect((await employee.call('listVoidedShifts', { query })).items).toEqual([
    { ...shift, state: 'voided', revision: shift.revision + 1 },
  ]);
});

it("corrects a leaver's shifts, and hides one person's shift from another", async () => {
  const { manager, employee, hire, adding, totalsOf } = await open();
  await manager.call('updateMember', {
    params: { id: employee.memberId },
    body: { status: 'removed' },
  });
  const shift = await manager.call('addShift', adding(march(16, '09:00'), march(16, '17:00')));
  await manager.call('correctShift', changing(shift, { endAt: march(16, '18:00') }));
  expect(await totalsOf()).toMatchObject({ pay: '150.00' });
  expect(await manager.refusal('addShift', adding(march(17, '08:00'), null))).toBe('invalid_input');
  expect(await (await hire('Can')).refusal('getShift', { params: { id: shift.id } })).toBe(
    'forbidden',
  );
});

it('refuses any change into or out of locked days', async () => {
  const { manager, adding } = await open();
  const locked = await manager.call('addShift', adding(march(13, '09:00'), march(13, '17:00')));
  const free = await manager.call('addShift', adding(march(16, '09:00'), march(16, '17:00')));
  await manager.call('setLock', { body: { through: '2026-03-15' } });

  const refusals = await Promise.all([
    manager.refusal('addShift', adding(march(15, '22:00'), march(16, '06:00'))),
    manager.refusal('correctShift', changing(free, { startAt: march(15, '23:00') })),
    manager.refusal(
      'correctShift',
      changing(locked, { startAt: march(16, '18:00'), endAt: march(16, '19:00') }),
    ),
    manager.refusal('voidShift', changing(locked)),
  ]);
  expect(new Set(refusals)).toEqual(new Set(['period_locked']));
  expect(await manager.call('getShift', { params: { id: locked.id } })).toMatchObject({
    locked: true,
  });
});

it('lets one of several racing additions through, and loses neither of two racing corrections', async () => {
  const { manager, adding } = await open();
  const monday = adding(march(16, '09:00'), march(16, '17:00'));
  const replies = await Promise.all(
    Array.from({ length: 6 }, () => manager.send('addShift', monday)),
  );
  expect(replies.map(({ status }) => status).sort((a, b) => a - b)).toEqual([
    200, 422, 422, 422, 422, 422,
  ]);

  const shift = await replies.find(({ ok }) => ok).json();
  const times = { startAt: march(16, '08:00'), endAt: march(16, '18:00') };
  await Promise.all([
    manager.call('correctShift', changing(shift, { startAt: times.startAt })),
    manager.call('correctShift', changing(shift, { endAt: times.endAt })),
  ]);
  const details = await manager.call('getShift', { params: { id: shift.id } });
  expect(details).toMatchObject({ ...times, history: { length: 3 } });
});
