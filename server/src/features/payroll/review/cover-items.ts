import type { ReviewItem } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/domain/calendar';
import type { CompanyRow, Queryable } from '#db';
import type { CoverToDecide } from '../../scheduling/cover';
import { priceMoves } from '../finding-cover';

/** Swaps and claims, each with what it would do to the published week of the people in it. */
export async function priceCoverItems(
  db: Queryable,
  company: CompanyRow,
  waiting: readonly CoverToDecide[],
  now: Instant,
): Promise<ReviewItem[]> {
  const items: ReviewItem[] = [];
  for (const { request, standing } of waiting) {
    const { id, memberId, employee, date } = request;
    items.push({
      kind: 'cover',
      id,
      memberId,
      employee,
      at: toIso(standing.crew.wallClock.startOf(date)),
      request,
      effects: await priceMoves(db, company, standing, { now, withDrafts: false }),
    });
  }
  return items;
}
