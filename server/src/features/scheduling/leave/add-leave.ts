import type { AlertKind } from '@attendance/contract';
import { datesIn, type DateRange, type Instant } from '@attendance/domain/calendar';
import type { LeaveRecord } from '@attendance/domain/leave';
import { insertAll, leaveRecords, newId, type LeaveRow, type Transaction } from '#db';
import type { MemberCaller, MemberKey } from '../../../callers';
import { record, type AuditedRow } from '../../identity/writes';
import { raiseAlerts, type NewAlert } from '../../messaging/alerts';
import { daySubject, reviseTerms } from '../../terms/dated-terms';

interface NewLeave extends DateRange {
  /** All within the range, on dates that are free. */
  records: readonly LeaveRecord[];
  note?: string;
}

/** Hold the company's row. Stores leave, tells whoever must know, and returns the records' ids. */
export async function addLeave(
  tx: Transaction,
  { companyId, memberId: callerId }: MemberCaller,
  { records, note, from, to }: NewLeave,
  now: Instant,
): Promise<string[]> {
  const rows = records.map(({ type, isApproved, ...extent }) => ({
    ...extent,
    companyId,
    id: newId(now),
    typeId: type.id,
    reason: note,
    createdAt: now,
    ...(isApproved
      ? { status: 'approved' as const, decidedAt: now, deciderId: callerId }
      : { status: 'open' as const, wasAsked: true }),
  }));
  await insertAll(tx, leaveRecords, rows);
  for (const row of rows) record(tx, 'leave', auditedLeave(row));

  const onePerPerson = [...new Map(rows.map((row) => [row.memberId, row])).values()];
  const alerts = onePerPerson
    .filter(({ status, memberId }) => status === 'open' || memberId !== callerId)
    .map((row) =>
      leaveAlert(
        row.status === 'open' ? 'leave_requested' : 'leave_entered',
        { ...row, from, to },
        now,
      ),
    );
  await raiseAlerts(tx, alerts, now);
  return rows.map(({ id }) => id);
}

/** It holds no type, so that nothing made from it can name an illness. */
export function leaveAlert(
  kind: AlertKind & `leave_${string}`,
  { companyId, memberId, from, to }: MemberKey & DateRange,
  now: Instant,
): NewAlert {
  return { companyId, memberId, kind, shiftId: null, at: now, details: { from, to } };
}

/** So that a form which was opened on one of these days does not overwrite the change unseen. */
export function reviseDays(tx: Transaction, leave: MemberKey & DateRange): Promise<void> {
  return reviseTerms(tx, leave.companyId, datesIn(leave).map(daySubject), [leave.memberId]);
}

/** Without the asker's words, which may tell of an illness. */
export function auditedLeave(
  leave: MemberKey &
    Pick<LeaveRow, 'id' | 'typeId' | 'from' | 'to' | 'minutes' | 'status'> & {
      note?: string | null;
    },
): AuditedRow {
  const { companyId, memberId, id, typeId, from, to, minutes, note } = leave;
  const status = leave.status === 'open' ? 'open' : undefined;
  return { companyId, memberId, id, typeId, from, to, minutes, status, reason: note };
}
