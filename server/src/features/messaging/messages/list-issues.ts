import { may, type Issue } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import { and, desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm';
import { issues, matching, members, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { ROWS_FOR_A_PAGE, toPage } from '../../../lib/page';
import { isAuthorOf, presentAuthorship } from './authorship';

export const listIssues: UseCase<'listIssues'> = async ({ db }, { caller, query }) => {
  const inView = and(
    eq(issues.companyId, caller.companyId),
    may(caller, 'messages.manage')
      ? undefined
      : eq(issues.authorId, caller.apiKeyId ?? caller.memberId),
    query.status && eq(issues.status, query.status),
    query.cursor ? lt(issues.id, query.cursor) : undefined,
  );
  return toPage(await findIssues(db, inView, ROWS_FOR_A_PAGE));
};

export function isIssue(companyId: string, id: string): SQL | undefined {
  return matching(issues, { companyId, id });
}

export async function findIssues(
  db: Queryable,
  which: SQL | undefined,
  limit = 1,
): Promise<Issue[]> {
  const rows = await db
    .select({ ...getTableColumns(issues), authorName: members.displayName })
    .from(issues)
    .leftJoin(members, isAuthorOf(issues))
    .where(which)
    .orderBy(desc(issues.id))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    ...presentAuthorship(row),
    updatedAt: toIso(row.updatedAt),
  }));
}
