import { toIso } from '@attendance/domain/calendar';
import { and, eq } from 'drizzle-orm';
import { companies, members, users } from '../../db';
import type { UseCase } from '../../feature';
import { Refusal } from '../../refusal';
import { presentCompany } from '../company';

export const getMe: UseCase<'getMe'> = async ({ db, clock }, { caller }) => {
  const [row] = await db
    .select({ user: users, membership: members, company: companies })
    .from(users)
    .leftJoin(members, and(eq(members.userId, users.id), eq(members.isActive, 1)))
    .leftJoin(companies, eq(companies.id, members.companyId))
    .where(eq(users.id, caller.userId));
  if (!row) throw new Refusal('unauthenticated');

  const { user, membership, company } = row;
  return {
    ...user,
    consentChangedAt: user.consentChangedAt === null ? null : toIso(user.consentChangedAt),
    sessionExpiresAt: toIso(caller.sessionExpiresAt),
    membership,
    company: company && presentCompany(company, clock()),
  };
};
