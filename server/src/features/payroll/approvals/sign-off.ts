import type { DateRange, Instant } from '@attendance/domain/calendar';
import { needsSigning, type SignOffKind } from '@attendance/domain/timesheets';
import { insertAll, newId, signOffs, type SignOffRow, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { record } from '../../identity/writes';
import type { CheckedDay } from './check-days';

type Stamps = SignOffRow['stamps'];

/** Null if no day waits. A day that is signed keeps its signer, and a blank one is signed as blank. */
export function stampsToSign(kind: SignOffKind, days: readonly CheckedDay[]): Stamps | null {
  if (!days.some((day) => needsSigning(day[kind].state))) return null;
  return days.map((day) => (['signed', 'locked'].includes(day[kind].state) ? null : day.stamp));
}

export async function signOff(
  tx: Transaction,
  kind: SignOffKind,
  { companyId, memberId: signerId }: MemberKey,
  range: DateRange,
  stampsByMember: ReadonlyMap<string, Stamps | null>,
  at: Instant,
): Promise<void> {
  const rows: SignOffRow[] = [];
  for (const [memberId, stamps] of stampsByMember) {
    if (!stamps) continue;
    rows.push({ ...range, companyId, memberId, id: newId(at), kind, signerId, at, stamps });
    record(tx, 'timesheet', { ...range, companyId, memberId });
  }
  await insertAll(tx, signOffs, rows);
}
