import { addDays, inForceOn, type Dated, type DateRange, type LocalDate } from '../calendar';
import type { YearlyAccrual } from './accrual';

/** In place of the type's days, for grants from a date on. Null goes back to the type's. */
export interface OwnYearlyDays extends Dated {
  days: number | null;
}

export interface Grantee {
  hiredOn: LocalDate | null;
  ownDays: readonly OwnYearlyDays[];
}

/** What a leave year brings on its first day. */
export interface Grant {
  date: LocalDate;
  /** The day on which the next begins. */
  until: LocalDate;
  days: number;
  /** What all twelve months would bring. */
  yearlyDays: number;
}

/** Those from the day of hiring through a date, oldest first. */
export function grantsOf(
  { on, steps }: YearlyAccrual,
  { hiredOn, ownDays }: Grantee,
  through: LocalDate,
): Grant[] {
  if (!hiredOn) return [];
  const dayOfYear = on === 'anniversary' ? hiredOn.slice(5) : on;
  const grants: Grant[] = [];
  for (let date = hiredOn; date <= through;) {
    const thisYears = dateIn(yearOf(date), dayOfYear);
    const until = thisYears > date ? thisYears : dateIn(yearOf(date) + 1, dayOfYear);
    const years = completedYears(hiredOn, date);
    const step = steps.findLast(({ afterYears }) => afterYears <= years);
    const yearlyDays = step ? (inForceOn(ownDays, date)?.days ?? step.days) : 0;
    const days = date === thisYears ? yearlyDays : shareOf(yearlyDays, date, until);
    grants.push({ date, until, days, yearlyDays });
    date = until;
  }
  return grants;
}

/**
 * The days of a leaver's last grant that are for months which they will not serve.
 *
 * @param counted From the first grant that their balance holds through their last day.
 */
export function daysUnserved(accrual: YearlyAccrual, person: Grantee, counted: DateRange): number {
  const { to: leftOn } = counted;
  const grant = grantsOf(accrual, person, leftOn).at(-1);
  // Where the first year brings nothing, each anniversary rewards the year before it.
  const isInArrears = accrual.on === 'anniversary' && accrual.steps[0]?.afterYears !== 0;
  if (!grant || grant.date < counted.from || isInArrears) return 0;
  return Math.max(0, grant.days - shareOf(grant.yearlyDays, grant.date, addDays(leftOn, 1)));
}

export function partTimeDays(yearlyDays: number, daysAWeek: number, fullWeek: number): number {
  return Math.min(yearlyDays, upToAHalf(yearlyDays, daysAWeek, fullWeek));
}

const yearOf = (date: LocalDate): number => Number(date.slice(0, 4));

/** In a year with no 29 February, that is 1 March. */
function dateIn(year: number, dayOfYear: string): LocalDate {
  return dayOfYear === '02-29' ? addDays(`${year}-02-28`, 1) : `${year}-${dayOfYear}`;
}

function completedYears(hiredOn: LocalDate, date: LocalDate): number {
  const isBeforeAnniversary = date < dateIn(yearOf(date), hiredOn.slice(5));
  return yearOf(date) - yearOf(hiredOn) - Number(isBeforeAnniversary);
}

/** A part of a month counts as a whole one. */
function shareOf(yearlyDays: number, from: LocalDate, until: LocalDate): number {
  const monthNumber = (date: LocalDate): number => yearOf(date) * 12 + Number(date.slice(5, 7));
  const months = monthNumber(until) - monthNumber(from) + Number(until.slice(8) > from.slice(8));
  return upToAHalf(yearlyDays, Math.min(months, 12), 12);
}

function upToAHalf(days: number, numerator: number, denominator: number): number {
  return Math.ceil((Math.round(days * 100) * numerator) / (50 * denominator)) / 2;
}
