import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { MemberKey } from '../../../callers';
import { members, users, type MemberRow, type Queryable, type Transaction } from '../../../db';
import { found } from '../../../refusal';
import { isMember } from '../../company/memberships';

export type MemberDetails = Pick<
  MemberRow,
  'id' | 'displayName' | 'email' | 'payrollId' | 'role' | 'status' | 'claimedAt' | 'isErased'
> & { accountEmail: string | null };

export function readMembers(
  db: Queryable,
  companyId: string,
  which?: SQL,
): Promise<MemberDetails[]> {
  const { id, displayName, email, payrollId, role, status, claimedAt, isErased } = members;
  const columns = { id, displayName, email, payrollId, role, status, claimedAt, isErased };
  return db
    .select({ ...columns, accountEmail: users.email })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.companyId, companyId), isNull(members.linkedTo), which));
}

export async function lockMember(tx: Transaction, member: MemberKey): Promise<MemberRow> {
  return found(
    await tx
      .select()
      .from(members)
      .where(and(isMember(member), isNull(members.linkedTo)))
      .for('update'),
  );
}
