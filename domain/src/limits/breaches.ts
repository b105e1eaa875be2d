import { addDays, datedIn, MINUTE, type DateRange } from '../calendar';
import { dutySpansOf, type PayCalendar, type PayShift } from '../pay';
import type { BlocksOn, BreachKind, DayWarning } from '../schedules';
import type { WorkLimits } from './work-limits';

export interface Breach extends Required<DayWarning> {
  kind: BreachKind;
}

/** The days whose work can put one of the range's past a limit, and the rest of its last week. */
export function rangeBearingOnLimits({ from, to }: DateRange, limits: WorkLimits): DateRange {
  return { from: addDays(from, -Math.max(7, limits.maxDaysInRow ?? 0)), to: addDays(to, 6) };
}

/**
 * Where shifts, worked or planned, pass a limit. A night counts whole on the day that it began, and
 * the gap in a split day is no rest. A short rest is dated by the work that follows it, and a long
 * week by the day that passes the limit.
 *
 * @param calendar Of `rangeBearingOnLimits`.
 */
export function breachesIn(
  range: DateRange,
  limits: WorkLimits,
  calendar: PayCalendar,
  { shifts, blocksOn }: { shifts: readonly PayShift[]; blocksOn: BlocksOn },
): Breach[] {
  const { minRestMinutes, maxDayMinutes, maxWeekMinutes, maxDaysInRow } = limits;
  const duties = dutySpansOf(calendar, blocksOn, shifts);
  const breaches: Breach[] = [];
  let [inRow, week, weekMinutes] = [0, NaN, 0];
  let longWeek: Breach | undefined;

  for (const [place, { day, startAt, minutes }] of duties.entries()) {
    const previous = duties[place - 1];
    const add = (kind: BreachKind, value: number, limit: number): Breach | undefined =>
      breaches[breaches.push({ kind, date: day.date, value, limit }) - 1];

    const rest = previous ? (startAt - previous.endAt) / MINUTE : Infinity;
    if (minRestMinutes && rest < minRestMinutes) add('short_rest', rest, minRestMinutes);
    if (maxDayMinutes && minutes > maxDayMinutes) add('long_day', minutes, maxDayMinutes);

    if (week !== day.index - day.daysIntoWeek)
      [week, weekMinutes, longWeek] = [day.index - day.daysIntoWeek, 0, undefined];
    weekMinutes += minutes;
    if (longWeek) longWeek.value = weekMinutes;
    else if (maxWeekMinutes && weekMinutes > maxWeekMinutes)
      longWeek = add('long_week', weekMinutes, maxWeekMinutes);

    inRow = previous?.day.index === day.index - 1 ? inRow + 1 : 1;
    if (maxDaysInRow && inRow > maxDaysInRow) add('days_in_row', inRow, maxDaysInRow);
  }
  return datedIn(range, breaches);
}
