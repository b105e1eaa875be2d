import type { DateRange } from '@attendance/domain/calendar';
import { isStandardType, STANDARD_LEAVE_TYPES, type LeaveRecord } from '@attendance/domain/leave';
import { and, getTableColumns, gte, inArray, lte, type SQL } from 'drizzle-orm';
import {
  isForEveryone,
  leaveRecords,
  leaveTypes,
  matching,
  memberRead,
  ofMembers,
  type MemberSlots,
  type Queryable,
  type Slots,
} from '#db';

export type LeaveScope = DateRange & { companyId: string; memberIds?: readonly string[] };
type LeaveSlots = MemberSlots & Slots<keyof DateRange>;

/** Open or approved, with a date in the range. */
export function isLeaveInForce(which: LeaveScope | LeaveSlots): SQL | undefined {
  return and(
    ofMembers(which, leaveRecords),
    inArray(leaveRecords.status, ['open', 'approved']),
    gte(leaveRecords.to, which.from),
    lte(leaveRecords.from, which.to),
  );
}

const readRows = memberRead((db, which: LeaveSlots) => {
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
    .from(leaveRecords, { forceIndex: isForEveryone(which) ? 'by_end' : 'by_member' })
    .leftJoin(leaveTypes, matching(leaveTypes, { companyId: leaveRecords.companyId, id: typeId }))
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
