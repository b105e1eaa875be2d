import { MAX_REVIEW_ITEMS, type ReviewItem } from '@attendance/contract';
import { addDays, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, notExists } from 'drizzle-orm';
import { members, rates, type CompanyRow, type Queryable } from '../../db';
import { firstUnlockedDate } from '../period-lock';
import { briefFiguresOf } from '../timesheets';

/** People whose overtime on unlocked days has no price, by name. */
export async function findMissingRates(
  db: Queryable,
  company: CompanyRow,
  now: Instant,
): Promise<{ items: ReviewItem[]; hasMore: boolean }> {
  // A first rate covers all earlier days, so only someone with none at all can lack one.
  const ownRates = db
    .select({ memberId: rates.memberId })
    .from(rates)
    .where(and(eq(rates.companyId, company.id), eq(rates.memberId, members.id)));
  const unrated = await db
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.companyId, company.id), notExists(ownRates)));

  const items: ReviewItem[] = [];
  const from = await firstUnlockedDate(db, company);
  // A night kept whole may belong to the day after its start.
  const to = addDays(wallClockOf(company.timeZone).dateAt(now), 1);
  if (unrated.length === 0 || from > to) return { items, hasMore: false };

  const memberIds = unrated.map(({ id }) => id);
  for await (const { member, totals } of briefFiguresOf(db, company, { from, to }, { memberIds })) {
    if (totals.pay !== null) continue;
    if (items.length === MAX_REVIEW_ITEMS) return { items, hasMore: true };
    items.push({
      kind: 'missing_rate',
      id: member.id,
      memberId: member.id,
      employee: member.displayName,
      overtimeMinutes: totals.overtimeMinutes,
    });
  }
  return { items, hasMore: false };
}
