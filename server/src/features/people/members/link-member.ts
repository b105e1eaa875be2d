import { and, eq, lt, min, or, sql } from 'drizzle-orm';
import {
  employments,
  lockCompany,
  matching,
  members,
  shifts,
  type MemberRow,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { transferShifts } from '../../clock/shifts';
import { isMember, lockMember } from '../../company/memberships';
import { assertSeen, writeOnce } from '../../identity/writes';
import { reviseTerms } from '../../terms/dated-terms';
import { movePersonalData } from '../personal-data';
import { changeMembership } from './change-membership';
import { presentMember } from './list-members';

const keyOf = ({ companyId, id }: MemberRow): MemberKey => ({ companyId, memberId: id });

/** The one with the older shifts is kept, so that locked days stand in the way only if both worked in them. */
export const linkMember: UseCase<'linkMember'> = async (services, request) => {
  const { caller, params, body } = request;
  const { companyId, memberId: actorId } = caller;
  const now = services.clock();
  const memberId = await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, companyId);
    const listed = await lockMember(tx, { companyId, memberId: params.id });
    assertSeen(listed, request);
    const joined = await lockMember(tx, { companyId, memberId: body.memberId });

    if (listed.userId || !joined.userId || !listed.isActive || !joined.isActive)
      throw new Refusal('not_linkable');

    const keepsListed = (await firstShiftAt(tx, listed)) <= (await firstShiftAt(tx, joined));
    const [kept, absorbed] = keepsListed ? [listed, joined] : [joined, listed];
    const actor = { kind: 'member', id: actorId } as const;
    await transferShifts(tx, keyOf(absorbed), keyOf(kept), { actor, now });
    await movePersonalData(tx, keyOf(absorbed), keyOf(kept));
    await moveEarlierEmployments(tx, absorbed, kept);
    await retire(tx, absorbed, kept);

    const { displayName, email } = listed;
    await tx
      .update(members)
      .set({
        displayName,
        email,
        claimedAt: null,
        payrollId: listed.payrollId ?? joined.payrollId,
        joinedAt: Math.min(listed.joinedAt, joined.joinedAt),
      })
      .where(isMember(keyOf(kept)));
    await changeMembership(
      tx,
      kept,
      { userId: joined.userId, role: joined.role },
      { actorId, now },
    );
    await reviseTerms(tx, companyId, ['rates', 'hours'], [kept.id]);
    return kept.id;
  });
  return presentMember(services, { companyId, memberId });
};

async function firstShiftAt(tx: Transaction, { companyId, id }: MemberRow): Promise<number> {
  const [first] = await tx
    .select({ at: min(shifts.startAt) })
    .from(shifts)
    .where(matching(shifts, { companyId, memberId: id, voided: false }));
  return first?.at ?? Infinity;
}

async function moveEarlierEmployments(
  tx: Transaction,
  { companyId, id }: MemberRow,
  { id: memberId, joinedAt }: MemberRow,
): Promise<void> {
  const ofAbsorbed = matching(employments, { companyId, memberId: id });
  await tx
    .update(employments)
    .set({ memberId, endAt: sql`least(coalesce(${employments.endAt}, ${joinedAt}), ${joinedAt})` })
    .where(and(ofAbsorbed, lt(employments.startAt, joinedAt)));
  await tx.delete(employments).where(ofAbsorbed);
}

/** Rows that were linked into it earlier follow it. */
async function retire(
  tx: Transaction,
  { companyId, id }: MemberRow,
  kept: MemberRow,
): Promise<void> {
  const emptied = { userId: null, email: null, claimedAt: null, payrollId: null };
  await tx
    .update(members)
    .set({ ...emptied, status: 'removed', linkedTo: kept.id })
    .where(and(eq(members.companyId, companyId), or(eq(members.id, id), eq(members.linkedTo, id))));
}
