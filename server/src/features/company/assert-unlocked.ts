import type { LocalDate } from '@attendance/domain/calendar';
import type { CompanyRow } from '../../db';
import { Refusal } from '../../refusal';

export function assertUnlocked({ lockedThrough }: CompanyRow, date: LocalDate): void {
  if (lockedThrough && date <= lockedThrough) {
    throw new Refusal('period_locked', { detail: `Days up to ${lockedThrough} are locked.` });
  }
}
