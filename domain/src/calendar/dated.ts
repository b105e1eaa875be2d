import { EARLIEST_DATE, type LocalDate } from './dates';

/** The date of a term that has always held. */
export const THE_START: LocalDate = EARLIEST_DATE;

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

/** The same for a history whose first row, which is its oldest, also covers all earlier days. */
export function termOn<Row extends Dated>(rows: readonly Row[], date: LocalDate): Row | undefined {
  return inForceOn(rows, date) ?? rows[0];
}

export function oldestFirst<Row extends Dated>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => Number(a.from > b.from) - Number(a.from < b.from));
}

/** Where an entry goes in a history, as a manager gives it. */
export interface TermDates {
  from?: LocalDate;
  /** The date of an entry that this one takes the place of. */
  replaces?: LocalDate;
}

/** A first entry holds from the start, so that it can never cut a backdated change short. */
export function defaultStart(rows: readonly Dated[], today: LocalDate): LocalDate {
  return rows.length === 0 ? THE_START : today;
}

/** The first day that an entry of this date can change, given the one that it replaces. */
export function firstDayChanged({ from, replaces = from }: Dated & TermDates): LocalDate {
  return replaces < from ? replaces : from;
}

/** The history, oldest first, with a row in place of any of its date and of the one it replaces. */
export function withTerm<Row extends Dated>(
  rows: readonly Row[],
  row: Row,
  replaces: LocalDate = row.from,
): Row[] {
  return oldestFirst([...withoutTerm(withoutTerm(rows, replaces), row.from), row]);
}

/** The same for a history that `termOn` reads: the days before a change keep what they had. */
export function withTermKeepingStart<Row extends Dated>(
  rows: readonly Row[],
  row: Row,
  replaces?: LocalDate,
): Row[] {
  const [first] = rows;
  const changed = withTerm(rows, row, replaces);
  const displacesFirst = first && (row.from < first.from || replaces === first.from);
  return displacesFirst && row.from !== THE_START
    ? withTerm(changed, { ...first, from: THE_START })
    : changed;
}

export function withoutTerm<Row extends Dated>(rows: readonly Row[], from: LocalDate): Row[] {
  return rows.filter((row) => row.from !== from);
}
