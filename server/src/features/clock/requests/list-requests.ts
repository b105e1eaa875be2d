import type { ShiftRequest } from '@attendance/contract';
import { isoOrNull, toIso, type OpenSpan } from '@attendance/domain/calendar';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import {
  matching,
  members,
  shiftHistory,
  shiftRequests,
  type Queryable,
  type RequestRow,
} from '#db';
import type { UseCase } from '../../../feature';
import { ROWS_FOR_A_PAGE, toPage } from '../../../lib/page';
import { found } from '../../../refusal';
import { memberInView } from '../../company/memberships';
import { presentDecision } from '../../messaging/decisions';
import { isAsAsked, punchOf } from './open-requests';

interface NamedRequest {
  request: RequestRow;
  deciderName?: string | null;
  granted?: OpenSpan | null;
}

export const listRequests: UseCase<'listRequests'> = async ({ db }, { caller, query }) => {
  const { companyId, memberId } = await memberInView(db, caller, query.memberId);
  const inView = and(
    eq(shiftRequests.memberId, memberId),
    query.status && eq(shiftRequests.status, query.status),
    query.cursor ? lt(shiftRequests.id, query.cursor) : undefined,
  );
  return toPage((await findRequests(db, companyId, inView)).map(presentRequest));
};

/** Newest first: a page of them, and one more. */
export function findRequests(
  db: Queryable,
  companyId: string,
  which: SQL | undefined,
): Promise<NamedRequest[]> {
  return db
    .select({
      request: shiftRequests,
      deciderName: members.displayName,
      granted: { startAt: shiftHistory.startAt, endAt: shiftHistory.endAt },
    })
    .from(shiftRequests)
    .leftJoin(members, matching(members, { companyId, id: shiftRequests.deciderId }))
    .leftJoin(
      shiftHistory,
      matching(shiftHistory, {
        companyId,
        memberId: shiftRequests.memberId,
        shiftId: shiftRequests.shiftId,
        revision: shiftRequests.shiftRevision,
      }),
    )
    .where(and(eq(shiftRequests.companyId, companyId), which))
    .orderBy(desc(shiftRequests.id))
    .limit(ROWS_FOR_A_PAGE);
}

export async function showRequest(
  db: Queryable,
  { companyId, id }: Pick<RequestRow, 'companyId' | 'id'>,
): Promise<ShiftRequest> {
  return presentRequest(found(await findRequests(db, companyId, eq(shiftRequests.id, id))));
}

export function presentRequest({ request, deciderName, granted }: NamedRequest): ShiftRequest {
  const { kind, shiftId, reason, note } = request;
  const punch = punchOf(request);
  return {
    jobId: request.jobId,
    ...presentDecision(request, deciderName),
    revision: revisionOfRequest(request),
    kind,
    shiftId,
    at: toIso(request.at),
    startAt: isoOrNull(request.startAt),
    endAt: isoOrNull(request.endAt),
    punch: punch && { edge: punch.edge, at: toIso(punch.at) },
    granted: granted
      ? {
          startAt: toIso(granted.startAt),
          endAt: isoOrNull(granted.endAt),
          isAsAsked: isAsAsked(request, granted),
        }
      : null,
    reason,
    note,
  };
}

/** A request changes once, when it is closed. */
export const revisionOfRequest = ({ status }: RequestRow): number => (status === 'open' ? 1 : 2);
