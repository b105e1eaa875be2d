import { firstDayChanged, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { lockCompany, type TermSubject, type Transaction } from '#db';
import type { MemberCaller } from '../../../callers';
import type { WriteRequest } from '../../../feature';
import type { Services } from '../../../services';
import { assertMembers } from '../../company/memberships';
import { assertUnlocked } from '../../company/profile';
import { assertSeen, writeOnce } from '../../identity/writes';
import { readTermRevision, reviseTerms } from './term-revisions';

export interface TermsChange {
  /** Today, if left out. */
  from?: LocalDate;
  replaces?: LocalDate;
  /** What gets a new revision. The request's is checked against the first subject and owner. */
  subjects?: TermSubject[];
  /** The company, if left out. */
  memberIds?: readonly string[];
}

/** Runs a change to the terms of pay, once, unless its first day is locked. */
export function changeTerms<Result extends string | void>(
  services: Services,
  request: WriteRequest<MemberCaller>,
  { from: date, replaces, subjects, memberIds }: TermsChange,
  change: (tx: Transaction, from: LocalDate) => Promise<Result>,
): Promise<Result> {
  return writeOnce(services, request, async (tx) => {
    const company = await lockCompany(tx, request.caller.companyId);
    const from = date ?? wallClockOf(company.timeZone).dateAt(services.clock());
    assertUnlocked(company, firstDayChanged({ from, replaces }));
    if (memberIds) await assertMembers(tx, company.id, memberIds);
    if (subjects?.[0]) {
      assertSeen(
        { revision: await readTermRevision(tx, company.id, subjects[0], memberIds?.[0]) },
        request,
      );
      await reviseTerms(tx, company.id, subjects, memberIds);
    }
    return change(tx, from);
  });
}
