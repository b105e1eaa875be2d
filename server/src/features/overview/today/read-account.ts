import { eq } from 'drizzle-orm';
import {
  companies,
  memberRead,
  members,
  ofMembers,
  users,
  type CompanyRow,
  type MemberRow,
  type MemberSlots,
  type Queryable,
} from '#db';
import type { MemberKey } from '../../../callers';
import { found } from '../../../refusal';

const readRows = memberRead((db, which: MemberSlots) => {
  const { companyId, id: memberId } = members;
  return db
    .select({ memberId, user: users, membership: members, company: companies })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .innerJoin(companies, eq(companies.id, companyId))
    .where(ofMembers(which, { companyId, memberId }));
});

export async function readAccount(
  db: Queryable,
  { companyId, memberId }: MemberKey,
): Promise<{ user: typeof users.$inferSelect; membership: MemberRow; company: CompanyRow }> {
  return found(await readRows(db, { companyId, memberIds: [memberId] }));
}
