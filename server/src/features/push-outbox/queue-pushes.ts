import { DAY, type Instant } from '@attendance/domain/calendar';
import { newId, pushes, type PushRow, type Transaction } from '../../db';

/** A push about many things names this many and counts the rest. */
export const SUBJECTS_NAMED = 3;

export type NewPush = Pick<
  PushRow,
  'companyId' | 'topic' | 'subjectIds' | 'audience' | 'memberId'
> &
  Partial<Pick<PushRow, 'groupKey' | 'expiresAt'>>;

/** Call it in the transaction of the cause. It is one insert, however large the audience. */
export async function queuePushes(
  tx: Transaction,
  newPushes: readonly NewPush[],
  now: Instant,
): Promise<void> {
  if (newPushes.length === 0) return;
  await tx.insert(pushes).values(
    newPushes.map((push) => ({
      expiresAt: now + DAY,
      ...push,
      id: newId(now),
      subjectIds: push.subjectIds.slice(0, SUBJECTS_NAMED),
      subjectCount: push.subjectIds.length,
    })),
  );
}
