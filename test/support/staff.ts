import { randomUUID } from 'node:crypto';
import type { ApiCaller } from '../../dev/api-caller';

export const newAddress = () => `${randomUUID()}@example.com`;

/** A shift that a manager adds, between two times of a day in Istanbul. */
export function addShiftOn(manager: ApiCaller, memberId, date, start = '09:00', end = '13:00') {
  const [startAt, endAt] = [start, end].map((time) => `${date}T${time}:00+03:00`);
  return manager.call('addShift', {
    body: { memberId, startAt, endAt, reason: 'From the paper sheet' },
  });
}

/** A month's report as [name, worked minutes, pay] for each row. */
export async function reportRows(manager: ApiCaller, month = '2026-03') {
  const { rows } = await manager.call('getReport', { query: { month } });
  return rows.map(({ employee, workedMinutes, pay }) => [employee, workedMinutes, pay]);
}
