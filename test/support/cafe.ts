import { PRESETS } from '@attendance/domain/pay';
import type { TestServer } from './test-server';
import { weekOfHours } from './working-hours';
import { openWorkplace } from './workplace';

export const wednesday = (time: string) => new Date(`2026-03-18T${time}+03:00`).toISOString();

/** A workplace under California's rules, from 09:00 to 17:00, whose employee has two jobs. */
export async function openCafe(server: TestServer, settings = {}) {
  server.clock.set('2026-03-15T12:00+03:00');
  const workplace = await openWorkplace(server);
  const { manager, employee } = workplace;
  await manager.call('setSchedule', { body: { days: weekOfHours() } });
  await manager.call('setPayRules', { body: { ...PRESETS.california, ...settings } });

  const params = { id: employee.memberId };
  await manager.call('setRate', { params, body: { hourlyRate: '18' } });
  async function addJob(name: string, hourlyRate: string) {
    const { id: jobId } = await manager.call('createJob', { body: { name } });
    await manager.call('setRate', { params, body: { jobId, hourlyRate } });
    return jobId;
  }
  return {
    ...workplace,
    barista: await addJob('Barista', '18'),
    kitchen: await addJob('Kitchen', '24'),
  };
}
