import type { MemberChanges } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany, type CompanyRow, type MemberRow, type Transaction } from '#db';
import { invalidInput } from '../../../refusal';
import { lastDayOf, lockMember } from '../../company/memberships';
import {
  changeSpells,
  endAccess,
  planSpells,
  setOnPayroll,
  setWorksShifts,
  type ChangeContext,
} from '../employment';
import { changeMembership } from './change-membership';

/** Changes a member's role, status and employment. Lock the company and the member first. */
export async function applyMemberChanges(
  tx: Transaction,
  stored: MemberRow,
  changes: MemberChanges,
  context: ChangeContext,
): Promise<void> {
  const company = await readCompany(tx, stored.companyId);
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(context.now);
  const before = { ...stored, leftOn: lastDayOf(stored, wallClock) };
  const { status, ...dates } = planSpells(before, changes, today);
  await changeSpells(tx, company, before, dates, context.now);

  const isRestored = before.status === 'removed' && changes.status === 'active';
  const { role = isRestored ? 'employee' : before.role, supervises } = changes;
  if (supervises?.length && role !== 'supervisor')
    throw invalidInput({
      field: 'supervises',
      message: 'Only a supervisor has teams to supervise',
    });
  const keepsLastDay = Boolean(changes.leftOn);
  await changeMembership(tx, before, { status, role, supervises, keepsLastDay }, context);

  const after = await lockMember(tx, { companyId: company.id, memberId: before.id });
  await changeFromDate(tx, company, [after], changes, today);
  if (dates.leftOn && dates.leftOn < today) await endAccess(tx, company, context.now);
}

export async function changeFromDate(
  tx: Transaction,
  company: CompanyRow,
  rows: readonly MemberRow[],
  changes: Pick<MemberChanges, 'worksShifts' | 'onPayroll' | 'from'>,
  today: LocalDate,
): Promise<void> {
  const { worksShifts, onPayroll, from = today } = changes;
  if (worksShifts !== undefined) await setWorksShifts(tx, company, rows, { worksShifts, from });
  if (onPayroll !== undefined) await setOnPayroll(tx, company, rows, { onPayroll, from });
}
