import { DAY, type Instant } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { and, eq, gte, or } from 'drizzle-orm';
import { selectPlain, shifts, type Queryable, type ShiftRow } from '../../db';
import { groupByMember } from '../../group-by-member';

const { memberId, id, zoneId, startAt, endAt, startMethod, endMethod } = shifts;
const columns = { memberId, id, zoneId, startAt, endAt, startMethod, endMethod };

export type RecentShift = Pick<ShiftRow, keyof typeof columns>;

/** Each member's shifts of today and of the last 24 hours, oldest first. No older row is read. */
export function readRecentShifts(
  db: Queryable,
  companyId: string,
  midnight: Instant,
  now: Instant,
): Promise<Map<string, RecentShift[]>> {
  return selectPlain(db, columns, (select) =>
    select
      .from(shifts, { forceIndex: 'by_start' })
      .where(
        and(
          eq(shifts.companyId, companyId),
          gte(startAt, Math.min(now - DAY, midnight - MAX_OPEN_SHIFT)),
          or(gte(startAt, now - DAY), gte(endAt, midnight)),
          eq(shifts.voided, false),
        ),
      )
      .orderBy(startAt),
  ).then(groupByMember);
}
