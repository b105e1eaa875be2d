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

/** "09:00-17:00", with any further fields of a block. */
export function hours(times: string, rest = {}) {
  const [start, end] = times.split('-') as [string, string];
  return { start, end, ...rest };
}

/** Drafts, publishes and prices days of March 2026, which are given by their number. */
export function rotaOf(manager: ApiCaller) {
  const march = (day: number) => `2026-03-${String(day).padStart(2, '0')}`;
  const week = (first: number) => ({ from: march(first), to: march(first + 6) });
  const dayOf = ({ memberId }, day: number, blocks, rest = {}) => ({
    memberId,
    date: march(day),
    blocks,
    ...rest,
  });
  return {
    week,
    dayOf,
    draft: (...days) => manager.call('saveRotaDraft', { body: { days } }),
    publish: (first: number, rest = {}) =>
      manager.call('publishRota', { body: { ...week(first), ...rest } }),
    forecast: (first: number, rest = {}) =>
      manager.call('getRotaForecast', { query: { ...week(first), ...rest } }),
    /** The blocks of each drafted day of one person's week, by the day's number. */
    async draftsOf({ memberId }, first: number) {
      const { members, distinctDays } = await manager.call('getRota', {
        query: { from: march(first) },
      });
      const { drafts = [] } = members.find(({ id }) => id === memberId)!;
      return Object.fromEntries(
        drafts.flatMap((place, index) =>
          place === null ? [] : [[first + index, distinctDays[place]!.blocks]],
        ),
      );
    },
  };
}
