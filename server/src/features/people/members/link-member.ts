import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, min, or } from 'drizzle-orm';
import {
  lockCompany,
  matching,
  members,
  shifts,
  type CompanyRow,
  type MemberRow,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { lockedUntilFor, recheckEmployment, transferShifts } from '../../clock/shifts';
import { isMember, lockMember } from '../../company/memberships';
import { assertSeen, record, watch, writeOnce } from '../../identity/writes';
import { discardStoredBalances } from '../../payroll/balances';
import { reviseTerms } from '../../terms/dated-terms';
import { hasAnySalary, hasLockedDays, watchWages } from '../../terms/rates';
import { mergedEmployment, mergeEmployments } from '../employment';
import { movePersonalData } from '../personal-data';
import { changeMembership } from './change-membership';
import { presentMember } from './list-members';
import { assertKeyKeepsRoles } from './assert-key-keeps-roles';

const keyOf = ({ companyId, id }: MemberRow): MemberKey => ({ companyId, memberId: id });

/** The one with the older shifts is kept, so that locked days stand in the way only if both worked in them. */
export const linkMember: UseCase<'linkMember'> = async (services, request) => {
  const { caller, params, body } = request;
  const { companyId, memberId: actorId } = caller;
  const now = services.clock();
  const memberId = await writeOnce(services, request, async (tx) => {
    const company = await lockCompany(tx, companyId);
    const listed = await lockMember(tx, { companyId, memberId: params.id });
    assertSeen(listed, request);
    const other = await lockMember(tx, { companyId, memberId: body.memberId });
    assertKeyKeepsRoles(caller, listed, { role: other.role });
    if (!isLinkable(listed, other)) throw new Refusal('not_linkable');

    const [first, second] = listed.isActive ? [listed, other] : [other, listed];
    const keepsFirst =
      (await earningSince(tx, company, first)) <= (await earningSince(tx, company, second));
    const [kept, absorbed] = keepsFirst ? [first, second] : [second, first];
    const actor = { kind: 'member', id: actorId } as const;
    record(tx, 'records', { ...keyOf(other), id: absorbed.id });
    await watch(tx, 'member', members, isMember(keyOf(kept)));
    await watchWages(tx, keyOf(kept));
    const employment = mergedEmployment(first, second, wallClockOf(company.timeZone));
    await tx
      .update(members)
      .set(employment)
      .where(isMember(keyOf(kept)));
    await recheckEmployment(tx, company, [kept.id], now);
    await transferShifts(tx, keyOf(absorbed), keyOf(kept), { actor, now });
    await movePersonalData(tx, keyOf(absorbed), keyOf(kept));
    await discardStoredBalances(tx, keyOf(kept));
    await retire(tx, absorbed, kept);

    await tx
      .update(members)
      .set({
        displayName: first.displayName,
        isNamedByManager: first.isNamedByManager,
        email: first.email ?? second.email,
        claimedAt: null,
        payrollId: first.payrollId ?? second.payrollId,
        teamId: first.teamId ?? second.teamId,
        joinedAt: Math.min(listed.joinedAt, other.joinedAt),
      })
      .where(isMember(keyOf(kept)));
    await changeMembership(
      tx,
      kept,
      {
        userId: other.userId,
        role: other.role,
        // A new row works shifts by default, so one that does not was meant not to.
        worksShifts: first.worksShifts && (second.worksShifts || !second.isActive),
        status: first.status,
      },
      { actorId, now },
    );
    await mergeEmployments(tx, keyOf(absorbed), keyOf(kept), now);
    await reviseTerms(tx, companyId, ['rates', 'hours'], [kept.id]);
    return kept.id;
  });
  return presentMember(services, { companyId, memberId });
};

/** Linking lets no removed account back in: only restoring does. */
function isLinkable(listed: MemberRow, other: MemberRow): boolean {
  if (listed.id === other.id || listed.userId || listed.isErased || other.isErased) return false;
  return !other.userId || other.status === 'active';
}

/** A locked salary counts as the last moment of locked work, since the rest of its month builds on it. */
async function earningSince(
  tx: Transaction,
  company: CompanyRow,
  member: MemberRow,
): Promise<number> {
  const [first] = await tx
    .select({ at: min(shifts.startAt) })
    .from(shifts)
    .where(matching(shifts, { ...keyOf(member), voided: false }));
  const hasLockedSalary =
    (await hasAnySalary(tx, company.id, [member.id])) && (await hasLockedDays(tx, keyOf(member)));
  return Math.min(
    first?.at ?? Infinity,
    hasLockedSalary ? lockedUntilFor(company, member) - 1 : Infinity,
  );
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
