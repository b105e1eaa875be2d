import type { Instant } from '@attendance/domain/calendar';
import { inArray } from 'drizzle-orm';
import { employments, insertAll, matching, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';

/** The person was employed whenever either row was. From now on, only the kept row's span goes on. */
export async function mergeEmployments(
  tx: Transaction,
  absorbed: MemberKey,
  { companyId, memberId }: MemberKey,
  now: Instant,
): Promise<void> {
  const ofBoth = matching(
    employments,
    { companyId },
    inArray(employments.memberId, [absorbed.memberId, memberId]),
  );
  const spans = await tx.select().from(employments).where(ofBoth).orderBy(employments.startAt);
  const merged: typeof spans = [];
  for (const span of spans) {
    const endAt =
      span.endAt ?? (span.memberId === memberId ? null : Math.max(now, span.startAt + 1));
    const last = merged.at(-1);
    if (!last || (last.endAt ?? Infinity) < span.startAt) merged.push({ ...span, memberId, endAt });
    else if (last.endAt !== null) last.endAt = endAt && Math.max(last.endAt, endAt);
  }
  await tx.delete(employments).where(ofBoth);
  await insertAll(tx, employments, merged);
}
