import type { DateRange } from '@attendance/domain/calendar';
import { isStandardType, STANDARD_LEAVE_TYPES, type LeaveRecord } from '@attendance/domain/leave';
import { getTableColumns, gte, inArray, lte, type SQL } from 'drizzle-orm';
import {
  inList,
  leaveRecords,
  leaveTypes,
  matching,
  prepared,
  type Queryable,
  type Slots,
} from '#db';

export type LeaveScope = DateRange & { companyId: string; memberIds?: readonly string[] };
type LeaveSlots = Slots<'companyId' | keyof DateRange, 'memberIds'>;

/** Open or approved, with a date in the range. */
export function isLeaveInForce({
  companyId,
  memberIds,
  from,
  to,
}: LeaveScope | LeaveSlots): SQL | undefined {
  return matching(
    leaveRecords,
    { companyId },
    inArray(leaveRecords.status, ['open', 'approved']),
    memberIds && inList(leaveRecords.memberId, memberIds),
    gte(leaveRecords.to, from),
    lte(leaveRecords.from, to),
  );
}

const readRows = prepared((db, which: LeaveSlots) => {
  const { memberId, from, to, minutes, assumed, status, typeId } = leaveRecords;
  return db
    .select({
      memberId,
      from,
      to,
      minutes,
      assumed,
      status,
      typeId,
      type: getTableColumns(leaveTypes),
    })
    .from(leaveRecords, { forceIndex: which.memberIds ? 'by_member' : 'by_end' })
    .leftJoin(leaveTypes, matching(leaveTypes, { companyId: which.companyId, id: typeId }))
    .where(isLeaveInForce(which));
});

export async function readLeaveInForce(
  db: Queryable,
  { companyId, memberIds, from, to }: LeaveScope,
): Promise<LeaveRecord[]> {
  const rows = await readRows(db, { companyId, memberIds, from, to });
  return rows.map(({ status, typeId, type, ...extent }) => ({
    ...extent,
    type: type ?? STANDARD_LEAVE_TYPES[isStandardType(typeId) ? typeId : 'leave'],
    isApproved: status === 'approved',
  }));
}
