import { randomUUID } from 'node:crypto';
import { MAX_REQUESTS, PAGE_SIZE } from '@attendance/contract';
import { expect, it } from 'vitest';
import { march, openNineToFive } from '../../support/mishaps';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const reason = 'My phone was dead';

const missing = (day, fields = {}) => ({
  body: {
    kind: 'missing_shift',
    startAt: march(day, '09:00'),
    endAt: march(day, '19:00'),
    reason,
    ...fields,
  },
});
const correction = ({ id }, times) => ({
  body: { kind: 'correction', shiftId: id, reason, ...times },
});
const about = ({ id }, body = {}) => ({ params: { id }, body });
const forRefusedEnd = ({ id, at }) => ({
  body: { kind: 'refused_punch', punchId: id, punch: 'end', at },
});
const latestAlert = async (person) => (await person.call('listAlerts')).items[0].kind;

it('pays a missing shift only once it is approved, and tells each side', async () => {
  const { manager, employee, totalsOf } = await openNineToFive(server);
  const request = await employee.call('createRequest', missing(16));
  expect(await totalsOf()).toMatchObject({ workedMinutes: 0 });
  expect(await latestAlert(manager)).toBe('request_made');

  const { shiftId } = await manager.call('approveRequest', about(request));
  expect(await totalsOf()).toMatchObject({ pay: '300.00' });
  expect(await latestAlert(employee)).toBe('request_approved');
  expect(await employee.call('getShift', { params: { id: shiftId } })).toMatchObject({
    history: [{ action: 'added', actorName: 'Meral Yılmaz', reason, requestId: request.id }],
    requests: [{ status: 'approved', decidedBy: 'Meral Yılmaz' }],
  });
});

it("changes only the time that was asked for, or the manager's own", async () => {
  const { manager, employee, start, end } = await openNineToFive(server);
  await start(march(16, '09:00:40'));
  const shift = await end(march(16, '17:00'));
  const { startAt, endAt } = shift;
  expect(await employee.refusal('createRequest', correction(shift, { startAt, endAt }))).toBe(
    'nothing_to_ask',
  );

  const request = await employee.call(
    'createRequest',
    correction(shift, { startAt, endAt: march(16, '19:00') }),
  );
  await manager.call('correctShift', about(shift, { startAt: march(16, '08:30'), reason }));
  await manager.call(
    'approveRequest',
    about(request, { endAt: march(16, '18:00'), note: 'We shut at six' }),
  );
  expect(await employee.call('getShift', { params: { id: shift.id } })).toMatchObject({
    startAt: march(16, '08:30'),
    endAt: march(16, '18:00'),
    requests: [{ endAt: march(16, '19:00'), note: 'We shut at six' }],
  });
});

it('declines with a note, and lets only the asker withdraw', async () => {
  const { manager, employee, hire } = await openNineToFive(server);
  const colleague = await hire('Can');
  const declined = await employee.call('createRequest', missing(14));
  const withdrawn = await employee.call('createRequest', missing(15));
  const params = { id: withdrawn.id };
  await manager.call('declineRequest', about(declined, { note: 'We were closed' }));
  expect(await colleague.refusal('withdrawRequest', { params })).toBe('forbidden');
  await employee.call('withdrawRequest', { params });

  expect((await employee.call('listRequests')).items).toMatchObject([
    { status: 'withdrawn', decidedBy: null },
    { status: 'declined', note: 'We were closed' },
  ]);
  expect((await colleague.call('listRequests')).items).toEqual([]);
  expect(await latestAlert(employee)).toBe('request_declined');
  expect(await manager.refusal('approveRequest', about(withdrawn))).toBe('request_closed');
});

it('refuses at once what no manager could grant', async () => {
  const { manager, employee, hire, start, end } = await openNineToFive(server);
  await start(march(16, '09:00'));
  const shift = await end(march(16, '17:00'));
  await manager.call('setLock', { body: { through: '2026-03-13' } });

  expect(await employee.refusal('createRequest', missing(16))).toBe('overlap');
  expect(await employee.refusal('createRequest', missing(13))).toBe('period_locked');
  expect((await employee.problem('createRequest', missing(17))).errors).toMatchObject([
    { reason: 'in_future' },
  ]);
  const mistyped = missing(16, { startAt: '2016-03-16T06:00:00Z', endAt: '2016-03-16T14:00:00Z' });
  expect((await employee.problem('createRequest', mistyped)).errors[0].reason).toBe('over_a_year');
  const ofAnother = correction(shift, { endAt: march(16, '18:00') });
  expect(await (await hire('Can')).refusal('createRequest', ofAnother)).toBe('forbidden');
});

it('answers a repeat with the first request, even after it was decided', async () => {
  const { manager, employee } = await openNineToFive(server);
  const input = missing(16, { id: randomUUID() });
  const replies = await Promise.all(
    [input, input, input].map((same) => employee.call('createRequest', same)),
  );
  replies.push(await employee.call('createRequest', missing(16)));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  await manager.call('approveRequest', about(replies[0]));
  expect(await employee.call('createRequest', input)).toMatchObject({ status: 'approved' });
});

it('works out the times of a refused punch, whose place in the review it takes', async () => {
  const { manager, employee, endWithoutStart, totalsOf } = await openNineToFive(server);
  const request = await employee.call(
    'createRequest',
    forRefusedEnd(await endWithoutStart(march(16, '18:00'))),
  );
  expect(request).toMatchObject({ startAt: march(16, '09:00'), endAt: march(16, '18:00') });
  expect(await manager.call('getReviewCounts')).toMatchObject({ refusedPunches: 0, requests: 1 });
  await manager.call('approveRequest', about(request));
  expect(await totalsOf()).toMatchObject({ workedMinutes: 540, pay: '150.00' });
});

it('asks the manager for the times where no schedule tells them', async () => {
  const { manager, employee, endWithoutStart, totalsOf } = await openNineToFive(server);
  const request = await employee.call(
    'createRequest',
    forRefusedEnd(await endWithoutStart(march(15, '14:00'))),
  );
  expect(await manager.refusal('approveRequest', about(request))).toBe('times_needed');
  await manager.call(
    'approveRequest',
    about(request, { startAt: march(15, '10:00'), endAt: march(15, '14:00') }),
  );
  expect(await totalsOf()).toMatchObject({ pay: '800.00' });
});

it('pays the gap after an automatic check-out only once it is approved', async () => {
  const { manager, employee, start, exit, end, totalsOf } = await openNineToFive(server);
  const [first, again] = [randomUUID(), randomUUID()];
  const gapBefore = (punchId) => ({ body: { kind: 'gap', punchId } });
  await start(march(16, '09:00'), employee, { id: first });
  await exit(march(16, '11:00'));
  await start(march(16, '11:20:30'), employee, { id: again });
  await end(march(16, '18:00'));

  expect(await employee.refusal('createRequest', gapBefore(first))).toBe('no_gap');
  expect(await employee.refusal('createRequest', gapBefore(randomUUID()))).toBe('no_gap');
  const request = await employee.call('createRequest', gapBefore(again));
  expect(await totalsOf()).toMatchObject({ workedMinutes: 520, pay: '100.00' });
  await manager.call('approveRequest', about(request));
  expect(await totalsOf()).toMatchObject({ workedMinutes: 540, pay: '150.00' });
});

it('closes a request that a manager has granted by hand', async () => {
  const { manager, employee } = await openNineToFive(server);
  await employee.call('createRequest', missing(13));
  await employee.call('createRequest', missing(16));
  await manager.call('addShift', missing(16, { memberId: employee.memberId }));
  expect((await employee.call('listRequests')).items).toMatchObject([
    { status: 'approved' },
    { status: 'open' },
  ]);
});

it('makes the lock wait for a request about its days, and no other', async () => {
  const { manager, employee } = await openNineToFive(server);
  await employee.call('createRequest', missing(16));
  await manager.call('setLock', { body: { through: '2026-03-15' } });
  expect(await manager.problem('setLock', { body: { through: '2026-03-16' } })).toMatchObject({
    code: 'needs_review',
    errors: [{ reason: 'open_requests' }],
  });
});

it('never lets both a lock and a request about its days succeed', async () => {
  const { manager, employee } = await openNineToFive(server);
  for (const day of [9, 10, 11, 12, 13]) {
    const [lock, request] = await Promise.all([
      manager.send('setLock', { body: { through: march(day, '12:00').slice(0, 10) } }),
      employee.send('createRequest', missing(day)),
    ]);
    expect([lock.status, request.status].sort((a, b) => a - b)).toEqual([200, 422]);
    if (request.ok) await manager.call('approveRequest', about(await request.json()));
  }
});

it('gives a request one ending when approvals, a refusal and a withdrawal race', async () => {
  const { manager, employee, totalsOf } = await openNineToFive(server);
  let approved = 0;
  for (const day of [9, 10, 11, 12, 13]) {
    const request = await employee.call('createRequest', missing(day));
    const replies = await Promise.all([
      manager.send('approveRequest', about(request)),
      manager.send('approveRequest', about(request)),
      ...(day > 10 ? [manager.send('declineRequest', about(request, { note: 'No' }))] : []),
      ...(day > 11 ? [employee.send('withdrawRequest', { params: { id: request.id } })] : []),
    ]);
    const endings = await Promise.all(replies.filter(({ ok }) => ok).map((reply) => reply.json()));
    expect(new Set(endings.map(({ status }) => status)).size).toBe(1);
    if (endings[0].status === 'approved') approved++;
  }
  expect(await totalsOf()).toMatchObject({ workedMinutes: approved * 600 });
});

it('limits how many requests one person makes, and lists them by the page', async () => {
  const { employee } = await openNineToFive(server);
  for (let count = 0; count < MAX_REQUESTS; count++)
    await employee.call('createRequest', missing(16, { reason: `Try ${count}` }));
  expect(await employee.refusal('createRequest', missing(16))).toBe('too_many_requests');

  const { nextCursor: cursor } = await employee.call('listRequests');
  const older = await employee.call('listRequests', { query: { cursor } });
  expect(older.items[0].reason).toBe(`Try ${MAX_REQUESTS - PAGE_SIZE - 1}`);
});
