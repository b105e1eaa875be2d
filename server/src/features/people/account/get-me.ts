import { isoOrNull, toIso } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { companies, matching, members, prepared, users, type Slots } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { presentCompany } from '../../company/profile';
import { listDeletedCompanies } from '../company-deletion';
import { endAccessIfPast } from '../employment';
import { findRemoval } from './find-removal';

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

  const { user, membership, company } = row;
  return {
    ...user,
    consentChangedAt: isoOrNull(user.consentChangedAt),
    sessionExpiresAt: toIso(caller.sessionExpiresAt),
    membership,
    company: company && presentCompany(company, clock()),
    removal: membership ? null : await findRemoval(db, user.id),
    deletedCompanies: membership ? [] : await listDeletedCompanies(db, user.id, clock()),
  };
};
