import { inForceOn, THE_START, type Dated, type LocalDate } from '@attendance/domain/calendar';

/** A rate, hours, a pattern's days or a set of pay rules, which holds from its date until the next. */
export interface Term extends Dated {
  coversEarlier?: boolean;
}

export function holdsFromStart({ from, coversEarlier = false }: Term): boolean {
  return coversEarlier || from === THE_START;
}

export function currentTerm<Row extends Term>(
  terms: readonly Row[],
  today: LocalDate,
): Row | undefined {
  return inForceOn(terms, today) ?? terms.find(holdsFromStart);
}

/** @param terms Latest first, as they are listed. */
export function termAfter<Row extends Term>(
  terms: readonly Row[],
  date: LocalDate,
): Row | undefined {
  return terms.filter(({ from }) => from > date).at(-1);
}
