import type { Instant } from '@attendance/domain/calendar';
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
import { openSinceOf } from '../../clock/shifts';

export interface Account {
  user: typeof users.$inferSelect;
  membership: MemberRow;
  company: CompanyRow;
  openSince: Instant | null;
}

const readRows = memberRead((db, which: MemberSlots) => {
  const { companyId, id: memberId } = members;
  const openSince = openSinceOf(db, { companyId, memberId });
  return db
    .select({ memberId, user: users, membership: members, company: companies, openSince })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .innerJoin(companies, eq(companies.id, companyId))
    .where(ofMembers(which, { companyId, memberId }));
});

export async function readAccount(
  db: Queryable,
  { companyId, memberId }: MemberKey,
): Promise<Account> {
  return found(await readRows(db, { companyId, memberIds: [memberId] }));
}
