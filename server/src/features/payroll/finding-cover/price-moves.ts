import type { CoverEffect } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { daysAfterMoves, type ShiftMove } from '@attendance/domain/schedules';
import type { CompanyRow, Queryable } from '#db';
import type { Crew } from '../../scheduling/cover';
import { priceDays } from '../forecast';

/** What the moves add to the week of each person whom they touch, by name. */
export async function priceMoves(
  db: Queryable,
  company: CompanyRow,
  { crew, moves }: { crew: Crew; moves: readonly ShiftMove[] },
  basis: { now: Instant; withDrafts: boolean },
): Promise<CoverEffect[]> {
  const days = daysAfterMoves(basis.withDrafts ? crew.drafted : crew.published, moves);
  return [...(await priceDays(db, company, days, basis))].map(([memberId, price]) => ({
    ...price,
    memberId,
    displayName: crew.people.get(memberId)?.displayName ?? '',
    warnings: price.warnings.map((warning) => ({ ...warning, memberId })),
  }));
}
