import { STAFF_DETAILS, type ImportedRow, type Reply } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import type { Queryable } from '#db';
import { ratesOn } from '../../terms/rates';
import { assertRoomFor, readMembers, type MemberDetails } from '../members';
import { isSamePayrollId, matchPeople } from './match-people';
import type { ListedPerson } from './read-person';
import type { StaffList } from './read-staff-list';

export interface PlannedRow extends ImportedRow {
  member?: MemberDetails;
}

export interface ImportPlan {
  rows: PlannedRow[];
  counts: Reply<'importMembers'>;
}

/** What each row of a list would do, or a refusal that names every problem. */
export async function planImport(
  db: Queryable,
  companyId: string,
  list: StaffList,
  today: LocalDate,
): Promise<ImportPlan> {
  const matches = await matchPeople(list, await readMembers(db, companyId));
  list.problems.assertNone();

  const rates = await ratesOn(db, companyId, today);
  const plan: ImportPlan = { rows: [], counts: { added: 0, updated: 0, unchanged: 0 } };
  for await (const person of list.people) {
    const member = matches.get(person);
    const row: PlannedRow = member
      ? planUpdate(person, member, rates.get(member.id) ?? null)
      : { ...person, outcome: 'added', before: {}, staysRemoved: false };
    plan.rows.push(row);
    plan.counts[row.outcome]++;
  }
  await assertRoomFor(db, companyId, plan.counts.added);
  return plan;
}

/** An empty cell changes nothing, and neither does a list change the address of an account. */
function planUpdate(
  person: ListedPerson,
  member: MemberDetails,
  hourlyRate: string | null,
): PlannedRow {
  const { displayName, payrollId } = member;
  const now = { displayName, payrollId, hourlyRate, email: member.accountEmail ?? member.email };
  const next = {
    displayName: person.payrollId || person.email ? person.displayName : displayName,
    email: member.accountEmail ?? person.email ?? member.email,
    hourlyRate: person.hourlyRate ?? hourlyRate,
    payrollId: payrollIdAfter(payrollId, person.payrollId),
  };
  const changed = STAFF_DETAILS.filter((detail) => next[detail] !== now[detail]);
  return {
    ...next,
    member,
    row: person.row,
    outcome: changed.length > 0 ? 'updated' : 'unchanged',
    before: Object.fromEntries(changed.map((detail) => [detail, now[detail]])),
    staysRemoved: member.status === 'removed',
  };
}

/** Of two spellings of one id, the one that still has its zeros. */
function payrollIdAfter(stored: string | null, listed: string | null): string | null {
  if (!stored || !listed) return stored ?? listed;
  return isSamePayrollId(stored, listed) && stored.length >= listed.length ? stored : listed;
}
