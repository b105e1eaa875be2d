import { ALPHABET } from '@attendance/domain/typed';
import { eq } from 'drizzle-orm';
import { companies, lockChanges, lockCompany, newId } from '#db';
import type { UseCase } from '../../../feature';
import { zoneNamesOf } from '../../company/zones';
import { nextRevision, recordRows, writeOnce } from '../../identity/writes';
import { firstUnlockedDate } from './first-unlocked-date';
import { lockDays } from './lock-days';
import { unlockNightsAfter } from './locked-nights';
import { keepUnlocked } from './relocking/unlocked-figures';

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

    const id = newId(now);
    if (through && through > (previousThrough ?? '')) {
      await lockDays(tx, company, { id, through }, now);
    } else if (previousThrough) {
      await unlockNightsAfter(tx, company, through);
      await keepUnlocked(tx, companyId, {
        from: await firstUnlockedDate(tx, { ...company, lockedThrough: through }),
        to: previousThrough,
      });
    }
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
      id,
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
