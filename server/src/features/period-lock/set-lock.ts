import { wallClockOf } from '@attendance/domain/time-zones';
import { eq } from 'drizzle-orm';
import { companies, inTransaction, lockChanges, lockCompany, newId } from '../../db';
import type { UseCase } from '../../feature';
import { invalidInput } from '../../refusal';
import { closeOverdueShifts } from '../shifts';
import { lockDays } from './lock-days';

export const setLock: UseCase<'setLock'> = async (services, { caller, body: { through } }) => {
  const { companyId, memberId: managerId } = caller;
  const now = services.clock();
  await closeOverdueShifts(services, { companyId });

  await inTransaction(services.db, async (tx) => {
    const company = await lockCompany(tx, companyId);
    const { lockedThrough: previousThrough } = company;
    if (through === previousThrough) return;

    if (through && through > (previousThrough ?? '')) {
      if (through >= wallClockOf(company.timeZone).dateAt(now)) {
        const message = 'Only days that have ended can be locked';
        throw invalidInput({ field: 'through', reason: 'day_not_ended', message });
      }
      await lockDays(tx, company, through);
    }
    await tx.update(companies).set({ lockedThrough: through }).where(eq(companies.id, companyId));
    await tx
      .insert(lockChanges)
      .values({ companyId, id: newId(now), at: now, managerId, previousThrough, through });
  });
  return { through };
};
