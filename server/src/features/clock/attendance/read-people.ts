import type { MemberStatus } from '@attendance/contract';
import type { OpenSpan, Span } from '@attendance/domain/calendar';
import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';
import { employments, inList, matching, members, prepared, type Queryable, type Slots } from '#db';

interface EmployedPerson {
  id: string;
  displayName: string;
  /** Those that reach into the span. A manager has none. */
  employments: OpenSpan[];
}

const readRows = prepared((db, which: Slots<'companyId' | keyof Span, 'memberIds' | 'status'>) => {
  const { companyId, memberIds, status } = which;
  const { startAt, endAt } = employments;
  return db
    .select({ id: members.id, displayName: members.displayName, startAt, endAt })
    .from(members)
    .leftJoin(
      employments,
      matching(
        employments,
        { companyId, memberId: members.id },
        lt(startAt, which.endAt),
        or(isNull(endAt), gt(endAt, which.startAt)),
      ),
    )
    .where(
      and(
        eq(members.companyId, companyId),
        memberIds && inList(members.id, memberIds),
        status && eq(members.status, status),
      ),
    );
});

export async function readPeople(
  db: Queryable,
  companyId: string,
  span: Span,
  only: { memberIds?: readonly string[]; status?: MemberStatus } = {},
): Promise<EmployedPerson[]> {
  const rows = await readRows(db, { companyId, ...span, ...only });
  const people = new Map<string, EmployedPerson>();
  for (const row of rows) {
    const person = people.get(row.id) ?? {
      id: row.id,
      displayName: row.displayName,
      employments: [],
    };
    if (row.startAt !== null) person.employments.push({ startAt: row.startAt, endAt: row.endAt });
    people.set(row.id, person);
  }
  return [...people.values()];
}
