import { eq } from 'drizzle-orm';
import { companies, displays, lockCompany, matching, members } from '#db';
import type { UseCase } from '../../../feature';
import { watch, writeOnce } from '../../identity/writes';
import { queueNotices } from './mail-members';

/** Open shifts run on, so that a deletion that is undone in time costs nobody their hours. */
export const deleteCompany: UseCase<'deleteCompany'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { companyId } = request.caller;
    await lockCompany(tx, companyId);
    const now = services.clock();
    await watch(tx, 'company', companies, eq(companies.id, companyId));
    await tx
      .update(companies)
      .set({ deletedAt: now, inviteCode: null, inviteExpiresAt: null })
      .where(eq(companies.id, companyId));
    await queueNotices(tx, companyId, now);
    await tx
      .update(members)
      .set({ status: 'removed', inactiveBecause: 'company_deleted' })
      .where(matching(members, { companyId, status: 'active' }));
    await tx
      .update(displays)
      .set({ pairingCodeHash: null, pairingExpiresAt: null })
      .where(eq(displays.companyId, companyId));
  });
