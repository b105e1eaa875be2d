import { addDays, monthPartsOf, type DateRange } from '@attendance/domain/calendar';
import { lte, sql } from 'drizzle-orm';
import { deleteExactly, lockedFigures, matching, unlockedFigures, type Transaction } from '#db';
import { storedDuring } from '../../figures';

/** Keeps what the days were locked as, for the next lock to be held against. */
export async function keepUnlocked(
  tx: Transaction,
  companyId: string,
  range: DateRange,
): Promise<void> {
  const { memberId, from, to, days } = lockedFigures;
  // Years in one statement could take so long that MySQL would be given up for lost.
  for (const part of monthPartsOf(range))
    await tx.insert(unlockedFigures).select(
      tx
        .select({
          companyId: lockedFigures.companyId,
          memberId,
          from: sql`greatest(${from}, date(${part.from}))`.as('from'),
          to: sql`least(${to}, date(${part.to}))`.as('to'),
          days,
        })
        .from(lockedFigures)
        .where(storedDuring(companyId, part)),
    );
}

export async function forgetUnlocked(
  tx: Transaction,
  companyId: string,
  range: DateRange,
): Promise<void> {
  const { from, to } = unlockedFigures;
  for (const part of monthPartsOf(range))
    await deleteExactly(
      tx,
      unlockedFigures,
      matching(unlockedFigures, { companyId }, lte(to, part.to)),
    );
  await tx
    .update(unlockedFigures)
    .set({ from: addDays(range.to, 1) })
    .where(matching(unlockedFigures, { companyId }, lte(from, range.to)));
}
