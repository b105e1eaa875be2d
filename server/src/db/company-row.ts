import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { found, Refusal } from '../refusal';
import type { Queryable, Transaction } from './connection';
import { inList, prepared, type Slots } from './prepared';
import { companies, type CompanyRow } from './schema/company/companies';

export const readCompanies = prepared((db, { companyIds }: Slots<'companyIds'>) =>
  db.select().from(companies).where(inList(companies.id, companyIds)),
);

export async function readCompany(db: Queryable, companyId: string): Promise<CompanyRow> {
  return found(await readCompanies(db, { companyIds: [companyId] }));
}

/** Changes to a company's terms take turns on this lock. Take it before any member's. Punches never do. */
export async function lockCompany(tx: Transaction, companyId: string): Promise<CompanyRow> {
  const company = await lockCompanyEvenIfDeleted(tx, companyId);
  if (company.deletedAt !== null) throw new Refusal('forbidden');
  return company;
}

export async function lockCompanyEvenIfDeleted(
  tx: Transaction,
  companyId: string,
): Promise<CompanyRow> {
  return found(await tx.select().from(companies).where(eq(companies.id, companyId)).for('update'));
}

/**
 * Goes with any change of a company's pay rules, holidays, jobs, zones, types of leave, patterns or own
 * hours, which each process keeps for as long as the stamp stays. It locks the company. The stamp is
 * random, since a count would repeat after a backup is restored.
 */
export async function stampSharedTerms(tx: Transaction, companyId: string): Promise<void> {
  const termsStamp = randomInt(2 ** 47);
  await tx.update(companies).set({ termsStamp }).where(eq(companies.id, companyId));
}
