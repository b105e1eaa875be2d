import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { members, users, type MemberRow, type Queryable } from '#db';
import { paced } from '../../../pacing/paced';

export type MemberDetails = Pick<
  MemberRow,
  | 'id'
  | 'revision'
  | 'displayName'
  | 'email'
  | 'payrollId'
  | 'role'
  | 'status'
  | 'claimedAt'
  | 'isErased'
> & { accountEmail: string | null };

export async function readMembers(
  db: Queryable,
  companyId: string,
  which?: SQL,
): Promise<AsyncIterable<MemberDetails>> {
  const { id, displayName, email, payrollId, role, status, claimedAt, isErased } = members;
  const columns = { id, displayName, email, payrollId, role, status, claimedAt, isErased };
  const rows = await db
    .select({ ...columns, revision: members.revision, accountEmail: users.email })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.companyId, companyId), isNull(members.linkedTo), which));
  return paced(rows);
}
