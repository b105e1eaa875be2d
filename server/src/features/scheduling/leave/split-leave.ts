import type { DateRange, Instant } from '@attendance/domain/calendar';
import type { LeaveRecord } from '@attendance/domain/leave';
import type { Schedules } from '@attendance/domain/schedules';
import { insertAll, leaveRecords, matching, newId, type LeaveRow, type Transaction } from '#db';
import { record } from '../../identity/writes';
import { loadHours } from '../schedules';
import { auditedLeave } from './add-leave';

export type LeavePart = DateRange & Partial<Pick<LeaveRow, 'typeId' | 'minutes'>>;

export async function saveLeave(
  tx: Transaction,
  { companyId, id, revision, ...leave }: LeaveRow,
): Promise<void> {
  await tx
    .update(leaveRecords)
    .set({ ...leave, revision: revision + 1 })
    .where(matching(leaveRecords, { companyId, id }));
}

/** Stores a copy of a record for each part but the first, which it returns for the record itself to become. */
export async function splitLeave(
  tx: Transaction,
  leave: LeaveRow,
  parts: readonly LeavePart[],
  now: Instant,
): Promise<LeavePart | undefined> {
  const hours = await loadHours(tx, leave.companyId, leave, [leave.memberId]);
  const [first, ...others] = parts.filter((part) => standsAlone(part, leave, hours));
  const copies = others.map((part) => ({ ...leave, ...part, id: newId(now), revision: 1 }));
  await insertAll(tx, leaveRecords, copies);
  for (const copy of copies) record(tx, 'leave', auditedLeave(copy));
  return first;
}

/** With its own minutes, a weekend cut from a week's leave would count in full, where it had counted as nothing. */
export function standsAlone(
  part: DateRange,
  whole: Pick<LeaveRecord, 'memberId' | 'from' | 'to' | 'minutes'>,
  hours: Schedules,
): boolean {
  const { memberId, minutes } = whole;
  return !minutes || hours.hasBlocksIn(memberId, part) || !hours.hasBlocksIn(memberId, whole);
}
