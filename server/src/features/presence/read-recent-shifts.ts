import type { Instant } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { and, eq, gte, isNull, or } from 'drizzle-orm';
import { shifts, type Queryable, type ShiftRow } from '../../db';
import { groupByMember } from '../../group-by-member';

const { memberId, id, zoneId, startAt, endAt, startMethod, endMethod } = shifts;
const columns = { memberId, id, zoneId, startAt, endAt, startMethod, endMethod };

export type RecentShift = Pick<ShiftRow, keyof typeof columns>;

/** Each member's shifts that are open or ended since then, oldest first. Older history is never read. */
export function readRecentShifts(
  db: Queryable,
  companyId: string,
  since: Instant,
): Promise<Map<string, RecentShift[]>> {
  return db
    .select(columns)
    .from(shifts, { forceIndex: 'by_start' })
    .where(
      and(
        eq(shifts.companyId, companyId),
        gte(startAt, since - MAX_OPEN_SHIFT),
        or(isNull(endAt), gte(endAt, since)),
        eq(shifts.voided, false),
      ),
    )
    .orderBy(startAt)
    .then(groupByMember);
}
