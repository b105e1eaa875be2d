import { MINUTE, type Instant } from '@attendance/domain/calendar';
import type { PushRow, Transaction } from '#db';
import { countIfAllowed } from '../../identity/rate-limits';
import { SUBJECTS_NAMED } from './queue-pushes';

/** The first exits of a shift change are told at once. The crowd behind them is told together. */
const PUSHES_OF_A_GROUP = { times: 2, withinMs: 2 * MINUTE };

/** Merges the pushes of each group into one, and holds that back if the group has just had its turn. */
export async function groupPushes(
  tx: Transaction,
  rows: PushRow[],
  now: Instant,
): Promise<{ ready: PushRow[]; heldBack: PushRow[] }> {
  const ready = rows.filter(({ groupKey }) => !groupKey);
  const groups = new Map<string, PushRow>();
  for (const push of rows.filter(({ groupKey }) => groupKey)) {
    const key = `pushes:${push.teamId ?? push.companyId}:${push.groupKey}`;
    const earlier = groups.get(key);
    groups.set(key, earlier ? merge(earlier, push) : push);
  }

  const heldBack: PushRow[] = [];
  for (const [key, push] of groups) {
    const waitMs = await countIfAllowed(tx, { key, ...PUSHES_OF_A_GROUP }, now);
    if (waitMs === 0) ready.push(push);
    else heldBack.push({ ...push, dueAt: now + waitMs });
  }
  return { ready, heldBack };
}

function merge(earlier: PushRow, later: PushRow): PushRow {
  return {
    ...earlier,
    subjectIds: [...earlier.subjectIds, ...later.subjectIds].slice(0, SUBJECTS_NAMED),
    subjectCount: earlier.subjectCount + later.subjectCount,
    memberId: earlier.memberId === later.memberId ? earlier.memberId : null,
  };
}
