import { DAY, type Instant } from '@attendance/domain/calendar';
import { insertAll, newId, pushes, type PushRow, type Transaction } from '#db';

/** A push about many things names this many and counts the rest. */
export const SUBJECTS_NAMED = 3;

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
    expiresAt: now + DAY,
    ...push,
    id: newId(now),
    subjectIds: push.subjectIds.slice(0, SUBJECTS_NAMED),
    subjectCount: push.subjectIds.length,
  }));
  return insertAll(tx, pushes, rows);
}
