import { and, isNull, type Column, type SQL } from 'drizzle-orm';
import { inList, matching, members, type MemberRow, type Queryable, type Transaction } from '#db';
import type { MemberCaller, MemberKey, Reach } from '../../../callers';
import { found, invalidInput, Refusal } from '../../../refusal';

export function isMember({ companyId, memberId }: MemberKey): SQL | undefined {
  return matching(members, { companyId, id: memberId });
}

/** No condition at all for the whole company. */
export function isInReach(memberId: Column, { memberIds }: Reach): SQL | undefined {
  return memberIds && inList(memberId, memberIds);
}

/**
 * Refuses a record of the company that the route's permission does not cover. The pipeline does this
 * for the members that a call names, and a use case for the owner of a record that it looks up.
 */
export function assertInReach(caller: MemberCaller, memberId: string): void {
  const { scope, reach } = caller;
  if (memberId === caller.memberId) {
    if (scope === 'teams') throw new Refusal('forbidden');
  } else if (reach.memberIds && !reach.memberIds.includes(memberId)) {
    throw new Refusal(scope === 'own' ? 'forbidden' : 'not_found');
  }
}

/** Whose records a call is about: by default the caller's own. */
export async function memberInView(
  db: Queryable,
  caller: MemberCaller,
  named?: string,
): Promise<MemberKey> {
  if (!named && caller.apiKeyId)
    throw invalidInput({
      field: 'memberId',
      message: 'An API key has no records of its own, so name a member',
    });
  const memberId = named ?? caller.memberId;
  const member = { companyId: caller.companyId, memberId };
  if (memberId !== caller.memberId)
    found(await db.select({ id: members.id }).from(members).where(isMember(member)));
  assertInReach(caller, memberId);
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
