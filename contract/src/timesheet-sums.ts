import { Tally } from '@attendance/domain/pay';
import { needsSigning } from '@attendance/domain/timesheets';
import type { TimesheetRow, TimesheetSums } from './routes/payroll/approvals';

export type Standing = 'to_check' | 'ready' | 'approved' | 'locked' | null;

export function standingOf({ notes, approval }: TimesheetRow): Standing {
  if (notes.some(({ needsLook }) => needsLook)) return 'to_check';
  if (needsSigning(approval)) return 'ready';
  if (approval === 'signed') return 'approved';
  return approval === 'locked' ? 'locked' : null;
}

/** Adds rows up: on a device that has them all, and otherwise on the server. */
export class TimesheetTally {
  private readonly totals = new Tally();
  private readonly worked: number[] = [];
  private readonly counts = { daysToCheck: 0, due: 0, approved: 0, ready: 0 };

  constructor(private readonly mayApprove: (memberId: string) => boolean) {}

  add(row: TimesheetRow): void {
    const { counts, worked } = this;
    const standing = standingOf(row);
    this.totals.add(row);
    row.worked.forEach((minutes, index) => (worked[index] = (worked[index] ?? 0) + minutes));
    counts.daysToCheck += row.notes.filter(({ needsLook }) => needsLook).length;
    if (standing && standing !== 'locked') counts.due++;
    if (standing === 'approved') counts.approved++;
    if (standing === 'ready' && this.mayApprove(row.memberId)) counts.ready++;
  }

  sums(): TimesheetSums {
    return { ...this.totals.totals(), ...this.counts, worked: this.worked };
  }
}
