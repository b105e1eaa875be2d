import type { ReviewItem } from '@attendance/contract';
import { addDays, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, desc, eq, notExists, sql } from 'drizzle-orm';
import { matching, members, rates, shifts, type CompanyRow, type Queryable } from '#db';
import type { Reach } from '../../../callers';
import { isInReach } from '../../company/memberships';
import { briefFiguresOf } from '../figures';
import { firstUnlockedDate } from '../lock';

/** More than this want a staff list, and finding their overtime would cost a whole report. */
const MOST_TO_LIST = 100;

export interface MissingRates {
  items: ReviewItem[];
  unlisted: number;
}

/** People whose overtime on unlocked days has no price, by name. */
export async function findMissingRates(
  db: Queryable,
  company: CompanyRow,
  reach: Reach,
  now: Instant,
): Promise<MissingRates> {
  const wallClock = wallClockOf(company.timeZone);
  // A night kept whole may belong to the day after its start.
  const range = {
    from: await firstUnlockedDate(db, company),
    to: addDays(wallClock.dateAt(now), 1),
  };
  if (range.from > range.to) return { items: [], unlisted: 0 };

  // A first rate covers all earlier days, so only someone with none at all can lack one.
  const anyRate = db
    .select({ memberId: rates.memberId })
    .from(rates)
    .where(matching(rates, { companyId: company.id, memberId: members.id }));
  // Only each one's latest shift is read. Asked for any in the range, MySQL begins at their oldest.
  const lastAtWork = db
    .select({ at: sql`coalesce(${shifts.endAt}, ${now})` })
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(matching(shifts, { companyId: company.id, memberId: members.id, voided: false }))
    .orderBy(desc(shifts.companyId), desc(shifts.memberId), desc(shifts.startAt))
    .limit(1);
  const withNoRate = await db
    .select({
      id: members.id,
      payrollChanges: members.payrollChanges,
      lastAtWork: sql`${lastAtWork}`.mapWith(Number),
    })
    .from(members)
    .where(
      and(eq(members.companyId, company.id), isInReach(members.id, reach), notExists(anyRate)),
    );
  const unlockedAt = wallClock.startOf(range.from);
  const unrated = withNoRate.filter((member) => {
    const latest = member.payrollChanges?.at(-1);
    const isOffPayroll = latest && !latest.onPayroll && latest.from <= range.from;
    return !isOffPayroll && member.lastAtWork > unlockedAt;
  });
  if (unrated.length === 0 || unrated.length > MOST_TO_LIST)
    return { items: [], unlisted: unrated.length };

  const items: ReviewItem[] = [];
  const memberIds = unrated.map(({ id }) => id);
  for await (const { member, totals } of briefFiguresOf(db, company, range, { memberIds })) {
    if (totals.pay !== null) continue;
    items.push({
      kind: 'missing_rate',
      id: member.id,
      memberId: member.id,
      employee: member.displayName,
      overtimeMinutes: totals.overtimeMinutes,
    });
  }
  return { items, unlisted: 0 };
}
