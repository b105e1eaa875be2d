import { ALPHABET } from '@attendance/domain/typed';
import { eq } from 'drizzle-orm';
import { companies, lockChanges, lockCompany, newId } from '#db';
import type { UseCase } from '../../../feature';
import { zoneNamesOf } from '../../company/zones';
import { nextRevision, recordRows, writeOnce } from '../../identity/writes';
import { lockDays } from './lock-days';
import { unlockNightsAfter } from './locked-nights';

export const setLock: UseCase<'setLock'> = async (services, request) => {
  const { caller, body } = request;
  const { companyId, memberId: managerId } = caller;
  const { through } = body;
  const now = services.clock();
  await writeOnce(services, request, async (tx) => {
    const company = await lockCompany(tx, companyId);
    const revision = nextRevision(company, request);
    const { lockedThrough: previousThrough } = company;
    if (through === previousThrough) return;

    if (through && through > (previousThrough ?? '')) await lockDays(tx, company, through, now);
    else await unlockNightsAfter(tx, company, through);
    await tx
      .update(companies)
      .set({ lockedThrough: through, revision })
      .where(eq(companies.id, companyId));
    recordRows(tx, 'lock', {
      key: [],
      before: [{ companyId, lockedThrough: previousThrough }],
      after: [{ companyId, lockedThrough: through }],
    });
    await tx.insert(lockChanges).values({
      companyId,
      id: newId(now),
      at: now,
      managerId,
      previousThrough,
      through,
      alphabet: ALPHABET,
      companyName: company.name,
      zoneNames: Object.fromEntries(await zoneNamesOf(tx, companyId)),
    });
  });
  return { through };
};
