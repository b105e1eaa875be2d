import { expect, it } from 'vitest';
import { march, openNineToFive } from '../support/mishaps';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const reason = 'From the paper sheet';
const on = (day, start, end) => ({ startAt: march(day, start), endAt: march(day, end), reason });

it('keeps a retyped start in its night, questions slips, and restores a voided shift', async () => {
  const { manager, start, end } = await openNineToFive(stage.server);
  await start(march(12, '22:00'), undefined, { mocked: true });
  const { id } = await end(march(13, '06:00'));
  const app = await stage.as(manager);
  await app.open(`/shifts/${id}`);
  await app.tap('Correct the times');
  await app.type('Start', '7:00');
  await app.tap('Forgot to scan');
  await app.tap('Save correction');
  await app.see('Simulated location', 'Lasts 23 h', /^That is unusually long/);
  await app.type('Start', '00:30');
  await app.see('Lasts 5 h 30 min');
  await app.type('Date', '13 Mar 2025');
  await app.see('That is a year ago or more. Check the year.');
  await app.type('Date', '13 Mar 2026');
  await app.tap('Save correction');
  await app.see('00:30–06:00');

  for (const [action, outcome] of [
    ['Void shift', 'This shift counts for nothing.'],
    ['Restore shift', 'Restored'],
  ]) {
    await app.tap(action);
    await app.type('Reason', 'Wrong person');
    await app.tap(action);
    await app.see(outcome);
  }
  expect(await manager.call('getShift', { params: { id } })).toMatchObject({
    state: 'closed',
    startAt: march(13, '00:30'),
    endAt: march(13, '06:00'),
  });
});

it('shows what a request, a file and a lock would do before each is agreed to', async () => {
  const { manager, employee, hire } = await openNineToFive(stage.server);
  const add = (times, { memberId } = employee) =>
    manager.call('addShift', { body: { memberId, ...times } });
  const ask = (kind, body) => employee.call('createRequest', { body: { kind, ...body } });
  await add(on(9, '09:00', '18:00'), await hire('Can Demir'));
  const { id: shiftId } = await add(on(9, '09:00', '17:00'));
  await ask('correction', { shiftId, ...on(10, '09:00', '17:00') });
  await ask('missing_shift', on(12, '09:00', '17:00'));
  await add(on(12, '15:00', '17:00'));

  const app = await stage.as(manager);
  await app.tap('Reports');
  await app.tap('Share CSV');
  await app.see('2 requests have no answer yet', /1 person has hours but no rate\s+Can Demir/);
  await app.tap('Cancel');
  await app.tap('More');
  await app.tap(/^Lock through/);
  await app.see('1 person has hours but no rate', '9 h');
  await app.expectAccessible();
  await app.tap('2 requests have no answer yet');
  await app.see('Moves the shift from Monday 9 March to Tuesday 10 March');
  await app.see('It overlaps another shift: 15:00–17:00');
  await app.tap('Approve');
  await app.see('Approved');
  await app.dontSee('Approve');
  await app.tap('Other times');
  await app.type('End', '15:00');
  await app.type('Reason', 'The rest is in already');
  await app.tap('Approve');
  await app.see('1 to decide');

  const phone = await stage.as(employee);
  await phone.open('/requests');
  await phone.see('09:00–15:00', 'Approved with other times. Asked for: 09:00–17:00');
});

it('shows a gross below zero before a lock, and leads to its statement', async () => {
  const { manager, employee } = await openNineToFive(stage.server);
  const deduction = { date: '2026-02-27', amount: '-40.10', reason: 'Advance' };
  await manager.call('addAdjustment', { body: { memberId: employee.memberId, ...deduction } });

  const app = await stage.as(manager);
  await app.open('/reports?month=2026-02');
  await app.tap('More');
  await app.tap('Lock February');
  await app.see('1 statement has a gross below zero');
  await app.expectAccessible();
  await app.tap('Ayşe');
  await app.see('Advance');
});

it('takes a lunch that was punched offline out of its shift with one tap', async () => {
  const { manager, employee, start, end, currentQr, totalsOf } = await openNineToFive(stage.server);
  await start(march(13, '09:00'));
  await end(march(13, '19:00'));
  const scan = { method: 'qr', qrPayload: await currentQr() };
  await employee.refusal('takeBreak', { body: { at: march(13, '12:00') } });
  await employee.refusal('startShift', { body: { ...scan, at: march(13, '13:00') } });
  const app = await stage.as(manager);
  await app.open('/review');
  await app.see('Now 09:00–19:00', /^1 h less/);
  await app.tap('Take out the break 12:00–13:00');
  await app.see('Corrected');
  expect((await totalsOf()).workedMinutes).toBe(540);
});
