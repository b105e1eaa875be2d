import type { CoverEffect } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { daysAfterMoves, type ShiftMove } from '@attendance/domain/schedules';
import type { CompanyRow, Queryable } from '#db';
import type { Crew } from '../../scheduling/cover';
import { priceDays } from '../forecast';

interface Basis {
  now: Instant;
  withDrafts: boolean;
}

/** What the moves add to the week of each person whom they touch, by name. */
export async function priceMoves(
  db: Queryable,
  company: CompanyRow,
  { crew, moves }: { crew: Crew; moves: readonly ShiftMove[] },
  basis: Basis,
): Promise<CoverEffect[]> {
  const [effects = []] = await priceAlternatives(db, company, crew, [moves], basis);
  return effects;
}

/** The same for each of several lists of moves, of which only one would be made. */
export async function priceAlternatives(
  db: Queryable,
  company: CompanyRow,
  crew: Crew,
  alternatives: readonly (readonly ShiftMove[])[],
  basis: Basis,
): Promise<CoverEffect[][]> {
  const schedules = basis.withDrafts ? crew.drafted : crew.published;
  const days = alternatives.map((moves) => daysAfterMoves(schedules, moves));
  return (await priceDays(db, company, days, basis)).map((prices) =>
    [...prices].map(([memberId, price]) => ({
      ...price,
      memberId,
      displayName: crew.people.get(memberId)?.displayName ?? '',
      warnings: price.warnings.map((warning) => ({ ...warning, memberId })),
    })),
  );
}
