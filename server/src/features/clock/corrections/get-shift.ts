import { FORMER_EMPLOYEE } from '@attendance/contract';
import { isoOrNull, toIso } from '@attendance/domain/calendar';
import { eq, getTableColumns } from 'drizzle-orm';
import {
  matching,
  members,
  readCompany,
  shiftHistory,
  shiftRequests,
  shifts,
  zones,
  type HistoryRow,
  type Queryable,
  type ShiftRow,
} from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { isMember, memberInView } from '../../company/memberships';
import { findRequests, presentRequest } from '../requests';
import { lockedUntilFor, presentShift } from '../shifts';
import { readShift } from './hold';

export const getShift: UseCase<'getShift'> = async ({ db }, { caller, params: { id } }) => {
  const { companyId } = caller;
  const stored = await readShift(db, companyId, id);
  await memberInView(db, caller, stored.memberId);

  const [company, rows, history, requests] = await Promise.all([
    readCompany(db, companyId),
    db
      .select({
        shift: shifts,
        employee: members.displayName,
        lockedUntil: members.lockedUntil,
        zoneName: zones.name,
      })
      .from(shifts)
      .innerJoin(members, isMember(stored))
      .leftJoin(zones, matching(zones, { companyId, id: shifts.zoneId }))
      .where(matching(shifts, { companyId, id })),
    readHistory(db, stored),
    findRequests(db, companyId, eq(shiftRequests.shiftId, id)),
  ]);
  const { shift, lockedUntil, ...names } = found(rows);
  const grantedBy = new Map(requests.map(({ request }) => [request.shiftRevision, request.id]));
  return {
    ...presentShift(shift),
    ...names,
    locked: shift.startAt < lockedUntilFor(company, { lockedUntil }),
    history: history.map((entry) => ({
      ...entry,
      startAt: toIso(entry.startAt),
      endAt: isoOrNull(entry.endAt),
      recordedAt: toIso(entry.recordedAt),
      actorName: entry.actorKind === 'member' ? (entry.actorName ?? FORMER_EMPLOYEE) : null,
      requestId: grantedBy.get(entry.revision) ?? null,
    })),
    requests: requests.map(presentRequest),
  };
};

function readHistory(
  db: Queryable,
  { companyId, memberId, id }: ShiftRow,
): Promise<(HistoryRow & { actorName: string | null })[]> {
  return db
    .select({ ...getTableColumns(shiftHistory), actorName: members.displayName })
    .from(shiftHistory)
    .leftJoin(members, matching(members, { companyId, id: shiftHistory.actorId }))
    .where(matching(shiftHistory, { companyId, memberId, shiftId: id }))
    .orderBy(shiftHistory.revision);
}
