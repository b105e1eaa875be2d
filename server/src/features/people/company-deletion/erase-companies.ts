import { MINUTE, type Instant } from '@attendance/domain/calendar';
import { and, eq, lte } from 'drizzle-orm';
import {
  companies,
  deletedCompanies,
  deleteInBatches,
  inTransaction,
  members,
  type Database,
} from '#db';
import * as schema from '../../../db/schema';
import type { Job } from '../../../feature';
import { RESTORE_TIME } from './restorable';

const BATCHES_A_TURN = 100;

const COMPANY_TABLES = Object.values(schema).filter((table) => 'companyId' in table);

export const eraseCompaniesJob: Job = {
  name: 'purge-deleted-companies',
  everyMs: MINUTE,
  async run({ db, clock }) {
    await dropExpired(db, clock());
    for (const { id, deletedAt } of await db.select().from(deletedCompanies)) {
      // A job that was under way may still have written a row since.
      const isQuiet = deletedAt + MINUTE <= clock();
      const isEmpty = await purge(db, id);
      if (isQuiet && isEmpty) await db.delete(deletedCompanies).where(eq(deletedCompanies.id, id));
    }
  },
};

/** With a company and its members gone, nobody can reach the rest, which then goes in batches. */
async function dropExpired(db: Database, now: Instant): Promise<void> {
  const isExpired = lte(companies.deletedAt, now - RESTORE_TIME);
  for (const { id } of await db.select({ id: companies.id }).from(companies).where(isExpired))
    await inTransaction(db, async (tx) => {
      const [{ affectedRows }] = await tx
        .delete(companies)
        .where(and(eq(companies.id, id), isExpired));
      if (affectedRows === 0) return;
      await tx.delete(members).where(eq(members.companyId, id));
      await tx.insert(deletedCompanies).values({ id, deletedAt: now });
    });
}

/** Whether it got through every table before running out of full batches. */
async function purge(db: Database, companyId: string): Promise<boolean> {
  let left = BATCHES_A_TURN;
  for (const table of COMPANY_TABLES)
    left = await deleteInBatches(db, table, eq(table.companyId, companyId), left);
  return left > 0;
}
