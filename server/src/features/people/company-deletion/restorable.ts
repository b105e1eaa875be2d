import { may, RESTORE_DAYS, type Me } from '@attendance/contract';
import { DAY, type Instant, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { desc, eq, gt, type SQL } from 'drizzle-orm';
import { companies, matching, members, type CompanyRow, type Queryable } from '#db';

export const RESTORE_TIME = RESTORE_DAYS * DAY;

export function isRestorable(now: Instant): SQL {
  return gt(companies.deletedAt, now - RESTORE_TIME);
}

export function erasureDateOf({ timeZone, deletedAt }: CompanyRow): LocalDate {
  return wallClockOf(timeZone).dateAt(Number(deletedAt) + RESTORE_TIME);
}

export async function listDeletedCompanies(
  db: Queryable,
  userId: string,
  now: Instant,
): Promise<Me['deletedCompanies']> {
  const rows = await db
    .select({ company: companies, role: members.role })
    .from(members)
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(matching(members, { userId, inactiveBecause: 'company_deleted' }, isRestorable(now)))
    .orderBy(desc(companies.deletedAt));
  return rows.map(({ company, role }) => ({
    id: company.id,
    name: company.name,
    erasedOn: erasureDateOf(company),
    mayRestore: may({ role }, 'company.delete'),
  }));
}
