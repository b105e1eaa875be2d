import type { MemberStatus } from '@attendance/contract';
import { isDuring, type DateRange, type OpenSpan, type Span } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';
import {
  employments,
  matching,
  memberRead,
  members,
  ofMembers,
  type CompanyRow,
  type MemberRow,
  type MemberSlots,
  type Queryable,
  type Slots,
} from '#db';
import { paced, Turn } from '../../../pacing/paced';
import { spellColumns, withinSpells, type SpellDates } from './spells';

export interface EmployedPerson
  extends SpellDates, Pick<MemberRow, 'id' | 'displayName' | 'role' | 'worksShifts' | 'joinedAt'> {
  /** When they are employed and work shifts. Only those that reach into the range. */
  employments: OpenSpan[];
}

const readRows = memberRead((db, which: MemberSlots & Slots<keyof Span, 'status'>) => {
  const { companyId, id, displayName, role, worksShifts, joinedAt } = members;
  const { startAt, endAt } = employments;
  return db
    .select({
      memberId: id,
      member: { id, displayName, role, worksShifts, joinedAt, ...spellColumns },
      span: { startAt, endAt },
    })
    .from(members)
    .leftJoin(
      employments,
      matching(
        employments,
        { companyId, memberId: id },
        lt(startAt, which.endAt),
        or(isNull(endAt), gt(endAt, which.startAt)),
      ),
    )
    .where(
      and(
        ofMembers(which, { companyId, memberId: id }),
        which.status && eq(members.status, which.status),
      ),
    );
});

export async function readPeople(
  db: Queryable,
  company: Pick<CompanyRow, 'id' | 'timeZone'>,
  range: DateRange,
  only: { memberIds?: readonly string[]; status?: MemberStatus } = {},
): Promise<AsyncIterable<EmployedPerson>> {
  const wallClock = wallClockOf(company.timeZone);
  const asked = wallClock.spanOf(range);
  const people = new Map<string, EmployedPerson>();
  const rows = await readRows(db, { companyId: company.id, ...asked, ...only });
  const turn = new Turn();
  for (const { member, span } of rows) {
    if (turn.isUp) await turn.giveWay();
    const person: EmployedPerson =
      people.get(member.id) ?? Object.assign(member, { employments: [] });
    for (const part of span ? withinSpells(span, member, wallClock) : [])
      if (isDuring(asked, part)) person.employments.push(part);
    people.set(member.id, person);
  }
  return paced([...people.values()]);
}
