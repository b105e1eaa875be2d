import { expect, it } from 'vitest';
import { march, openNineToFive } from '../../support/mishaps';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const reason = 'Checked';

async function open() {
  const workplace = await openNineToFive(server);
  const { manager, employee, start, end } = workplace;
  async function flagged(day, endTime, person = employee) {
    await start(march(day, '09:00'), person, { mocked: true });
    return end(march(day, endTime), person);
  }
  async function items() {
    const review = await manager.call('getReview');
    expect((await manager.call('getReviewCounts')).total).toBe(review.items.length);
    return review.items;
  }
  /** Sent days late, and so refused. */
  async function refused(route, at) {
    const body = { method: 'qr', qrPayload: await workplace.currentQr(), at };
    expect(await employee.refusal(route, { body })).toBe('too_old');
  }
  return { ...workplace, flagged, items, refused };
}

it('lists every kind of item, oldest first, with its likely fix and its cost', async () => {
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
    missingRates: 1,
    leave: 0,
    noShows: 0,
    cover: 0,
    total: 4,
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
  const { refused, items } = await open();
  await refused('startShift', march(13, '08:55'));
  await refused('endShift', march(13, '17:30'));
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

it('keeps a forgotten scan up for review when a request about its start is approved', async () => {
  const { manager, employee, start, refused, items } = await open();
  const { id: shiftId } = await start(march(9, '09:20'));
  await refused('endShift', march(9, '18:30'));
  const { id } = await employee.call('createRequest', {
    body: { kind: 'correction', shiftId, startAt: march(9, '09:00'), reason },
  });
  expect(await items()).toMatchObject([{ id }, { id: shiftId }]);

  await manager.call('approveRequest', { params: { id }, body: {} });
  expect(await items()).toMatchObject([
    { id: shiftId, fix: { startAt: march(9, '09:00'), endAt: march(9, '18:30') } },
  ]);
  expect(await manager.refusal('setLock', { body: { through: '2026-03-15' } })).toBe(
    'needs_review',
  );
});

it('offers a refused start only once the doubtful end of its shift is decided', async () => {
  const { manager, start, refused, items } = await open();
  const { id } = await start(march(9, '09:20'));
  await refused('startShift', march(9, '08:55'));
  expect(await items()).toMatchObject([{ id }]);

  await manager.call('correctShift', {
    params: { id },
    body: { endAt: march(9, '17:00'), reason },
  });
  expect(await items()).toMatchObject([
    { kind: 'refused_punch', fix: { startAt: march(9, '08:55'), endAt: march(9, '17:00') } },
  ]);
});

it('tells of the running shifts that hold up a lock of yesterday', async () => {
  const { manager, hire, start } = await open();
  await start(march(16, '22:00'));
  await start(march(17, '08:00'), await hire('Can'));
  expect(await manager.call('getReview')).toMatchObject({ items: [], openSinceYesterday: 1 });
});

it('lets a manager decide all that someone left behind on deleting their account', async () => {
  const { manager, hire, start, items } = await open();
  const leaver = await hire('Can');
  await start(march(9, '09:00'), leaver);
  await leaver.call('createRequest', {
    body: { kind: 'missing_shift', startAt: march(14, '10:00'), endAt: march(14, '13:00'), reason },
  });
  await leaver.call('deleteAccount');

  const [shift, request, rate] = (await items()).map(({ id }) => ({ id }));
  await manager.call('correctShift', { params: shift, body: { endAt: march(9, '17:00'), reason } });
  await manager.call('approveRequest', { params: request, body: {} });
  await manager.call('setRate', { params: rate, body: { hourlyRate: '80' } });
  await manager.call('setLock', { body: { through: '2026-03-16' } });
  expect((await manager.call('getReport', { query: { month: '2026-03' } })).pay).toBe('480.00');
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
  await manager.call('setLock', { body: { through: '2026-03-15' } });
  await endWithoutStart(march(12, '17:00'));
  expect(await items()).toMatchObject([{ kind: 'refused_punch', locked: true, fix: null }]);
});

it('offers no fix for a morning punch that would change the locked night before', async () => {
  const { manager, start, exit, refused, items } = await open();
  await start(march(12, '22:00'));
  await exit(march(13, '01:00'));
  await manager.call('setLock', { body: { through: '2026-03-12' } });
  await refused('endShift', march(13, '06:00'));
  expect(await items()).toMatchObject([{ kind: 'refused_punch', locked: true, fix: null }]);

  await manager.call('setLock', { body: { through: '2026-03-11' } });
  expect(await items()).toMatchObject([{ locked: false, fix: { endAt: march(13, '06:00') } }]);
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
