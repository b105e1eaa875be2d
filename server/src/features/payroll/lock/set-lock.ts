import { ALPHABET } from '@attendance/domain/typed';
import { eq } from 'drizzle-orm';
import { companies, inTransaction, lockChanges, lockCompany, newId } from '#db';
import type { UseCase } from '../../../feature';
import { lockDays } from './lock-days';
import { unlockNightsAfter } from './locked-nights';

export const setLock: UseCase<'setLock'> = async (services, { caller, body: { through } }) => {
  const { companyId, memberId: managerId } = caller;
  const now = services.clock();

  await inTransaction(services.db, async (tx) => {
    const company = await lockCompany(tx, companyId);
    const { lockedThrough: previousThrough } = company;
    if (through === previousThrough) return;

    if (through && through > (previousThrough ?? '')) await lockDays(tx, company, through, now);
    else await unlockNightsAfter(tx, company, through);
    await tx.update(companies).set({ lockedThrough: through }).where(eq(companies.id, companyId));
    await tx.insert(lockChanges).values({
      companyId,
      id: newId(now),
      at: now,
      managerId,
      previousThrough,
      through,
      alphabet: ALPHABET,
    });
  });
  return { through };
};
