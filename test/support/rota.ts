import { and, eq } from 'drizzle-orm';
import type { ApiCaller } from '../../dev/api-caller';
import { alerts } from '../../server/src/db';
import type { TestServer } from './test-server';

/** Seven days of one person as a line of start times, such as "09:00 09:00+18:00 off …". */
export async function startsInWeek(
  manager: ApiCaller,
  { memberId }: { memberId: string },
  from: string,
) {
  const { members, distinctDays } = await manager.call('getRota', { query: { from } });
  const { days } = members.find(({ id }) => id === memberId)!;
  return days
    .map((day) => distinctDays[day]!.blocks.map(({ start }) => start).join('+') || 'off')
    .join(' ');
}

/** The dates in each alert that told this person of a change to their schedule. */
export async function scheduleAlertsOf(server: TestServer, { memberId }: { memberId: string }) {
  const rows = await server.db
    .select()
    .from(alerts)
    .where(and(eq(alerts.memberId, memberId), eq(alerts.kind, 'schedule_changed')))
    .orderBy(alerts.id);
  return rows.map(({ details }) => details);
}
