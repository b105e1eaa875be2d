import { DAY, HOUR, MINUTE, type Instant } from '@attendance/domain/calendar';
import { insertAll, newId, pushes, type PushRow, type PushTopic, type Transaction } from '#db';

/** A push about many things names this many and counts the rest. */
export const SUBJECTS_NAMED = 3;

/** From its cause to the device, in the outbox and at the push service together. Later it would mislead. */
const LIFETIMES: Record<PushTopic, number> = {
  notStarted: 10 * MINUTE,
  notArrivedDigest: 10 * MINUTE,
  mealDue: 20 * MINUTE,
  stillOnShift: HOUR,
  alert: DAY,
  issueReported: DAY,
  issueUpdated: DAY,
  announcement: DAY,
};

export type NewPush = Pick<
  PushRow,
  'companyId' | 'topic' | 'subjectIds' | 'audience' | 'memberId'
> &
  Partial<Pick<PushRow, 'teamId' | 'groupKey' | 'expiresAt'>>;

/** Call it in the transaction of the cause. A push is one row, however large its audience. */
export function queuePushes(
  tx: Transaction,
  newPushes: readonly NewPush[],
  now: Instant,
): Promise<void> {
  const rows = newPushes.map((push) => ({
    expiresAt: now + LIFETIMES[push.topic],
    ...push,
    id: newId(now),
    subjectIds: push.subjectIds.slice(0, SUBJECTS_NAMED),
    subjectCount: push.subjectIds.length,
  }));
  return insertAll(tx, pushes, rows);
}
