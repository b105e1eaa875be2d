import { expect, it } from 'vitest';
import { loadSchedules } from '../../server/src/features/schedules';
import { serverForFile } from '../support/server-for-file';
import { weekOfHours } from '../support/working-hours';
import { openWorkplace } from '../support/workplace';

const server = await serverForFile();

it('uses the row in force on each day', async () => {
  const { manager, employee, company } = await openWorkplace(server);
  const params = { id: employee.memberId };
  const from = (date, start) => ({ from: date, days: weekOfHours({ start, end: '17:00' }) });
  await manager.call('setSchedule', { body: from('2026-03-20', '09:00') });
  await manager.call('setSchedule', { body: from('2026-03-17', '08:00') });
  await manager.call('setMemberSchedule', { params, body: { from: '2026-03-19', days: null } });
  await manager.call('setMemberSchedule', { params, body: from('2026-03-18', '13:00') });
  const { blocksOf } = await loadSchedules(server.db, company.id, {
    from: '2026-03-16',
    to: '2026-03-20',
  });
  expect([16, 17, 18, 19, 20].map((day) => blocksOf(params.id)(`2026-03-${day}`)[0].start)).toEqual(
    ['09:00', '08:00', '13:00', '08:00', '09:00'],
  );
});
