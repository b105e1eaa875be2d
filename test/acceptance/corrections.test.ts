import { expect, it } from 'vitest';
import { openWorkplace } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const reason = 'From the paper sheet';

it('takes times across both clock changes, keeps the untouched one, and voids with a reason', async () => {
  const { manager, employee } = await openWorkplace(stage.server, { timeZone: 'Europe/Berlin' });
  const startAt = '2025-10-25T20:00:40.123Z';
  const { id } = await manager.call('addShift', {
    body: { memberId: employee.memberId, startAt, endAt: '2025-10-25T21:00:00Z', reason },
  });
  const app = await stage.as(manager);
  await app.open(`/shifts/${id}`);
  await app.tap('Correct the times');
  await app.type('Date', '29 Mar 2025');
  await app.type('End', '2:30');
  await app.tap('Forgot to scan');
  await app.tap('Save correction');
  await app.see(/^The clocks went forward past that time/);

  await app.type('Date', '25 Oct 2025');
  await app.see(/^That time came twice/);
  await app.tap('The second 02:30');
  await app.see('Lasts 5 h 30 min', 'Ends on Sunday 26 October');
  await app.tap('Save correction');
  await app.see('End: 23:00 → 26 Oct, 02:30', '“Forgot to scan”');
  await app.expectAccessible();

  await app.tap('Void shift');
  await app.type('Reason', 'Wrong person');
  await app.tap('Void shift');
  await app.see('This shift counts for nothing.', '“Wrong person”');
  expect(await manager.call('getShift', { params: { id } })).toMatchObject({
    state: 'voided',
    startAt,
    endAt: '2025-10-26T01:30:00.000Z',
  });

  await app.open(`/timesheet/${employee.memberId}?month=2025-10`);
  await app.tap('Sat 25');
  await app.page.getByRole('button', { name: '22:00–Sun 02:30 · Voided', exact: true }).click();
  await app.see('“Wrong person”');
});

it('shows an employee what became of each request', async () => {
  const { manager, employee } = await openWorkplace(stage.server);
  const onDay = (day) => ({
    startAt: `2026-03-${day}T06:00:00Z`,
    endAt: `2026-03-${day}T14:00:00Z`,
    reason,
  });
  const { id } = await manager.call('addShift', {
    body: { memberId: employee.memberId, ...onDay(16) },
  });
  for (const day of [12, 13])
    await employee.call('createRequest', { body: { kind: 'missing_shift', ...onDay(day) } });

  const desk = await stage.as(manager);
  await desk.open('/review');
  await desk.tap('Decline');
  await desk.type('Reason', 'We were closed');
  await desk.tap('Decline request');
  await desk.see('Declined');
  await desk.tap('Other times');
  await desk.type('End', '16:00');
  await desk.type('Reason', 'You left at four');
  await desk.tap('Approve');
  await desk.see('Set a rate');

  const phone = await stage.as(employee);
  await phone.open(`/shifts/${id}`);
  await phone.tap('Ask for a correction');
  await phone.type('End', '1830');
  await phone.type('Reason', 'Stayed for the lorry');
  await phone.tap('Send request');
  await phone.tap('Withdraw');
  await phone.see('Withdraw this request?');
  await phone.tap('Withdraw');
  await phone.see('End at 18:30', 'Withdrawn');
  await phone.open('/requests');
  await phone.see('“We were closed”', '“You left at four”');
  await phone.tap('See the shift');
  await phone.see('09:00–16:00', '7 h');
});

it("corrects from the latest times, and keeps what is typed and a colleague's change alike", async () => {
  const { manager, employee } = await openWorkplace(stage.server);
  const at = (time) => `2026-03-16T${time}:00.000Z`;
  const params = await manager.call('addShift', {
    body: { memberId: employee.memberId, startAt: at('06:00'), endAt: at('14:00'), reason },
  });
  const moveEnd = (time) =>
    manager.call('correctShift', { params, body: { endAt: at(time), reason } });
  const app = await stage.as(manager);
  await app.open(`/shifts/${params.id}`);
  await app.see('09:00–17:00');
  await app.settle();
  await moveEnd('15:00');
  await app.tap('Correct the times');
  await app.see('Lasts 9 h');

  await app.type('Start', '8:30');
  await moveEnd('16:00');
  await app.refetch(`/shifts/${params.id}`);
  await app.tap('Forgot to scan');
  await app.tap('Save correction');
  await app.see(/Was: 09:00–18:00\s+Now: 09:00–19:00/);
  await app.tap('Save correction');
  await app.see('08:30–19:00');
});
