import type { Instant } from '@attendance/domain/calendar';
import { and, eq, exists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import { companies, matching, members, type Transaction } from '#db';
import { Refusal } from '../../../refusal';
import { watch } from '../../identity/writes';
import { removeMembers } from '../employment';
import { queueNotices } from './mail-members';
import { isRestorable } from './restorable';

const elsewhere = alias(members, 'elsewhere');

/** Whoever has since joined another company, or deleted their account, left on the day of the deletion. */
export async function reopenCompany(
  tx: Transaction,
  companyId: string,
  now: Instant,
): Promise<void> {
  const isIt = eq(companies.id, companyId);
  const [company] = await tx
    .select()
    .from(companies)
    .where(and(isIt, isRestorable(now)))
    .for('update');
  if (!company?.deletedAt) throw new Refusal('nothing_to_restore');
  await watch(tx, 'company', companies, isIt);
  await tx.update(companies).set({ deletedAt: null }).where(isIt);

  const wasShutOut = matching(members, { companyId, inactiveBecause: 'company_deleted' });
  const otherMembership = tx
    .select({ id: elsewhere.id })
    .from(elsewhere)
    .where(and(eq(elsewhere.userId, members.userId), eq(elsewhere.isActive, 1)));
  const gone = await tx
    .select()
    .from(members)
    .where(and(wasShutOut, or(eq(members.isErased, true), exists(otherMembership))));
  await removeMembers(tx, company, gone, { actorId: null, now, since: company.deletedAt });
  await tx.update(members).set({ status: 'active', inactiveBecause: null }).where(wasShutOut);
  await queueNotices(tx, companyId, now);
}
