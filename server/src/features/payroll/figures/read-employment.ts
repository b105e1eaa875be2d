import {
  monthOf,
  type Instant,
  type LocalDate,
  type OpenSpan,
  type WallClock,
} from '@attendance/domain/calendar';
import type { Employment, PayCalendar } from '@attendance/domain/pay';
import { sql } from 'drizzle-orm';
import {
  employments,
  matching,
  memberRead,
  members,
  ofMembers,
  shifts,
  type MemberRow,
  type MemberSlots,
  type Queryable,
  type Slots,
} from '#db';
import {
  lastDayOf,
  spellColumns,
  spellsOf,
  withinSpells,
  type SpellDates,
} from '../../company/memberships';
import { startsOfUnpunchedSalaries } from '../../terms/rates';

export interface EmploymentRecords {
  /** The days that can earn a salary, leave or a paid holiday. */
  employment?: Employment;
  /** When they were employed and worked shifts, and so have a row whatever they earned. */
  employments: OpenSpan[];
}

const readRows = memberRead((db, { since, ...which }: MemberSlots & Slots<'since'>) => {
  const { companyId, id: memberId, joinedAt, inactiveSince, payrollChanges } = members;
  const firstStart = db
    .select({ startAt: shifts.startAt })
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(matching(shifts, { companyId, memberId, voided: false }))
    .orderBy(shifts.companyId, shifts.memberId, shifts.startAt)
    .limit(1);
  // Null for those added before any day that is asked about, whose first shift cannot matter.
  const recordedSince = sql<Instant | null>`if(${joinedAt} < ${since}, null, least(${joinedAt}, coalesce(${firstStart}, ${joinedAt})))`;
  const span = { startAt: employments.startAt, endAt: employments.endAt };
  return db
    .select({ memberId, ...spellColumns, inactiveSince, payrollChanges, recordedSince, span })
    .from(members, { forceIndex: 'PRIMARY' })
    .leftJoin(employments, matching(employments, { companyId, memberId }))
    .where(ofMembers(which, { companyId, memberId }));
});

export function toEmployment(
  member: SpellDates & Pick<MemberRow, 'inactiveSince' | 'payrollChanges'>,
  recordedFrom: LocalDate,
  wallClock: WallClock,
): Employment {
  const { hiredOn, earlierSpells, payrollChanges } = member;
  const spells = spellsOf({ hiredOn, earlierSpells, leftOn: lastDayOf(member, wallClock) });
  return { spells, recordedFrom, onPayroll: payrollChanges ?? [] };
}

export async function readEmployment(
  db: Queryable,
  people: { companyId: string; memberIds: readonly string[] },
  { wallClock, shiftSpan, reach, countedDays }: PayCalendar,
): Promise<Map<string, EmploymentRecords>> {
  const monthStartAt = (at: Instant): LocalDate => `${monthOf(wallClock.dateAt(at))}-01`;
  const records = new Map<string, EmploymentRecords>();
  const rows = await readRows(db, { ...people, since: shiftSpan.startAt });
  const firstDate = countedDays[0]?.date ?? reach.from;
  const memberIds = rows
    .filter(
      ({ recordedSince }) => recordedSince !== null && monthStartAt(recordedSince) > firstDate,
    )
    .map(({ memberId }) => memberId);
  const salaryStarts = await startsOfUnpunchedSalaries(db, { ...people, memberIds }, wallClock);
  for (const row of rows) {
    const { memberId, recordedSince, span } = row;
    const recordedFrom =
      recordedSince === null
        ? reach.from
        : (salaryStarts.get(memberId) ?? monthStartAt(recordedSince));
    records.set(memberId, {
      employment: toEmployment(row, recordedFrom, wallClock),
      employments: (records.get(memberId)?.employments ?? []).concat(
        span ? withinSpells(span, row, wallClock) : [],
      ),
    });
  }
  return records;
}
