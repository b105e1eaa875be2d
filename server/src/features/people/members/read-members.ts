import type { Member } from '@attendance/contract';
import { THE_START } from '@attendance/domain/calendar';
import { and, eq, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import { members, users, type MemberRow, type Queryable } from '#db';
import { paced } from '../../../pacing/paced';
import { spellColumns } from '../../company/memberships';

export type MemberDetails = Pick<
  MemberRow,
  | 'id'
  | 'revision'
  | 'displayName'
  | 'isNamedByManager'
  | 'email'
  | 'payrollId'
  | 'hiredOn'
  | 'leftOn'
  | 'earlierSpells'
  | 'inactiveSince'
  | 'joinedAt'
  | 'worksShifts'
  | 'worksShiftsFrom'
  | 'payrollChanges'
  | 'role'
  | 'teamId'
  | 'status'
  | 'claimedAt'
  | 'isErased'
> & { accountEmail: string | null; accountName: string | null };

const claimants = alias(users, 'claimants');

export async function readMembers(
  db: Queryable,
  companyId: string,
  which?: SQL,
): Promise<AsyncIterable<MemberDetails>> {
  const { id, displayName, email, payrollId, role, status, claimedAt, isErased } = members;
  const columns = { id, displayName, email, payrollId, role, status, claimedAt, isErased };
  const rows = await db
    .select({
      ...columns,
      ...spellColumns,
      inactiveSince: members.inactiveSince,
      joinedAt: members.joinedAt,
      worksShifts: members.worksShifts,
      worksShiftsFrom: members.worksShiftsFrom,
      payrollChanges: members.payrollChanges,
      revision: members.revision,
      teamId: members.teamId,
      isNamedByManager: members.isNamedByManager,
      accountEmail: users.email,
      accountName: sql<string | null>`coalesce(${users.displayName}, ${claimants.displayName})`,
    })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .leftJoin(claimants, and(isNotNull(members.claimedAt), eq(claimants.email, members.email)))
    .where(and(eq(members.companyId, companyId), isNull(members.linkedTo), which));
  return paced(rows);
}

export function accountOf(
  row: Pick<MemberDetails, 'isErased' | 'accountEmail' | 'claimedAt'>,
): Member['account'] {
  if (row.isErased) return 'deleted';
  if (row.accountEmail) return 'joined';
  return row.claimedAt === null ? 'none' : 'claimed';
}

export function payrollStandingOf(
  row: Pick<MemberDetails, 'payrollChanges'>,
): Pick<Member, 'onPayroll' | 'onPayrollFrom'> {
  const { onPayroll = true, from = THE_START } = row.payrollChanges?.at(-1) ?? {};
  return { onPayroll, onPayrollFrom: from === THE_START ? null : from };
}
