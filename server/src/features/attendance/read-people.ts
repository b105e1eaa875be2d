import type { OpenSpan } from '@attendance/domain/attendance';
import type { Span } from '@attendance/domain/calendar';
import { and, eq, gt, isNull, lt, or, type SQL } from 'drizzle-orm';
import { employments, members, selectPlain, type Queryable } from '../../db';

interface Person {
  id: string;
  displayName: string;
  /** Those that reach into the span. A manager has none. */
  employments: OpenSpan[];
}

export async function readPeople(
  db: Queryable,
  companyId: string,
  span: Span,
  only?: SQL,
): Promise<Person[]> {
  const { startAt, endAt } = employments;
  const rows = await selectPlain(
    db,
    { id: members.id, displayName: members.displayName, startAt, endAt },
    (select) =>
      select
        .from(members)
        .leftJoin(
          employments,
          and(
            eq(employments.companyId, companyId),
            eq(employments.memberId, members.id),
            lt(startAt, span.endAt),
            or(isNull(endAt), gt(endAt, span.startAt)),
          ),
        )
        .where(and(eq(members.companyId, companyId), only)),
  );

  const people = new Map<string, Person>();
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
