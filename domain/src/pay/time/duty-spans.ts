import { minutesIn, type Span } from '../../calendar';
import type { BlocksOn } from '../../schedules';
import type { CalendarDay } from '../calendar-day';
import type { PayCalendar } from '../pay-calendar';
import type { PayShift } from '../person-records';
import { hasLength } from './count-shifts';
import { dutiesOf } from './duties';
import { workedIn } from './minimum-breaks';
import { Timetable } from './timetable';
import { workedTimeOf } from './worked-time';

/** From the first punch of a duty to its last. */
export interface DutySpan extends Span {
  day: CalendarDay;
  /** As pay counts them. */
  minutes: number;
}

/** Earliest first, for the days that have work. */
export function dutySpansOf(
  calendar: PayCalendar,
  blocksOn: BlocksOn,
  shifts: readonly PayShift[],
): DutySpan[] {
  const { duties, counted } = workedTimeOf(new Timetable(calendar, blocksOn), shifts);
  return (duties ?? dutiesOf(calendar, counted)).flatMap((duty, index) => {
    const worked = duty?.filter(hasLength) ?? [];
    const [first, last] = [worked[0], worked.at(-1)];
    if (!first || !last) return [];
    return {
      day: calendar.day(index),
      startAt: first.punchedIn,
      endAt: last.punchedOut,
      minutes: minutesIn(worked.flatMap((shift) => workedIn(shift))),
    };
  });
}
