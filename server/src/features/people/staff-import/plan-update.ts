import { STAFF_DETAILS, type ImportedRow } from '@attendance/contract';
import type { WholeRate } from '@attendance/domain/pay';
import type { MemberDetails } from '../members';
import { addressesOf, isSamePayrollId } from './matching/spellings';
import type { ListedPerson } from './reading/read-person';

export interface PlannedRow extends ImportedRow, Pick<ListedPerson, 'nameParts'> {
  member?: MemberDetails;
  exempt: boolean;
  /** Set once its team exists. */
  teamId?: string;
  /** The address to store on the member's row, if that changes. */
  newAddress?: string | null;
}

/** An empty cell changes nothing, and neither does a list change the address of an account. */
export function planUpdate(
  person: ListedPerson,
  member: MemberDetails & Pick<ImportedRow, 'team'>,
  wage: { stored: WholeRate; listed: WholeRate },
  isConfirmed: boolean,
): PlannedRow {
  const { displayName, payrollId, team, hiredOn } = member;
  const staysRemoved = member.status === 'removed';
  const now = {
    displayName,
    payrollId,
    team,
    hiredOn,
    ...wage.stored,
    email: member.accountEmail ?? member.email,
  };
  const next = {
    displayName: isConfirmed || person.payrollId || person.email ? person.displayName : displayName,
    email: member.accountEmail ?? person.email ?? member.email,
    // Someone removed gets no raise, but may need a first rate for the shifts that they worked.
    ...(staysRemoved && (now.hourlyRate ?? now.monthlySalary) ? wage.stored : wage.listed),
    payrollId: payrollIdAfter(payrollId, person.payrollId),
    team: person.team ?? team,
    // A list may still have the first hire date of someone who left and came back.
    hiredOn:
      person.hiredOn && person.hiredOn > (member.earlierSpells?.at(-1)?.leftOn ?? '')
        ? person.hiredOn
        : hiredOn,
  };
  const changed = STAFF_DETAILS.filter((detail) => next[detail] !== now[detail]);
  // Beside an account's own, a confirmed address is kept so that the next import need not ask.
  const isNewAddress =
    person.email !== null &&
    !addressesOf(member).includes(person.email) &&
    (isConfirmed || !member.accountEmail);
  return {
    ...next,
    member,
    staysRemoved,
    row: person.row,
    nameParts: person.nameParts,
    newAddress: isNewAddress ? person.email : null,
    outcome: changed.length > 0 || isNewAddress ? 'updated' : 'unchanged',
    before: Object.fromEntries(changed.map((detail) => [detail, now[detail]])),
  };
}

/** An address or a payroll id names one member, so a removed double keeps its own until it is merged. */
export function withoutDetailsOf(
  double: MemberDetails | undefined,
  person: ListedPerson,
): ListedPerson {
  if (!double) return person;
  const { email, payrollId } = person;
  return {
    ...person,
    email: email && addressesOf(double).includes(email) ? null : email,
    payrollId: payrollId === double.payrollId ? null : payrollId,
  };
}

/** Of two spellings of one id, the one that still has its zeros. */
function payrollIdAfter(stored: string | null, listed: string | null): string | null {
  if (!stored || !listed) return stored ?? listed;
  return isSamePayrollId(stored, listed) && stored.length >= listed.length ? stored : listed;
}
