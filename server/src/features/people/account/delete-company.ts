import { MINUTE } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import {
  companies,
  deletedCompanies,
  deleteInBatches,
  inTransaction,
  lockCompany,
  members,
  type Database,
} from '#db';
import * as schema from '../../../db/schema';
import type { Job, UseCase } from '../../../feature';

/** All of a small company. The job does the rest of a large one, so that the caller need not wait. */
const BATCHES_IN_THE_CALL = 10;
const BATCHES_IN_A_JOB_TURN = 100;

const COMPANY_TABLES = Object.values(schema).filter((table) => 'companyId' in table);

/** With the company and its members gone, nobody can reach the rest, which then goes in batches. */
export const deleteCompany: UseCase<'deleteCompany'> = async ({ db, clock }, { caller }) => {
  const { companyId } = caller;
  await inTransaction(db, async (tx) => {
    await lockCompany(tx, companyId);
    await tx.delete(members).where(eq(members.companyId, companyId));
    await tx.delete(companies).where(eq(companies.id, companyId));
    await tx.insert(deletedCompanies).values({ id: companyId, deletedAt: clock() });
  });
  await purge(db, companyId, BATCHES_IN_THE_CALL);
};

export const purgeJob: Job = {
  name: 'purge-deleted-companies',
  everyMs: MINUTE,
  async run({ db, clock }) {
    for (const { id, deletedAt } of await db.select().from(deletedCompanies)) {
      // A request that was under way at the deletion may still have written a row after it.
      const isQuiet = deletedAt + MINUTE <= clock();
      const isEmpty = await purge(db, id, BATCHES_IN_A_JOB_TURN);
      if (isQuiet && isEmpty) await db.delete(deletedCompanies).where(eq(deletedCompanies.id, id));
    }
  },
};

/** Whether it got through every table before running out of full batches. */
async function purge(db: Database, companyId: string, maxBatches: number): Promise<boolean> {
  let left = maxBatches;
  for (const table of COMPANY_TABLES)
    left = await deleteInBatches(db, table, eq(table.companyId, companyId), left);
  return left > 0;
}
