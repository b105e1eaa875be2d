import { and, eq, inArray } from 'drizzle-orm';
import { members, type MemberRow, type Queryable } from '#db';

/** Every company that the person is or was in. */
export async function companyIdsOf(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: members.companyId })
    .from(members)
    .where(eq(members.userId, userId))
    .orderBy(members.companyId);
  return rows.map(({ id }) => id);
}

/** Their member in a company, and any rows that were linked into it. */
export async function memberRowsOf(
  db: Queryable,
  userId: string,
  companyId: string,
): Promise<MemberRow[]> {
  const ofCompany = eq(members.companyId, companyId);
  const own = await db
    .select()
    .from(members)
    .where(and(ofCompany, eq(members.userId, userId)));
  const ownIds = own.map(({ id }) => id);
  const linked = await db
    .select()
    .from(members)
    .where(and(ofCompany, inArray(members.linkedTo, ownIds)));
  return [...own, ...linked];
}
