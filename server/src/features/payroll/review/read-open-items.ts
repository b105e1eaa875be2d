import { MAX_REVIEW_ITEMS } from '@attendance/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import {
  alerts,
  members,
  shiftRequests,
  shifts,
  type AlertRow,
  type MemberRow,
  type Queryable,
  type RequestRow,
  type ShiftRow,
} from '../../../db';
import type { MemberEvent } from '../../clock/corrections';
import { isOpenRefusal, isOpenRequest } from '../../clock/requests';

type About = MemberEvent & Pick<MemberRow, 'lockedUntil'> & { id: string; employee: string };

export type FlaggedShift = About & { kind: 'shift'; shift: ShiftRow };

/** Something at a point in time that awaits a decision. */
export type OpenItem =
  | FlaggedShift
  | (About & { kind: 'refused_punch'; details: AlertRow['details'] })
  | (About & { kind: 'request'; request: RequestRow; shift: ShiftRow | null });

const person = {
  memberId: members.id,
  employee: members.displayName,
  lockedUntil: members.lockedUntil,
};

function isOwnerOf(table: typeof shifts | typeof alerts | typeof shiftRequests): SQL | undefined {
  return and(eq(members.companyId, table.companyId), eq(members.id, table.memberId));
}

function isFlagged(companyId: string): SQL | undefined {
  return and(eq(shifts.companyId, companyId), eq(shifts.needsReview, true));
}

export async function countOpenItems(db: Queryable, companyId: string): Promise<number> {
  const [flagged, refusedPunches, requests] = await Promise.all([
    db.$count(shifts, isFlagged(companyId)),
    db.$count(alerts, isOpenRefusal(companyId)),
    db.$count(shiftRequests, isOpenRequest(companyId)),
  ]);
  return flagged + refusedPunches + requests;
}

/** The oldest of each kind. */
export async function readOpenItems(db: Queryable, companyId: string): Promise<OpenItem[]> {
  const kinds = await Promise.all([
    readRequests(db, companyId),
    readFlaggedShifts(db, companyId),
    readRefusedPunches(db, companyId),
  ]);
  return kinds.flat();
}

export async function readFlaggedShifts(
  db: Queryable,
  companyId: string,
  which?: SQL,
): Promise<FlaggedShift[]> {
  const rows = await db
    .select({ ...person, id: shifts.id, at: shifts.startAt, shift: shifts })
    .from(shifts, { forceIndex: 'by_review' })
    .innerJoin(members, isOwnerOf(shifts))
    .where(and(isFlagged(companyId), which))
    .orderBy(shifts.startAt, shifts.id)
    .limit(MAX_REVIEW_ITEMS);
  return rows.map((row) => ({ ...row, kind: 'shift' }));
}

async function readRefusedPunches(db: Queryable, companyId: string): Promise<OpenItem[]> {
  const rows = await db
    .select({ ...person, id: alerts.id, at: alerts.at, details: alerts.details })
    .from(alerts, { forceIndex: 'by_review' })
    .innerJoin(members, isOwnerOf(alerts))
    .where(isOpenRefusal(companyId))
    .orderBy(alerts.at, alerts.id)
    .limit(MAX_REVIEW_ITEMS);
  return rows.map((row) => ({ ...row, kind: 'refused_punch' }));
}

async function readRequests(db: Queryable, companyId: string): Promise<OpenItem[]> {
  const rows = await db
    .select({ ...person, id: shiftRequests.id, request: shiftRequests, shift: shifts })
    .from(shiftRequests)
    .innerJoin(members, isOwnerOf(shiftRequests))
    .leftJoin(shifts, and(eq(shifts.companyId, companyId), eq(shifts.id, shiftRequests.shiftId)))
    .where(isOpenRequest(companyId))
    .orderBy(shiftRequests.at, shiftRequests.id)
    .limit(MAX_REVIEW_ITEMS);
  return rows.map((row) => ({
    ...row,
    kind: 'request',
    at: row.request.punchAt ?? row.request.at,
  }));
}
