import { daysBetween, MINUTE, overlapOf, type Span } from '../../calendar';
import type { CalendarDay } from '../calendar-day';
import type { PayCalendar } from '../pay-calendar';
import type { LockedDays, TimeAdjustment } from '../pay-day';
import type { PayJob } from '../pay-line';
import type { PayShift } from '../person-records';
import { appended } from './appended';
import type { CountedShift } from './count-shifts';
import { workedIn } from './minimum-breaks';

export interface WorkedSpan extends Span {
  job: PayJob | null;
}

export interface DayWork<Shift = PayShift> {
  shifts: Shift[];
  /** Earliest first. */
  worked: WorkedSpan[];
  adjustments: TimeAdjustment[];
}

/** Each day's work, at the day's index in the calendar. */
export function shareAmongDays<Shift extends PayShift>(
  calendar: PayCalendar,
  shifts: readonly CountedShift<Shift>[],
  locked?: LockedDays,
): (DayWork<Shift> | undefined)[] {
  const work = calendar.slots<DayWork<Shift>>();
  const lastLockedStart = (locked && calendar.dayOn(locked.through)?.startAt) ?? -Infinity;

  for (const counted of shifts) {
    if (counted.punchedOut < lastLockedStart) continue;
    const job = calendar.jobOf(counted.shift.jobId);
    const keeper = dayThatKeepsWhole(counted);
    const home = keeper && locked ? besideLock(calendar, locked, counted.shift, keeper) : keeper;
    let { startAt } = counted;
    do {
      const day = home ?? calendar.dayAt(startAt);
      const endAt = home ? counted.endAt : Math.min(counted.endAt, day.endAt);
      const part = workOfPart(counted, { startAt, endAt, job });
      const earlier = work[day.index];
      earlier?.shifts.push(counted.shift);
      earlier?.worked.push(...part.worked);
      earlier?.adjustments.push(...part.adjustments);
      work[day.index] ??= part;
      startAt = endAt;
    } while (startAt < counted.endAt);
  }
  return work;
}

function workOfPart<Shift extends PayShift>(
  counted: CountedShift<Shift>,
  part: WorkedSpan,
): DayWork<Shift> {
  const { startAdjustment, endAdjustment, ownEndAt, scheduledBreaks, minimumBreaks } = counted;
  const isFirst = part.startAt === counted.startAt;
  let adjustments: TimeAdjustment[] = startAdjustment && isFirst ? [startAdjustment] : [];
  let worked = [part];
  if (scheduledBreaks.length + minimumBreaks.length > 0) {
    worked = onJob(workedIn(counted, part), part.job);
    const minimum = minutesDuring(part, minimumBreaks);
    const scheduled = (part.endAt - part.startAt) / MINUTE - minutesDuring(part, worked) - minimum;
    if (scheduled > 0) adjustments = appended(adjustments, { kind: 'break', minutes: -scheduled });
    if (minimum > 0) adjustments.push({ kind: 'break', minutes: -minimum, cause: 'minimum' });
  }
  if (endAdjustment && ownEndAt <= part.endAt && (isFirst || ownEndAt > part.startAt))
    adjustments.push(endAdjustment);
  const paid = (part.endAt - Math.max(ownEndAt, part.startAt)) / MINUTE;
  if (paid > 0) adjustments.push({ kind: 'break', minutes: paid, cause: 'paid' });
  return { shifts: [counted.shift], worked, adjustments };
}

function onJob(spans: readonly Span[], job: PayJob | null): WorkedSpan[] {
  return spans.map(({ startAt, endAt }) => ({ startAt, endAt, job }));
}

function minutesDuring(part: Span, spans: readonly Span[]): number {
  let length = 0;
  for (const span of spans) length += overlapOf(part, span);
  return length / MINUTE;
}

/** Null for a shift that is split at midnight. */
function dayThatKeepsWhole({ startDay, blockDay }: CountedShift): CalendarDay | null {
  // On the night that the setting changes the earlier day decides, so the change stays out of it.
  const earlier = blockDay && blockDay.index < startDay.index ? blockDay : startDay;
  if (earlier.policy.overnight === 'whole') return blockDay ?? startDay;
  return startDay.policy.overnight === 'whole' ? startDay : null;
}

/** A schedule changed after a lock must not carry a shift across it, to be paid twice or never. */
function besideLock(
  calendar: PayCalendar,
  { through, days }: LockedDays,
  { id }: PayShift,
  keeper: CalendarDay,
): CalendarDay {
  const isPaid = days.some(({ shifts }) => shifts.some((shift) => shift.id === id));
  if (isPaid === keeper.date <= through) return keeper;
  const lastLocked = keeper.index + daysBetween(keeper.date, through);
  return calendar.day(isPaid ? lastLocked : lastLocked + 1);
}
