import { MAX_REVIEW_ITEMS } from '@attendance/contract';
import type { PunchKind } from '@attendance/domain/punches';
import { and, type SQL } from 'drizzle-orm';
import {
  matching,
  members,
  punches,
  shiftRequests,
  shifts,
  type MemberRow,
  type Queryable,
  type RequestRow,
  type ShiftRow,
} from '#db';
import type { Reach } from '../../../callers';
import type { MemberEvent } from '../../clock/corrections';
import { isOpenRefusal } from '../../clock/punches';
import { isOpenRequest } from '../../clock/requests';
import { isInReach } from '../../company/memberships';

type About = MemberEvent & Pick<MemberRow, 'lockedUntil'> & { id: string; employee: string };

export type FlaggedShift = About & { kind: 'shift'; shift: ShiftRow };

/** Something at a point in time that awaits a decision. */
export type OpenItem =
  | FlaggedShift
  | (About & { kind: 'refused_punch'; punch: PunchKind | null; refusal: string })
  | (About & { kind: 'request'; request: RequestRow; shift: ShiftRow | null });

const person = {
  memberId: members.id,
  employee: members.displayName,
  lockedUntil: members.lockedUntil,
};

function isOwnerOf(table: typeof shifts | typeof punches | typeof shiftRequests): SQL | undefined {
  return matching(members, { companyId: table.companyId, id: table.memberId });
}

function isFlagged(reach: Reach): SQL | undefined {
  return matching(
    shifts,
    { companyId: reach.companyId, needsReview: true },
    isInReach(shifts.memberId, reach),
  );
}

function isRefused(reach: Reach): SQL | undefined {
  return and(isOpenRefusal(reach.companyId), isInReach(punches.memberId, reach));
}

function isRequested(reach: Reach): SQL | undefined {
  return and(isOpenRequest(reach.companyId), isInReach(shiftRequests.memberId, reach));
}

export async function countOpenItems(db: Queryable, reach: Reach): Promise<number> {
  const [flagged, refusedPunches, requests] = await Promise.all([
    db.$count(shifts, isFlagged(reach)),
    db.$count(punches, isRefused(reach)),
    db.$count(shiftRequests, isRequested(reach)),
  ]);
  return flagged + refusedPunches + requests;
}

/** The oldest of each kind. */
export async function readOpenItems(db: Queryable, reach: Reach): Promise<OpenItem[]> {
  const kinds = await Promise.all([
    readRequests(db, reach),
    readFlaggedShifts(db, reach),
    readRefusedPunches(db, reach),
  ]);
  return kinds.flat();
}

export async function readFlaggedShifts(
  db: Queryable,
  reach: Reach,
  which?: SQL,
): Promise<FlaggedShift[]> {
  const rows = await db
    .select({ ...person, id: shifts.id, at: shifts.startAt, shift: shifts })
    .from(shifts, { forceIndex: 'by_review' })
    .innerJoin(members, isOwnerOf(shifts))
    .where(and(isFlagged(reach), which))
    .orderBy(shifts.startAt, shifts.id)
    .limit(MAX_REVIEW_ITEMS);
  return rows.map((row) => ({ ...row, kind: 'shift' }));
}

async function readRefusedPunches(db: Queryable, reach: Reach): Promise<OpenItem[]> {
  const rows = await db
    .select({
      ...person,
      id: punches.id,
      at: punches.happenedAt,
      punch: punches.kind,
      refusal: punches.verdict,
    })
    .from(punches, { forceIndex: 'by_review' })
    .innerJoin(members, isOwnerOf(punches))
    .where(isRefused(reach))
    .orderBy(punches.happenedAt, punches.id)
    .limit(MAX_REVIEW_ITEMS);
  return rows.map((row) => ({ ...row, kind: 'refused_punch' }));
}

async function readRequests(db: Queryable, reach: Reach): Promise<OpenItem[]> {
  const rows = await db
    .select({ ...person, id: shiftRequests.id, request: shiftRequests, shift: shifts })
    .from(shiftRequests)
    .innerJoin(members, isOwnerOf(shiftRequests))
    .leftJoin(shifts, matching(shifts, { companyId: reach.companyId, id: shiftRequests.shiftId }))
    .where(isRequested(reach))
    .orderBy(shiftRequests.at, shiftRequests.id)
    .limit(MAX_REVIEW_ITEMS);
  return rows.map((row) => ({
    ...row,
    kind: 'request',
    at: row.request.punchAt ?? row.request.at,
  }));
}
