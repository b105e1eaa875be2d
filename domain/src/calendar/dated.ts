import type { LocalDate } from './dates';

/** A rate, a schedule or a list of rules, which holds from a date until the next one begins. */
export interface Dated {
  from: LocalDate;
}

/** The row with the latest `from` that is not after the date. Rows may come in any order. */
export function inForceOn<Row extends Dated>(
  rows: readonly Row[],
  date: LocalDate,
): Row | undefined {
  let latest: Row | undefined;
  for (const row of rows) {
    if (row.from <= date && (!latest || row.from > latest.from)) latest = row;
  }
  return latest;
}
