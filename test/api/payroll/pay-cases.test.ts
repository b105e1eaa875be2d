import { expect, it } from 'vitest';
import payCases from '../../support/pay-cases.json';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();

it.each(payCases)('pays $id exactly', async (payCase) => {
  const { timeZone, rates, schedules, memberSchedules = [], holidays = [], payRules } = payCase;
  server.clock.set('2026-12-15T12:00:00Z');
  const { manager, employee } = await openWorkplace(server, { timeZone });
  const params = { id: employee.memberId };
  for (const body of rates) await manager.call('setRate', { params, body });
  for (const body of schedules) await manager.call('setSchedule', { body });
  for (const body of memberSchedules) await manager.call('setMemberSchedule', { params, body });
  for (const body of holidays) await manager.call('addHoliday', { body });
  if (payRules) await manager.call('setPayRules', { body: { from: '2026-01-01', ...payRules } });
  for (const [startAt, endAt] of payCase.shifts)
    await manager.call('addShift', {
      body: { memberId: params.id, startAt, endAt, reason: 'Worked' },
    });

  for (const { from, to, ...totals } of payCase.expect) {
    const query = { from, to };
    expect(await employee.call('getTimesheet', { query })).toMatchObject(totals);
    expect(await manager.call('getReport', { query })).toMatchObject({ ...totals, rows: [totals] });
  }
});
