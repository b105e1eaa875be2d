import {
  floorToMinute,
  isDuring,
  MINUTE,
  overlapOf,
  type Instant,
  type OpenSpan,
} from '../calendar';
import type { PlacedBlock } from '../schedules';

/** Only the block's first shift can be late, so coming back from lunch never is. Shifts are oldest first. */
export function minutesLate(
  block: PlacedBlock,
  shifts: readonly OpenSpan[],
  graceMinutes: number,
): number {
  for (const shift of shifts)
    if (isDuring(block, shift))
      return minutesMissed(block, block.startAt, floorToMinute(shift.startAt), graceMinutes);
  return 0;
}

export function minutesEarly(
  block: PlacedBlock,
  shifts: readonly OpenSpan[],
  graceMinutes: number,
): number {
  let leftAt: Instant | null = null;
  for (const shift of shifts) if (isDuring(block, shift)) leftAt = shift.endAt;
  return leftAt ? minutesMissed(block, floorToMinute(leftAt), block.endAt, graceMinutes) : 0;
}

function minutesMissed(
  { unpaidBreak }: PlacedBlock,
  from: Instant,
  to: Instant,
  graceMinutes: number,
): number {
  if (to <= from) return 0;
  const unpaid = unpaidBreak ? overlapOf(unpaidBreak, { startAt: from, endAt: to }) : 0;
  const minutes = (to - from - unpaid) / MINUTE;
  return minutes > graceMinutes ? minutes : 0;
}

/** Less its break. */
export function minutesOf(block: PlacedBlock): number {
  return minutesMissed(block, block.startAt, block.endAt, 0);
}

/** When someone must be there, if they take their part of a day's leave at the block's start. */
export function latestStartOf(
  { startAt, unpaidBreak }: PlacedBlock,
  excusedMinutes: number,
): Instant {
  const at = startAt + excusedMinutes * MINUTE;
  const passesBreak = excusedMinutes > 0 && unpaidBreak && unpaidBreak.startAt <= at;
  return passesBreak ? at + unpaidBreak.endAt - unpaidBreak.startAt : at;
}
