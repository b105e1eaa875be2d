import { HOUR, MINUTE, type Instant, type Span, type WallClock } from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import type { LivePerson } from '../live-rows';

export interface TimeAxis extends Span {
  /** Whole hours of the company's clock, few enough to be labelled. */
  ticks: Instant[];
}

/** No open shift began earlier than this before now. */
const REACH = MAX_OPEN_SHIFT;

/** From the hour before anyone's day begins to the one after the last ends, with now inside. */
export function timeAxisOf(
  people: readonly LivePerson[],
  wallClock: WallClock,
  now: Instant,
  mostTicks: number,
): TimeAxis {
  let [first, last] = [now - HOUR, now + HOUR];
  for (const { timeline } of people) {
    for (const { startAt, endAt } of timeline ? [...timeline.blocks, ...timeline.shifts] : []) {
      first = Math.min(first, Date.parse(startAt));
      if (endAt) last = Math.max(last, Date.parse(endAt));
    }
  }
  const offset = wallClock.offsetMinutesAt(now) * MINUTE;
  const startAt = Math.floor((Math.max(first, now - REACH) + offset) / HOUR) * HOUR - offset;
  const hours = Math.ceil((last - startAt) / HOUR);
  const step = Math.ceil(hours / mostTicks);
  const ticks = Array.from(
    { length: Math.ceil(hours / step) },
    (_, index) => startAt + index * step * HOUR,
  );
  return { startAt, endAt: startAt + ticks.length * step * HOUR, ticks };
}
