import { expect, it } from 'vitest';
import { march, openNineToFive } from '../support/mishaps';
import { serverForFile } from '../support/server-for-file';

const server = await serverForFile();
const reason = 'Checked';

async function open() {
  const workplace = await openNineToFive(server);
  const { manager, employee, start, end } = workplace;
  async function flagged(day, endTime, person = employee) {
    await start(march(day, '09:00'), person, { mocked: true });
    return end(march(day, endTime), person);
  }
  return { ...workplace, flagged, items: async () => (await manager.call('getReview')).items };
}

it('lists every kind of matter, oldest first, with its likely fix and its cost', async () => {
  const { manager, employee, hire, start, end, endWithoutStart, items } = await open();
  const unrated = await hire('Can');
  await start(march(9, '09:00'));
  await endWithoutStart(march(11, '18:00'));
  await employee.call('createRequest', {
    body: { kind: 'missing_shift', startAt: march(14, '10:00'), endAt: march(14, '13:00'), reason },
  });
  await start(march(16, '09:00'), unrated);
  await end(march(16, '17:45'), unrated);

  expect(await items()).toMatchObject([
    {
      kind: 'shift',
      employee: 'Ayşe',
      earns: { workedMinutes: 960, overtimeMinutes: 420, pay: '1050.00' },
      fix: {
        endAt: march(9, '17:00'),
        basis: 'scheduled',
        effect: { workedMinutes: -480, pay: '-1050.00' },
      },
    },
    {
      kind: 'refused_punch',
      refusal: 'not_on_shift',
      fix: {
        shift: null,
        startAt: march(11, '09:00'),
        endAt: march(11, '18:00'),
        effect: { pay: '150.00' },
      },
    },
    { kind: 'request', fix: { basis: 'asked', effect: { pay: '600.00' } } },
    { kind: 'missing_rate', employee: 'Can', overtimeMinutes: 45 },
  ]);
  expect(await manager.call('getReviewCounts')).toEqual({
    shifts: 1,
    refusedPunches: 1,
    requests: 1,
    total: 3,
  });
});

it('takes a refused punch off the list once it is dismissed or its hours are added', async () => {
  const { manager, employee, endWithoutStart, items } = await open();
  await endWithoutStart(march(12, '17:00'));
  await endWithoutStart(march(13, '17:03'));
  await manager.call('addShift', {
    body: {
      memberId: employee.memberId,
      startAt: march(13, '09:00'),
      endAt: march(13, '17:00'),
      reason,
    },
  });
  const [left, ...others] = await items();
  expect([left.at, others]).toEqual([march(12, '17:00'), []]);

  await manager.call('dismissRefusedPunch', { params: { id: left.id } });
  await manager.call('dismissRefusedPunch', { params: { id: left.id } });
  expect(await items()).toEqual([]);
});

it('makes one decision of a start and an end that both came too late', async () => {
  const { employee, currentQr, items } = await open();
  const qrPayload = await currentQr();
  await employee.refusal('startShift', {
    body: { method: 'qr', qrPayload, at: march(13, '08:55') },
  });
  await employee.refusal('endShift', { body: { qrPayload, at: march(13, '17:30') } });
  expect(await items()).toMatchObject([
    {
      refusal: 'too_old',
      fix: { startAt: march(13, '08:55'), endAt: march(13, '17:30'), basis: 'punched' },
    },
  ]);
});

it('shows a flagged shift within the request about it, until that is declined', async () => {
  const { manager, employee, start, items } = await open();
  const { id: shiftId } = await start(march(9, '09:00'));
  const { id } = await employee.call('createRequest', {
    body: { kind: 'correction', shiftId, endAt: march(9, '18:00'), reason },
  });
  expect(await items()).toMatchObject([
    { id, fix: { shift: { flags: ['timed_out'] }, effect: { pay: '-900.00' } } },
  ]);
  await manager.call('declineRequest', { params: { id }, body: { note: 'You left at five' } });
  expect(await items()).toMatchObject([{ id: shiftId }]);
});

it('only counts the people without a rate once there are over a hundred with shifts', async () => {
  const { manager } = await open();
  const names = Array.from({ length: 102 }, (_, number) => `Packer ${number}`);
  await manager.call('importMembers', { body: Buffer.from(['Name', ...names].join('\n')) });
  const { items } = await manager.call('listMembers');
  const times = { startAt: march(16, '09:00'), endAt: march(16, '18:00'), reason };
  const working = items.filter(({ displayName }) => names.includes(displayName)).slice(1);
  await Promise.all(
    working.map(({ id }) => manager.call('addShift', { body: { memberId: id, ...times } })),
  );
  expect(await manager.call('getReview')).toMatchObject({ items: [], unlistedWithoutRate: 101 });
});

it('still lists requests that later changes have overtaken', async () => {
  const { manager, employee, flagged, items } = await open();
  const { id: shiftId } = await flagged(9, '17:00');
  const ask = (body) => employee.call('createRequest', { body: { ...body, reason } });
  const friday = { startAt: march(13, '09:00'), endAt: march(13, '17:00') };
  await ask({ kind: 'correction', shiftId, endAt: march(9, '18:00') });
  const { id } = await ask({ kind: 'missing_shift', ...friday, endAt: march(13, '12:00') });
  await manager.call('correctShift', { params: { id: shiftId }, body: { ...friday, reason } });

  expect(await items()).toMatchObject([{ fix: null }, { id }]);
  expect(await manager.refusal('approveRequest', { params: { id }, body: {} })).toBe('overlap');
});

it('offers no fix on a locked day', async () => {
  const { manager, endWithoutStart, items } = await open();
  await endWithoutStart(march(12, '17:00'));
  await manager.call('setLock', { body: { through: '2026-03-15' } });
  expect(await items()).toMatchObject([{ kind: 'refused_punch', locked: true, fix: null }]);
});

it('accepts together only closed shifts that earn no overtime, and each only once', async () => {
  const { manager, employee, hire, start, flagged, items } = await open();
  const harmless = [await flagged(12, '17:00'), await flagged(12, '16:00', await hire('Can'))];
  const left = [
    await flagged(13, '17:01'),
    await start(march(17, '08:00'), employee, { mocked: true }),
  ];
  const body = { shiftIds: [...harmless, ...left].map(({ id }) => id), reason };

  const replies = await Promise.all([1, 2].map(() => manager.call('acceptShifts', { body })));
  expect(replies[0].accepted + replies[1].accepted).toBe(2);
  expect((await items()).map(({ id }) => id)).toEqual(left.map(({ id }) => id));
  const { history } = await manager.call('getShift', { params: { id: harmless[0].id } });
  expect(history.slice(2)).toMatchObject([{ action: 'reviewed', reason }]);
});

it("counts the overtime that Monday's shift causes on Friday under a weekly rule", async () => {
  const { manager, start, end, flagged, items } = await open();
  await manager.call('setPayRules', {
    body: { from: '2026-03-01', rules: [{ kind: 'weekly', afterMinutes: 600, mult: '1.5' }] },
  });
  await flagged(9, '17:00');
  await start(march(13, '09:00'));
  await end(march(13, '13:00'));
  expect(await items()).toMatchObject([{ earns: { overtimeMinutes: 120, pay: '300.00' } }]);
});
