import type { LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { inTransaction, lockCompany, type Transaction } from '#db';
import type { Services } from '../../../services';
import { assertUnlocked } from '../../company/profile';

/** Runs a change to the terms of pay from a date, today by default, unless that day is locked. */
export function changeTermsFrom<Result>(
  { db, clock }: Services,
  companyId: string,
  date: LocalDate | undefined,
  change: (tx: Transaction, from: LocalDate) => Promise<Result>,
): Promise<Result> {
  return inTransaction(db, async (tx) => {
    const company = await lockCompany(tx, companyId);
    const from = date ?? wallClockOf(company.timeZone).dateAt(clock());
    assertUnlocked(company, from);
    return change(tx, from);
  });
}
