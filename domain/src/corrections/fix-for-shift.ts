import { floorToMinute, type Instant } from '../calendar';
import { blockStartedAt, fixOf, type Evidence, type Fix, type KnownShift } from './fix';

/** A likelier end for a flagged shift. Null where its times are probably right, or nothing tells. */
export function fixForShift(
  shift: KnownShift,
  { shifts, blocks, punches, now }: Evidence,
): Fix | null {
  const { startAt, endAt, flags } = shift;
  if (endAt === null) return null;

  const isDuring = (at: Instant): boolean => at > startAt && at < endAt;
  const punched = punches.find(({ edge, at }) => edge === 'end' && isDuring(at));
  if (punched && flags.includes('timed_out')) return fixOf(shift, 'punched', { endAt: punched.at });

  const dueAt = blockStartedAt(startAt, blocks)?.endAt;
  if (dueAt === undefined || dueAt > now) return null;
  const cameBack = shifts.some((other) => other.startAt > startAt && other.startAt < dueAt);
  const isLikelier =
    dueAt < floorToMinute(endAt)
      ? flags.includes('timed_out') || flags.includes('ended_outside')
      : dueAt > endAt && flags.includes('exit_unconfirmed') && !cameBack;
  return isLikelier ? fixOf(shift, 'scheduled', { endAt: dueAt }) : null;
}
