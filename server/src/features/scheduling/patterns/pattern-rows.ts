import type { LocalDate } from '@attendance/domain/calendar';
import { planOfCycle, type Cycle } from '@attendance/domain/schedules';
import { and, eq, gte, type SQL } from 'drizzle-orm';
import { matching, schedulePatterns, schedulePlans, type Queryable, type Transaction } from '#db';
import { found } from '../../../refusal';
import { ownedBy, putPlans, type Owners } from '../schedules';

/** The company's patterns that are not archived, or the one with this id. */
export function isPattern(companyId: string, id?: string): SQL | undefined {
  return matching(
    schedulePatterns,
    { companyId, archived: false },
    id ? eq(schedulePatterns.id, id) : undefined,
  );
}

export async function findPattern(
  db: Queryable,
  companyId: string,
  id: string,
): Promise<typeof schedulePatterns.$inferSelect> {
  return found(await db.select().from(schedulePatterns).where(isPattern(companyId, id)));
}

/** Archived ones too, since past days still name them. */
export async function patternNames(db: Queryable, companyId: string): Promise<Map<string, string>> {
  const rows = await db
    .select()
    .from(schedulePatterns)
    .where(eq(schedulePatterns.companyId, companyId));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export function patternAsOwner(companyId: string, id: string): Required<Owners> {
  return { companyId, scope: 'pattern', ownerIds: [id] };
}

/** The pattern has these days from the date on, in place of any edit that was waiting. */
export async function putPatternDays(
  tx: Transaction,
  pattern: Required<Owners>,
  from: LocalDate,
  days: Cycle,
): Promise<void> {
  await tx.delete(schedulePlans).where(and(ownedBy(pattern), gte(schedulePlans.from, from)));
  await putPlans(tx, pattern, from, planOfCycle(days));
}
