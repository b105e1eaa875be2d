import type { Span } from '../../calendar';
import type { LockedDays } from '../pay-day';
import type { PayShift } from '../person-records';
import { countShifts, hasLength, type CountedShift } from './count-shifts';
import { dutiesOf, type Duty } from './duties';
import { deductMinimumBreaks } from './minimum-breaks';
import { runThroughPaidBreaks } from './paid-breaks';
import { deductScheduledBreaks } from './scheduled-breaks';
import { shareAmongDays, type DayWork } from './share-among-days';
import type { Timetable } from './timetable';

/** What is of a day is at that day's index in the calendar. */
export interface WorkedTime<Shift> {
  work: readonly (DayWork<Shift> | undefined)[];
  /** Only where a setting looks at them. */
  duties: readonly (Duty | undefined)[] | null;
  /** After grace, rounding and paid breaks, and before any unpaid break. */
  onTheClock: readonly Span[];
  counted: readonly CountedShift<Shift>[];
}

/** From punches to each day's worked minutes. The order of the steps is part of the rules. */
export function workedTimeOf<Shift extends PayShift>(
  timetable: Timetable,
  shifts: readonly Shift[],
  locked?: LockedDays,
): WorkedTime<Shift> {
  const { calendar } = timetable;
  const { shiftSpan } = calendar;
  const bearing = shifts.filter(
    ({ startAt, endAt }) => startAt < shiftSpan.endAt && (endAt ?? startAt) >= shiftSpan.startAt,
  );
  const counted = countShifts(timetable, bearing);
  runThroughPaidBreaks(calendar, counted);
  const onTheClock = counted.filter(hasLength);
  deductScheduledBreaks(timetable, onTheClock);
  const duties = calendar.hasDuties ? dutiesOf(calendar, counted) : null;
  duties?.forEach((duty, index) => {
    if (duty) deductMinimumBreaks(duty, calendar.day(index).policy.minimumBreaks);
  });
  return { work: shareAmongDays(calendar, counted, locked), duties, onTheClock, counted };
}
