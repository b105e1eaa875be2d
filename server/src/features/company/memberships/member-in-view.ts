import { and, isNull, type SQL } from 'drizzle-orm';
import { inList, matching, members, type MemberRow, type Queryable, type Transaction } from '#db';
import type { MemberCaller, MemberKey } from '../../../callers';
import { found, Refusal } from '../../../refusal';

export function isMember({ companyId, memberId }: MemberKey): SQL | undefined {
  return matching(members, { companyId, id: memberId });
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

/** Until the commit, nobody else changes the member, their shifts or their requests, or locks their days. */
export async function lockMember(tx: Transaction, member: MemberKey): Promise<MemberRow> {
  return found(
    await tx
      .select()
      .from(members)
      .where(and(isMember(member), isNull(members.linkedTo)))
      .for('update'),
  );
}

export async function assertMembers(
  db: Queryable,
  companyId: string,
  ids: readonly string[],
): Promise<void> {
  const known = await db.$count(members, matching(members, { companyId }, inList(members.id, ids)));
  if (known < new Set(ids).size) throw new Refusal('not_found');
}
