import { may } from '@attendance/contract';
import { isDuplicateKey, members, readCompany, type MemberRow, type Transaction } from '#db';
import { Refusal } from '../../../refusal';
import { isMember } from '../../company/memberships';
import { setSupervisedTeams } from '../../company/teams';
import { revised, watch } from '../../identity/writes';
import { revokeKeysOf } from '../../identity/api-keys';
import {
  assertManagerStays,
  closeEmployments,
  endOpenShifts,
  openEmployments,
  removeMembers,
  type ChangeContext,
} from '../employment';

type MembershipState = Pick<MemberRow, 'role' | 'status' | 'userId' | 'worksShifts'>;

const NOT_REMOVED = { removedAt: null, inactiveSince: null, inactiveBecause: null };

/** Changes a member's role, status or account, with all that follows. Lock the company and the member first. */
export async function changeMembership(
  tx: Transaction,
  before: MemberRow,
  changes: Partial<MembershipState> & { supervises?: string[]; keepsLastDay?: boolean },
  context: ChangeContext,
): Promise<void> {
  const { companyId } = before;
  const member = { companyId, memberId: before.id };
  const { role = before.role, status = before.status, userId = before.userId } = changes;
  const mayWork = may({ role }, 'shifts.work');
  const after = {
    role,
    status,
    userId,
    worksShifts: mayWork && (changes.worksShifts ?? before.worksShifts),
  };
  const isActive = status === 'active';
  if (isActive && role !== 'employee' && !userId) throw new Refusal('account_required');

  const isLetIn = isActive && (before.status === 'removed' || userId !== before.userId);
  await watch(tx, 'member', members, isMember(member));
  try {
    await tx
      .update(members)
      .set({
        ...after,
        ...(!mayWork && { worksShiftsFrom: null }),
        ...(isLetIn && { ...NOT_REMOVED, admittedAt: context.now }),
        ...revised(members),
      })
      .where(isMember(member));
  } catch (error) {
    throw isDuplicateKey(error) ? new Refusal('in_another_company') : error;
  }
  if (before.status === 'active' && before.role === 'manager')
    await assertManagerStays(tx, companyId);

  if (before.status === 'active' && !isActive) {
    const keepsLastDay = changes.keepsLastDay || context.actorId === before.id;
    return removeMembers(tx, await readCompany(tx, companyId), [before], {
      ...context,
      keepsLastDay,
    });
  }
  if (!may(after, 'keys.manage')) await revokeKeysOf(tx, companyId, [before.id]);
  const supervises = isActive && role === 'supervisor' ? changes.supervises : [];
  if (supervises) await setSupervisedTeams(tx, member, supervises);
  if (isDue(before) !== isDue(after))
    await (isDue(after) ? openEmployments : closeEmployments)(tx, companyId, [before], context.now);
  if (mayWork || !may(before, 'shifts.work')) return;

  // They may have been set to stop working shifts only on a later day.
  await closeEmployments(tx, companyId, [before], context.now);
  await endOpenShifts(tx, [before], context);
}

function isDue({ status, worksShifts }: MembershipState): boolean {
  return status === 'active' && worksShifts;
}
