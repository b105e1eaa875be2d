import { MINUTE } from '../../calendar';
import type { PayCalendar } from '../pay-calendar';
import type { CountedShift } from './count-shifts';

/** Where the gap to the next closed shift is short enough, the earlier shift runs on through it. */
export function runThroughPaidBreaks(calendar: PayCalendar, shifts: readonly CountedShift[]): void {
  // Backwards, since grace can put a shift with no length after the start of one that follows it.
  shifts.reduceRight((nextStartAt, counted) => {
    if (counted.shift.endAt === null) return nextStartAt;
    const gap = nextStartAt - counted.endAt;
    const { paidBreakMinutes } = calendar.dayAt(counted.punchedIn).policy;
    if (gap > 0 && gap <= paidBreakMinutes * MINUTE) counted.endAt = nextStartAt;
    return Math.min(nextStartAt, counted.startAt);
  }, Infinity);
}
