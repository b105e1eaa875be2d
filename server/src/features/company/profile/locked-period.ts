import { addDays, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import type { CompanyRow } from '#db';
import { Refusal } from '../../../refusal';

export function periodLocked({ lockedThrough }: CompanyRow): Refusal {
  return new Refusal('period_locked', { detail: `Days up to ${lockedThrough} are locked.` });
}

export function assertUnlocked(company: CompanyRow, date: LocalDate): void {
  if (company.lockedThrough && date <= company.lockedThrough) throw periodLocked(company);
}

export function lockedPartOf(
  { lockedThrough }: CompanyRow,
  { from, to }: DateRange,
): DateRange | null {
  if (!lockedThrough || lockedThrough < from) return null;
  return { from, to: to < lockedThrough ? to : lockedThrough };
}

export function unlockedPartOf(company: CompanyRow, range: DateRange): DateRange | null {
  const locked = lockedPartOf(company, range);
  if (!locked) return range;
  return locked.to < range.to ? { from: addDays(locked.to, 1), to: range.to } : null;
}
