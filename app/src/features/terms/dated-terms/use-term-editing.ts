import { addDays, THE_START, type LocalDate, type TermDates } from '@attendance/domain/calendar';
import { useMembership, useToday } from '#runtime';
import { holdsFromStart, termAfter, type Term } from './term';

interface TermEditingOptions<Row> {
  /** Latest first. */
  terms: readonly Row[];
  /** The entry that was opened. Without one, the form adds an entry. */
  correcting: Row | undefined;
  /** Whether a first entry holds from the start. */
  firstCoversAll?: boolean;
  /** The first day that may change, if that is not the day after the lock. */
  openFrom?: LocalDate;
  /** Whether an entry from the start may change though days are locked. */
  startIsOpen?: boolean;
}

export interface TermEditing<Row> extends Pick<TermEditingOptions<Row>, 'terms' | 'correcting'> {
  isFirst: boolean;
  /** The date that the form opens with. */
  opensOn: LocalDate;
  /** Whether all of the opened entry may change, so that it can be moved or removed. */
  isWhollyOpen: boolean;
  /** Whether the form's date can be chosen. */
  takesDate: boolean;
  /** The first of an entry's days that may change, if any may. */
  firstOpenDayOf: (term: Row) => LocalDate | undefined;
  /** What to send for the date in the form. */
  datesOf: (from: LocalDate) => TermDates;
}

/** How the one form for anything dated adds, corrects, moves and removes an entry. */
export function useTermEditing<Row extends Term>(
  options: TermEditingOptions<Row>,
): TermEditing<Row> {
  const today = useToday();
  const { lockedThrough } = useMembership().company;
  const { terms, correcting, firstCoversAll = false, startIsOpen } = options;
  const { openFrom = lockedThrough ? addDays(lockedThrough, 1) : THE_START } = options;
  const isFirst = firstCoversAll && terms.length === 0;

  function firstOpenDayOf({ from }: Row): LocalDate | undefined {
    if (from >= openFrom || (startIsOpen && from === THE_START)) return from;
    const next = termAfter(terms, from);
    return next && next.from <= openFrom ? undefined : openFrom;
  }

  const opensOn = correcting ? (firstOpenDayOf(correcting) ?? correcting.from) : today;

  function datesOf(from: LocalDate): TermDates {
    if (isFirst) return { from: undefined };
    if (correcting) return from === opensOn ? { from } : { from, replaces: correcting.from };
    // A first entry that was saved with a date would take over again on that date.
    const first = terms.find(holdsFromStart);
    return first && from <= first.from ? { from, replaces: first.from } : { from };
  }

  const isWhollyOpen = opensOn === correcting?.from && firstOpenDayOf(correcting) !== undefined;
  const takesDate = correcting ? isWhollyOpen && !holdsFromStart(correcting) : !isFirst;
  return { terms, correcting, isFirst, opensOn, isWhollyOpen, takesDate, firstOpenDayOf, datesOf };
}
