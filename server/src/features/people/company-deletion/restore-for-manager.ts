import type { Instant, LocalDate } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { companies, matching, members, newId, users, type Database } from '#db';
import { Refusal } from '../../../refusal';
import { addMembers, lockUnattachedUser } from '../../company/memberships';
import { changeAsServer } from '../../company/audit';
import { applyMemberChanges } from '../members';
import { reopenCompany } from './reopen-company';
import { erasureDateOf, isRestorable } from './restorable';

export async function listRestorable(
  db: Database,
  now: Instant,
): Promise<{ id: string; name: string; erasedOn: LocalDate }[]> {
  const rows = await db
    .select()
    .from(companies)
    .where(isRestorable(now))
    .orderBy(companies.deletedAt);
  return rows.map((company) => ({
    id: company.id,
    name: company.name,
    erasedOn: erasureDateOf(company),
  }));
}

/** For the operator, where no manager is left to do it. The account need never have been in the company. */
export function restoreForManager(
  db: Database,
  { companyId, email }: { companyId: string; email: string },
  now: Instant,
): Promise<void> {
  return changeAsServer(db, 'company.restored', now, async (tx) => {
    const [account] = await tx.select({ id: users.id }).from(users).where(eq(users.email, email));
    if (!account) throw new Refusal('no_account');
    const { id: userId, displayName } = await lockUnattachedUser(tx, account.id);
    await reopenCompany(tx, companyId, now);

    const [own] = await tx
      .select()
      .from(members)
      .where(matching(members, { companyId, userId }))
      .for('update');
    if (own) {
      const changes = { role: 'manager', status: 'active', leftOn: null } as const;
      await applyMemberChanges(tx, own, changes, { actorId: null, now });
    } else
      await addMembers(
        tx,
        [{ companyId, id: newId(now), userId, displayName, role: 'manager' }],
        now,
      );
  });
}
