import { eq } from 'drizzle-orm';
import { companies, lockCompany, readCompany, type CompanyRow } from '#db';
import type { Instant } from '@attendance/domain/calendar';
import type { UseCase } from '../../../feature';
import { nextRevision, watch, writeOnce } from '../../identity/writes';
import { readErasures } from './read-erasures';

export const getRetention: UseCase<'getRetention'> = async ({ db, clock }, { caller, query }) => {
  const company = await readCompany(db, caller.companyId);
  const supposed = retentionOf(company, query.years ?? company.retentionYears, clock());
  return {
    years: company.retentionYears,
    items: await readErasures(db, { ...company, ...supposed }),
  };
};

export const setRetention: UseCase<'setRetention'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const company = await lockCompany(tx, request.caller.companyId);
    const retention = retentionOf(company, request.body.years, services.clock());
    await watch(tx, 'company', companies, eq(companies.id, company.id));
    await tx
      .update(companies)
      .set({ ...retention, revision: nextRevision(company, request) })
      .where(eq(companies.id, company.id));
  });

function retentionOf(
  company: CompanyRow,
  retentionYears: number | null,
  now: Instant,
): Pick<CompanyRow, 'retentionYears' | 'retentionSetAt'> {
  const isSame = retentionYears === company.retentionYears;
  return { retentionYears, retentionSetAt: isSame ? company.retentionSetAt : now };
}
