import type { EmploymentSpell } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany, type MemberRow, type Transaction } from '#db';
import { invalidInput } from '../../../refusal';
import { spellOf } from '../../payroll/figures';
import { assertEmploymentUnlocked } from '../../payroll/lock';

export function assertHiredFirst({ hiredOn, leftOn }: Partial<EmploymentSpell>): void {
  if (!hiredOn || !leftOn || hiredOn <= leftOn) return;
  const message = 'The last day is before the hire date';
  throw invalidInput({ field: 'leftOn', reason: 'left_before_hired', message });
}

/** Call it with the company locked. */
export async function assertDatesMayChange(
  tx: Transaction,
  member: MemberRow,
  { hiredOn = member.hiredOn, leftOn = member.leftOn }: Partial<EmploymentSpell>,
): Promise<void> {
  if (hiredOn === member.hiredOn && leftOn === member.leftOn) return;
  assertHiredFirst({ hiredOn, leftOn });
  const company = await readCompany(tx, member.companyId);
  const wallClock = wallClockOf(company.timeZone);
  await assertEmploymentUnlocked(tx, company, member.id, {
    before: [spellOf(member, wallClock)],
    after: [spellOf({ ...member, hiredOn, leftOn }, wallClock)],
  });
}
