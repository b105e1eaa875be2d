import type { Unsettled } from '@attendance/contract';
import { payPeriodOn, type DateRange, type Instant } from '@attendance/domain/calendar';
import type { PayShift } from '@attendance/domain/pay';
import { needsSigning } from '@attendance/domain/timesheets';
import type { CompanyRow, Queryable } from '#db';
import { loadDayChecker } from '../approvals';
import type { MemberFigures } from '../figures';

interface SignOffTally {
  counts: NonNullable<Unsettled['signOffs']>;
  add(figures: MemberFigures<PayShift>): void;
}

/** Null in a company that has neither approvals nor confirmations. */
export async function tallySignOffs(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
  among?: readonly string[],
): Promise<SignOffTally | null> {
  const { approvals, asksConfirmation, payCycles } = company;
  if (approvals === 'off' && !asksConfirmation) return null;
  const check = await loadDayChecker(db, company, range, now, among);
  const counts: SignOffTally['counts'] = {
    unapproved: 0,
    changed: 0,
    unconfirmed: 0,
    firstUnapproved: null,
  };

  function add(figures: MemberFigures<PayShift>): void {
    const days = check(figures);
    if (asksConfirmation && days.some(({ confirmation }) => needsSigning(confirmation.state)))
      counts.unconfirmed++;
    const date = days.find(({ approval }) => needsSigning(approval.state))?.day.date;
    if (!date || approvals === 'off') return;
    counts.unapproved++;
    if (days.some(({ approval }) => approval.state === 'changed')) counts.changed++;
    if (!counts.firstUnapproved || date < counts.firstUnapproved.from)
      counts.firstUnapproved = payPeriodOn(payCycles ?? [], date);
  }
  return { counts, add };
}
