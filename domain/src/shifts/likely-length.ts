import { floorToMinute, HOUR, type Instant, type Span, type WallClock } from '../calendar';

/** No shorter shift can be overlong, whatever the schedule. */
export const LONGEST_OVERRUN = 4 * HOUR;
const LONGEST_LIKELY_SHIFT = 13 * HOUR;
const LONGEST_UNPLANNED_NIGHT = 10 * HOUR;
/** People come for a block up to this long before it. */
export const ARRIVAL_WINDOW = 2 * HOUR;
/** A shift that began this lately was not forgotten: another device has taken the same arrival. */
export const SAME_ARRIVAL = HOUR;

const lengthOf = ({ startAt, endAt }: Span): number =>
  floorToMinute(endAt) - floorToMinute(startAt);
const middleOf = ({ startAt, endAt }: Span): Instant => Math.floor((startAt + endAt) / 2);

/**
 * The first block that a shift touches, run on through any that follow closely and that it mostly
 * covers: a split day worked in one go is one block. `blocks` are earliest first.
 */
export function blockOfShift(shift: Span, blocks: readonly Span[]): Span | undefined {
  const [first, ...later] = blocks.filter(
    ({ startAt, endAt }) => startAt <= shift.endAt && shift.startAt < endAt,
  );
  if (!first) return undefined;
  let { endAt } = first;
  for (const block of later)
    if (block.startAt - endAt <= LONGEST_OVERRUN && middleOf(block) <= shift.endAt)
      ({ endAt } = block);
  return { startAt: first.startAt, endAt };
}

export function isOverlong(shift: Span, blocks: readonly Span[]): boolean {
  const block = blockOfShift(shift, blocks);
  if (block && floorToMinute(shift.endAt) - block.endAt > LONGEST_OVERRUN) return true;
  return lengthOf(shift) > Math.max(LONGEST_LIKELY_SHIFT, block ? lengthOf(block) : 0);
}

/** Whether someone whose shift has run so far may have gone home and come back since it began. */
export function mayBeLeftOpen(soFar: Span, blocks: readonly Span[], wallClock: WallClock): boolean {
  if (isOverlong(soFar, blocks)) return true;
  const { startAt, endAt: now } = soFar;
  const cameFor = blockOfShift({ startAt, endAt: startAt + ARRIVAL_WINDOW }, blocks);
  const isDueAgain = (block: Span): boolean =>
    block.startAt > (cameFor?.endAt ?? startAt + LONGEST_OVERRUN) &&
    block.startAt - now < Math.min(ARRIVAL_WINDOW, now - (cameFor?.endAt ?? startAt)) &&
    now < Math.min(middleOf(block), block.startAt + ARRIVAL_WINDOW);
  if (blocks.some(isDueAgain)) return true;
  const isOvernight = wallClock.dateAt(startAt) !== wallClock.dateAt(now);
  return !cameFor && isOvernight && lengthOf(soFar) > LONGEST_UNPLANNED_NIGHT;
}

/** Where a shift is closed when its owner arrives again: as scheduled, or else at that arrival. */
export function guessedEnd(soFar: Span, blocks: readonly Span[]): Instant {
  return Math.min(soFar.endAt, blockOfShift(soFar, blocks)?.endAt ?? Infinity);
}
