import { eq, type SQL } from 'drizzle-orm';
import { matching, schedulePatterns, type Queryable } from '#db';
import { found } from '../../../refusal';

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
