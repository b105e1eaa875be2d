import type { CostComparison } from '@attendance/contract';
import { addDays, monthPartsOf } from '@attendance/domain/calendar';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { firstUnlockedDate } from '../lock';
import { comparePay } from './compare-pay';

/** Month by month, so that a gain in one cannot hide a loss in another. */
export const previewUnlock: UseCase<'previewUnlock'> = async ({ db }, { caller, query }) => {
  const company = await readCompany(db, caller.companyId);
  const { through = null } = query;
  if (!company.lockedThrough || (through && through >= company.lockedThrough)) return { items: [] };

  const unlocked = { ...company, lockedThrough: through };
  // The last locked days count toward the weekly overtime of the days after them.
  const range = {
    from: await firstUnlockedDate(db, unlocked),
    to: addDays(company.lockedThrough, 6),
  };
  const items: CostComparison[] = [];
  for (const month of range.from <= range.to ? monthPartsOf(range) : [])
    items.push(await comparePay(db, company, month, undefined, {}, unlocked));
  return { items: items.filter(({ rows, gross }) => rows.length + gross.rows.length > 0) };
};
