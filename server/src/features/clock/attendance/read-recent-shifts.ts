import { DAY, type Instant } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { and, eq, gte, or } from 'drizzle-orm';
import {
  isForEveryone,
  memberRead,
  ofMembers,
  shifts,
  type MemberSlots,
  type Queryable,
  type ShiftRow,
  type Slots,
} from '#db';
import { groupByMember } from '../../../lib/group-by';

const { memberId, id, zoneId, startAt, endAt, startMethod, endMethod, revision } = shifts;
const columns = {
  memberId,
  id,
  zoneId,
  startAt,
  endAt,
  startMethod,
  endMethod,
  revision,
  jobId: shifts.jobId,
  flags: shifts.flags,
  needsReview: shifts.needsReview,
};

export type RecentShift = Pick<ShiftRow, keyof typeof columns>;

const readRows = memberRead((db, which: MemberSlots & Slots<'earliest' | 'dayAgo' | 'midnight'>) =>
  db
    .select(columns)
    .from(shifts, { forceIndex: isForEveryone(which) ? 'by_start' : 'PRIMARY' })
    .where(
      and(
        ofMembers(which, shifts),
        eq(shifts.voided, false),
        gte(startAt, which.earliest),
        or(gte(startAt, which.dayAgo), gte(endAt, which.midnight)),
      ),
    )
    .orderBy(startAt),
);

/** Each member's shifts of today and of the last 24 hours, oldest first. No older row is read. */
export function readRecentShifts(
  db: Queryable,
  companyId: string,
  midnight: Instant,
  now: Instant,
  memberIds?: readonly string[],
): Promise<Map<string, RecentShift[]>> {
  const dayAgo = now - DAY;
  const earliest = Math.min(dayAgo, midnight - MAX_OPEN_SHIFT);
  return readRows(db, { companyId, memberIds, earliest, dayAgo, midnight }).then(groupByMember);
}
