import type { Instant } from '@attendance/domain/calendar';
import { members, type CompanyRow, type Queryable, type Transaction } from '#db';
import { invalidInput } from '../../../refusal';
import { recheckEmployment } from '../../clock/shifts';
import { isMember, spellsOf, type SpellDates } from '../../company/memberships';
import { assertEmploymentUnlocked } from '../../payroll/lock';

type DatedMember = SpellDates & { id: string };

export function assertHiredFirst({ hiredOn, leftOn }: Partial<SpellDates>): void {
  if (!hiredOn || !leftOn || hiredOn <= leftOn) return;
  const message = 'The last day is before the hire date';
  throw invalidInput({ field: 'leftOn', reason: 'left_before_hired', message });
}

export async function assertSpellsMayChange(
  db: Queryable,
  company: CompanyRow,
  before: DatedMember,
  after: SpellDates,
): Promise<void> {
  assertHiredFirst(after);
  const previous = after.earlierSpells?.at(-1);
  if (previous && (after.hiredOn ?? previous.leftOn) <= previous.leftOn) {
    const message = `Give the day on which they came back, after leaving on ${previous.leftOn}`;
    throw invalidInput({ field: 'hiredOn', reason: 'hired_before_return', message });
  }
  await assertEmploymentUnlocked(db, company, before.id, {
    before: spellsOf(before),
    after: spellsOf(after),
  });
}

/** Lock the company and the member first. */
export async function changeSpells(
  tx: Transaction,
  company: CompanyRow,
  before: DatedMember & { inactiveSince: Instant | null },
  after: SpellDates,
  now: Instant,
): Promise<void> {
  if (after.hiredOn === before.hiredOn && after.leftOn === before.leftOn) return;
  await assertSpellsMayChange(tx, company, before, after);
  await tx
    .update(members)
    .set({ ...after, inactiveSince: before.inactiveSince && now })
    .where(isMember({ companyId: company.id, memberId: before.id }));
  await recheckEmployment(tx, company, [before.id], now);
}
