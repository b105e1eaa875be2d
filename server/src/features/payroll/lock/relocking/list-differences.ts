import { lockChanges, lockDifferences, matching, readCompany } from '#db';
import type { UseCase } from '../../../../feature';
import { found } from '../../../../refusal';
import { firstUnlockedDate } from '../first-unlocked-date';
import { findDifferences, onceLockedPartOf, presentDifferences } from './find-differences';

export const previewRelock: UseCase<'previewRelock'> = async ({ db }, { caller, query }) => {
  const company = await readCompany(db, caller.companyId);
  const range = { from: await firstUnlockedDate(db, company), to: query.through };
  const onceLocked = await onceLockedPartOf(db, company.id, range);
  if (!onceLocked) return { wasLocked: false, items: [] };
  const differences = await findDifferences(db, company, onceLocked);
  return { wasLocked: true, items: await presentDifferences(db, company, differences) };
};

export const listLockDifferences: UseCase<'listLockDifferences'> = async (
  { db },
  { caller: { companyId }, params: { id } },
) => {
  found(await db.select().from(lockChanges).where(matching(lockChanges, { companyId, id })));
  const rows = await db
    .select()
    .from(lockDifferences)
    .where(matching(lockDifferences, { companyId, lockId: id }));
  const differences = new Map(rows.map(({ memberId, days }) => [memberId, days]));
  return { items: await presentDifferences(db, await readCompany(db, companyId), differences) };
};
