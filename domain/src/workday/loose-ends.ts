import { HOUR, MINUTE, type Instant, type Span } from '../calendar';
import { ARRIVAL_WINDOW, blockOfShift, isOverlong, wasNeverEnded } from '../shifts';
import { mayHaveWorkedOn } from './doubt';
import { LONGEST_BREAK, type KnownShift } from './workday';

/**
 * `forgotten` was never ended, and `no_return` by a break that no start followed. The rest were ended
 * by an automatic check-out, since which the person may still be at work, has started again that
 * day, or has gone home.
 */
export const LOOSE_END_KINDS = [
  'forgotten',
  'no_return',
  'exit_today',
  'exit_and_return',
  'exit_earlier',
] as const;

/** A shift whose true end only its owner knows. */
export interface LooseEnd extends Span {
  kind: (typeof LOOSE_END_KINDS)[number];
  /** The end of its block. */
  dueAt: Instant | null;
  /** The start of the next shift. */
  backAt: Instant | null;
}

type ShiftTimes = Omit<KnownShift, 'zoneId'>;

/** A check-out or break this near the end of the block, or after this long with none, was going home. */
const ORDINARY_EXIT = { beforeDue: 30 * MINUTE, afterStart: 7 * HOUR };

/** Oldest first, as `shifts` are. */
export function looseEndsOf(
  shifts: readonly ShiftTimes[],
  blocks: readonly Span[],
  now: Instant,
): LooseEnd[] {
  return shifts.flatMap((shift, index): LooseEnd[] => {
    const { startAt, endAt } = shift;
    const backAt = shifts[index + 1]?.startAt ?? null;
    if (endAt === null || !mayBeLooseEnd(shift, backAt ?? now)) return [];
    const dueAt = blockOfShift({ startAt, endAt }, blocks)?.endAt ?? null;
    const times = { startAt, endAt, dueAt, backAt };
    if (shift.endMethod === 'break')
      return looksLikeGoingHome(times) ? [] : [{ ...times, kind: 'no_return' }];
    const kind = wasNeverEnded(shift) ? 'forgotten' : kindOfExit(times, blocks, now);
    return kind ? [{ ...times, kind }] : [];
  });
}

/** @param offUntil The next start, or else now. */
export function mayBeLooseEnd(shift: ShiftTimes, offUntil: Instant): boolean {
  const { endAt, endMethod, isSettled } = shift;
  if (isSettled || endAt === null) return false;
  if (endMethod === 'break') return offUntil - endAt >= LONGEST_BREAK;
  return wasNeverEnded(shift) || endMethod === 'auto_exit';
}

function kindOfExit(
  { startAt, endAt, dueAt, backAt }: Omit<LooseEnd, 'kind'>,
  blocks: readonly Span[],
  now: Instant,
): LooseEnd['kind'] | null {
  if (backAt === null && mayHaveWorkedOn({ startAt, endMethod: 'auto_exit' }, now))
    return 'exit_today';
  if (backAt !== null) {
    if (backAt - endAt < MINUTE) return null;
    const isForNextBlock = blocks.some(
      (block) =>
        dueAt !== null && block.startAt >= dueAt && block.startAt < backAt + ARRIVAL_WINDOW,
    );
    const isSameDay =
      backAt - endAt < LONGEST_BREAK || !isOverlong({ startAt, endAt: backAt }, blocks);
    if (isSameDay && !isForNextBlock) return 'exit_and_return';
  }
  return looksLikeGoingHome({ startAt, endAt, dueAt }) ? null : 'exit_earlier';
}

function looksLikeGoingHome({ startAt, endAt, dueAt }: Span & Pick<LooseEnd, 'dueAt'>): boolean {
  const ordinaryFrom =
    dueAt === null ? startAt + ORDINARY_EXIT.afterStart : dueAt - ORDINARY_EXIT.beforeDue;
  return endAt >= ordinaryFrom;
}

/** A time that names the shift, even if its start is known only roughly or its end has since moved. */
export function momentIn({ startAt, endAt }: Span): Instant {
  return startAt + Math.min(5 * MINUTE, Math.floor((endAt - startAt) / 2));
}
