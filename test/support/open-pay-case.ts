import grossCases from './gross-cases.json';
import { openWorkplace } from './workplace';

export const grossCase = (name) => grossCases.find(({ id }) => id === name);

/** A workplace with a worked case entered through the API. */
export async function openPayCase(server, payCase) {
  const { timeZone, hiredOn, rates, schedules, shifts, payRules } = payCase;
  const { memberSchedules = [], holidays = [], adjustments = [] } = payCase;
  // Long after every date of the case, as when a program enters a company's past.
  server.clock.set('2026-12-15T12:00:00Z');
  const workplace = await openWorkplace(server, { timeZone });
  const { manager, employee } = workplace;
  const { memberId } = employee;
  const params = { id: memberId };

  const jobIds = {};
  for (const { job } of rates.filter((rate) => rate.job))
    jobIds[job] = (await manager.call('createJob', { body: { name: job } })).id;
  if (hiredOn) await manager.call('updateMember', { params, body: { hiredOn } });
  for (const { job, ...rate } of rates)
    await manager.call('setRate', { params, body: { ...rate, jobId: jobIds[job] } });
  for (const body of schedules) await manager.call('setSchedule', { body });
  for (const body of memberSchedules) await manager.call('setMemberSchedule', { params, body });
  for (const body of holidays) await manager.call('addHoliday', { body });
  if (payRules) await manager.call('setPayRules', { body: { from: '2026-01-01', ...payRules } });
  for (const adjustment of adjustments)
    await manager.call('addAdjustment', { body: { ...adjustment, memberId, reason: 'Agreed' } });
  for (const [startAt, endAt, job] of shifts)
    await manager.call('addShift', {
      body: { memberId, startAt, endAt, jobId: jobIds[job], reason: 'Worked' },
    });
  const { leaveTypes = [], balances = [], leave = [] } = payCase;
  const typeIds = {};
  for (const body of leaveTypes)
    typeIds[body.name] = (await manager.call('createLeaveType', { body })).id;
  for (const { type, ...body } of balances)
    await manager.call('setLeaveBalance', {
      params: { ...params, typeId: typeIds[type] },
      body: { ...body, reason: 'Opening' },
    });
  for (const { type, ...body } of leave)
    await manager.call('createLeave', { body: { ...body, memberId, typeId: typeIds[type] } });
  return { ...workplace, memberId, params, jobIds, typeIds };
}
