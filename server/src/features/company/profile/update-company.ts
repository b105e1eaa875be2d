import { eq } from 'drizzle-orm';
import { companies, lockCompany, readCompany, shifts } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { nextRevision, watch, writeOnce } from '../../identity/writes';
import { knownCurrency, knownTimeZone } from './locale-choices';
import { presentCompany } from './present-company';

export const updateCompany: UseCase<'updateCompany'> = async (services, request) => {
  const { body } = request;
  const { companyId } = request.caller;
  await writeOnce(services, request, async (tx) => {
    const company = await lockCompany(tx, companyId);
    const revision = nextRevision(company, request);
    const timeZone = body.timeZone ? knownTimeZone(body.timeZone) : company.timeZone;
    const currency = body.currency ? knownCurrency(body.currency) : company.currency;

    // Another zone would move past minutes to other days, and another currency would relabel past pay.
    if (timeZone !== company.timeZone || currency !== company.currency) {
      const [shift] = await tx
        .select({ id: shifts.id })
        .from(shifts)
        .where(eq(shifts.companyId, companyId))
        .limit(1);
      if (shift || company.lockedThrough)
        throw new Refusal('company_has_shifts', {
          detail: 'A new time zone or currency would change past figures.',
        });
    }

    const changes = { ...body, timeZone, currency, revision };
    await watch(tx, 'company', companies, eq(companies.id, companyId));
    await tx.update(companies).set(changes).where(eq(companies.id, companyId));
  });
  return presentCompany(await readCompany(services.db, companyId), services.clock());
};
