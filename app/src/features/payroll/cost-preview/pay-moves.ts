import type { CostComparison } from '@attendance/contract';

/** What a change does to one person. Either part is missing where it does not move. */
export interface PayMove {
  memberId: string;
  employee: string;
  gross?: CostComparison['gross']['rows'][number];
  overtime?: CostComparison['rows'][number];
}

/** The largest move of gross first. */
export function payMovesOf({ rows, gross }: CostComparison): PayMove[] {
  const moves = new Map<string, PayMove>();
  for (const row of gross.rows) moves.set(row.memberId, { ...row, gross: row });
  for (const row of rows)
    moves.set(row.memberId, { ...row, ...moves.get(row.memberId), overtime: row });
  return [...moves.values()];
}
