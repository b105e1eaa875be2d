import { floorToMinute, type Instant } from '../calendar';
import { blockOfShift, hasUnlikelyEnd, type ShiftFlag } from '../shifts';
import { blockStartedAt, fixOf, type Evidence, type SuggestedFix, type RecordedShift } from './fix';

const MAY_HAVE_LEFT_EARLIER: readonly ShiftFlag[] = [
  'timed_out',
  'ended_outside',
  'exit_unconfirmed',
  'overlong',
  'end_unconfirmed',
  'end_forgotten',
];

/** A likelier end for a flagged shift. Null where its times are probably right, or nothing tells. */
export function fixForShift(
  shift: RecordedShift,
  { shifts, blocks, punches, now }: Evidence,
): SuggestedFix | null {
  const { startAt, endAt, flags } = shift;
  if (endAt === null) return null;

  const isDuring = (at: Instant): boolean => at > startAt && at < endAt;
  const punched = punches.find(({ edge, at }) => edge === 'end' && isDuring(at));
  if (punched && hasUnlikelyEnd(shift)) return fixOf(shift, 'punched', { endAt: punched.at });

  // A scan that only lacks a position may well close a split day worked in one go.
  const dueAt = (
    flags.includes('end_unconfirmed')
      ? blockOfShift({ startAt, endAt }, blocks)
      : blockStartedAt(startAt, blocks)
  )?.endAt;
  if (dueAt === undefined || dueAt > now) return null;
  const cameBack = shifts.some((other) => other.startAt > startAt && other.startAt < dueAt);
  const isLikelier =
    dueAt < floorToMinute(endAt)
      ? flags.some((flag) => MAY_HAVE_LEFT_EARLIER.includes(flag))
      : dueAt > endAt && flags.includes('exit_unconfirmed') && !cameBack;
  return isLikelier ? fixOf(shift, 'scheduled', { endAt: dueAt }) : null;
}
