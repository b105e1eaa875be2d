import { inForceOn, type Dated, type LocalDate } from '@attendance/domain/calendar';

/** A rate, a week of hours or a set of pay rules, which holds from its date until the next. */
export interface Term extends Dated {
  coversEarlier?: boolean;
}

export function currentTerm<Row extends Term>(
  terms: readonly Row[],
  today: LocalDate,
): Row | undefined {
  return inForceOn(terms, today) ?? terms.find((term) => term.coversEarlier);
}
