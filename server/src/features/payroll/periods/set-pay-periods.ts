import { withPayCycle } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { companies, lockCompany, readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { presentCompany } from '../../company/profile';
import { nextRevision, watch, writeOnce } from '../../identity/writes';

export const setPayPeriods: UseCase<'setPayPeriods'> = async (services, request) => {
  const { companyId } = request.caller;
  const { payCycle, approvals, asksConfirmation } = request.body;
  await writeOnce(services, request, async (tx) => {
    const company = await lockCompany(tx, companyId);
    const revision = nextRevision(company, request);
    const payCycles =
      payCycle && withPayCycle(company.payCycles ?? [], payCycle, company.lockedThrough);
    await watch(tx, 'company', companies, eq(companies.id, companyId));
    await tx
      .update(companies)
      .set({ payCycles, approvals, asksConfirmation, revision })
      .where(eq(companies.id, companyId));
  });
  return presentCompany(await readCompany(services.db, companyId), services.clock());
};
