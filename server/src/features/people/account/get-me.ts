import type { Me } from '@attendance/contract';
import { isoOrNull, toIso, type Instant } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import {
  companies,
  matching,
  members,
  prepared,
  users,
  type CompanyRow,
  type MemberRow,
  type Slots,
} from '#db';
import type { UserCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { presentCompany } from '../../company/profile';
import { listDeletedCompanies } from '../company-deletion';
import { endAccessIfPast } from '../employment';
import { findRemoval } from './find-removal';

interface Account {
  user: typeof users.$inferSelect;
  membership: MemberRow | null;
  company: CompanyRow | null;
}

const readAccount = prepared((db, { userId }: Slots<'userId'>) =>
  db
    .select({ user: users, membership: members, company: companies })
    .from(users)
    .leftJoin(members, matching(members, { userId: users.id, isActive: 1 }))
    .leftJoin(companies, eq(companies.id, members.companyId))
    .where(eq(users.id, userId)),
);

export const getMe: UseCase<'getMe'> = async ({ db, clock }, { caller }) => {
  let [row] = await readAccount(db, { userId: caller.userId });
  if (row?.membership && (await endAccessIfPast({ db, clock }, row.membership)))
    [row] = await readAccount(db, { userId: caller.userId });
  if (!row) throw new Refusal('unauthenticated');

  const { user, membership } = row;
  if (membership) return presentMe(row, caller, clock());
  return {
    ...presentMe(row, caller, clock()),
    removal: await findRemoval(db, user.id),
    deletedCompanies: await listDeletedCompanies(db, user.id, clock()),
  };
};

export function presentMe(
  { user, membership, company }: Account,
  caller: UserCaller,
  now: Instant,
): Me {
  return {
    ...user,
    consentChangedAt: isoOrNull(user.consentChangedAt),
    sessionExpiresAt: toIso(caller.sessionExpiresAt),
    membership,
    company: company && presentCompany(company, now),
    removal: null,
    deletedCompanies: [],
  };
}
