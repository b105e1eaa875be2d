import type { Instant } from '@attendance/domain/calendar';
import type { LoosePunch } from '@attendance/domain/corrections';
import type { PunchKind } from '@attendance/domain/punches';
import { and, eq, type SQL } from 'drizzle-orm';
import { matching, punches, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';

/** A refused punch that no manager has dealt with. */
export function isOpenRefusal(companyId: string): SQL | undefined {
  return matching(punches, { companyId, review: 'open' });
}

export async function closeRefusedPunches(
  tx: Transaction,
  { companyId, memberId }: MemberKey,
  which: SQL,
): Promise<void> {
  await tx
    .update(punches)
    .set({ review: 'closed' })
    .where(and(isOpenRefusal(companyId), eq(punches.memberId, memberId), which));
}

export function loosePunch(kind: PunchKind | null, at: Instant): LoosePunch {
  return { edge: kind === 'start' ? 'start' : 'end', at };
}
