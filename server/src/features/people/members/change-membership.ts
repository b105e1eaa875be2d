import { may, WORKING_ROLES } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { isNull, ne, sql } from 'drizzle-orm';
import {
  employments,
  isDuplicateKey,
  matching,
  members,
  type MemberRow,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import { Refusal } from '../../../refusal';
import { withTimecard } from '../../clock/shifts';
import { issueInvite } from '../../company/invites';
import { isMember } from '../../company/memberships';
import { setSupervisedTeams } from '../../company/teams';
import { revised } from '../../identity/writes';

type MembershipState = Pick<MemberRow, 'role' | 'status' | 'userId'>;

export interface ChangeContext {
  /** The member who makes the change. */
  actorId: string;
  now: Instant;
}

/** Changes a member's role, status or account, with all that follows. Lock the company and the member first. */
export async function changeMembership(
  tx: Transaction,
  before: MemberRow,
  changes: Partial<MembershipState> & { supervises?: string[] },
  context: ChangeContext,
): Promise<void> {
  const member = { companyId: before.companyId, memberId: before.id };
  const { role = before.role, status = before.status, userId = before.userId } = changes;
  const after = { role, status, userId };

  if (status === 'active' && role !== 'employee' && !userId) throw new Refusal('account_required');
  if (isActive('manager', before) && !isActive('manager', after))
    await assertAnotherManager(tx, member);
  const inactiveSince = status === 'active' ? null : (before.inactiveSince ?? context.now);
  try {
    await tx
      .update(members)
      .set({ ...after, inactiveSince, ...datesOf(before, after, context), ...revised(members) })
      .where(isMember(member));
  } catch (error) {
    throw isDuplicateKey(error) ? new Refusal('in_another_company') : error;
  }

  const supervises = isActive('supervisor', after) ? changes.supervises : [];
  if (supervises) await setSupervisedTeams(tx, member, supervises);
  if (isEmployed(before) !== isEmployed(after))
    await (isEmployed(after) ? startEmployment : endEmployment)(tx, member, context.now);
  const isRemoved = before.status === 'active' && status === 'removed';
  if (isRemoved || (may(before, 'shifts.work') && !may(after, 'shifts.work')))
    await endOpenShift(tx, member, context);
  if (isRemoved) await issueInvite(tx, member.companyId, context.now);
}

function datesOf(
  before: MemberRow,
  after: MembershipState,
  { actorId, now }: ChangeContext,
): Partial<MemberRow> {
  if (after.status === 'removed')
    return before.status === 'active' && actorId !== before.id ? { removedAt: now } : {};
  const isLetIn = before.status === 'removed' || after.userId !== before.userId;
  return isLetIn ? { admittedAt: now, removedAt: null } : {};
}

function isActive(role: MembershipState['role'], state: MembershipState): boolean {
  return state.status === 'active' && state.role === role;
}

function isEmployed({ status, role }: MembershipState): boolean {
  return status === 'active' && WORKING_ROLES.includes(role);
}

async function assertAnotherManager(tx: Transaction, member: MemberKey): Promise<void> {
  const isAnother = matching(
    members,
    { companyId: member.companyId, role: 'manager', status: 'active' },
    ne(members.id, member.memberId),
  );
  if ((await tx.$count(members, isAnother)) === 0) throw new Refusal('sole_manager');
}

async function startEmployment(tx: Transaction, member: MemberKey, now: Instant): Promise<void> {
  await tx
    .insert(employments)
    .values({ ...member, startAt: now })
    .onDuplicateKeyUpdate({ set: { endAt: null } });
}

async function endEmployment(tx: Transaction, member: MemberKey, now: Instant): Promise<void> {
  await tx
    .update(employments)
    // Never an empty span, so that even the briefest stay has its row in the month's report.
    .set({ endAt: sql`greatest(${employments.startAt} + 1, ${now})` })
    .where(
      matching(
        employments,
        { companyId: member.companyId, memberId: member.memberId },
        isNull(employments.endAt),
      ),
    );
}

function endOpenShift(tx: Transaction, member: MemberKey, context: ChangeContext): Promise<void> {
  const { actorId, now } = context;
  return withTimecard(tx, member, { now, since: now }, (card) => {
    const shift = card.openShift;
    if (!shift) return;
    card.change(
      shift,
      { endAt: Math.max(now, shift.startAt), endMethod: 'manager' },
      { action: 'ended', actor: { kind: 'member', id: actorId } },
    );
  });
}
