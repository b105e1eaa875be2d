import { DAY, type Instant } from '@attendance/domain/calendar';
import { newId, pushes, type PushRow, type Transaction } from '../../db';

/** A push about many things names this many and counts the rest. */
export const SUBJECTS_NAMED = 3;

/** Building a longer statement would keep punches waiting. */
const ROWS_PER_INSERT = 200;

export type NewPush = Pick<
  PushRow,
  'companyId' | 'topic' | 'subjectIds' | 'audience' | 'memberId'
> &
  Partial<Pick<PushRow, 'groupKey' | 'expiresAt'>>;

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
  return insertPushes(tx, rows);
}

export async function insertPushes(
  tx: Transaction,
  rows: (typeof pushes.$inferInsert)[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx.insert(pushes).values(rows.slice(start, start + ROWS_PER_INSERT));
  }
}
