import {
  isInSpells,
  type EmploymentSpell,
  type LineKind,
  type PayDay,
} from '@attendance/domain/pay';
import type { CompanyRow, Queryable } from '#db';
import { periodLocked } from '../../company/profile';
import { briefFiguresOf } from '../figures';
import { firstUnlockedDate } from './first-unlocked-date';

type Spells = readonly EmploymentSpell[];

const NEEDS_EMPLOYMENT: readonly LineKind[] = ['salary', 'leave', 'paid_holiday', 'paid_rest_day'];

/** Refuses dates of employment that would add to a locked day, take from it, or disown its work. */
export async function assertEmploymentUnlocked(
  db: Queryable,
  company: CompanyRow,
  memberId: string,
  spells: Record<'before' | 'after', Spells>,
): Promise<void> {
  if (!company.lockedThrough) return;
  const neverLocked = { ...company, lockedThrough: null };
  const range = { from: await firstUnlockedDate(db, neverLocked), to: company.lockedThrough };
  if (range.from > range.to) return;

  async function daysOf(asIf: CompanyRow, supposed?: Spells): Promise<PayDay[]> {
    const scope = { memberIds: [memberId], overrides: { spells: supposed } };
    for await (const { days } of briefFiguresOf(db, asIf, range, scope)) return days;
    return [];
  }
  const stored = await daysOf(company);
  // Terms entered since the lock also set the stored days apart from these, and are not at issue.
  const before = await daysOf(neverLocked, spells.before);
  const after = await daysOf(neverLocked, spells.after);

  const wouldChange = stored.some((day, index) => {
    const isDisowned =
      day.workedMinutes > 0 &&
      isInSpells(spells.before, day.date) &&
      !isInSpells(spells.after, day.date);
    return isDisowned || ![day, before[index]].map(codesOf).includes(codesOf(after[index]));
  });
  if (wouldChange) throw periodLocked(company);
}

function codesOf(day: PayDay | undefined): string {
  const items = day?.lines.map(({ item }) => item) ?? [];
  return items.flatMap(({ kind, code }) => (NEEDS_EMPLOYMENT.includes(kind) ? code : [])).join();
}
