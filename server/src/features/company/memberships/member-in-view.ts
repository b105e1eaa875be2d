import { and, eq, type SQL } from 'drizzle-orm';
import type { MemberCaller, MemberKey } from '../../../callers';
import { members, type Queryable } from '../../../db';
import { found, Refusal } from '../../../refusal';

export function isMember({ companyId, memberId }: MemberKey): SQL | undefined {
  return and(eq(members.companyId, companyId), eq(members.id, memberId));
}

/** Whose records a call is about: the caller's own, or for a manager anyone's in the company. */
export async function memberInView(
  db: Queryable,
  caller: MemberCaller,
  memberId: string = caller.memberId,
): Promise<MemberKey> {
  const member = { companyId: caller.companyId, memberId };
  if (memberId === caller.memberId) return member;
  found(await db.select({ id: members.id }).from(members).where(isMember(member)));
  if (caller.role !== 'manager') throw new Refusal('forbidden');
  return member;
}
