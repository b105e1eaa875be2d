import type { Instant } from '@attendance/domain/calendar';
import { SAME_ATTEMPT, type ShiftEdge } from '@attendance/domain/corrections';
import type { Punch } from '@attendance/domain/punches';
import { gt } from 'drizzle-orm';
import {
  matching,
  newId,
  shiftRequests,
  type RequestRow,
  type ShiftRow,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import { raiseAlerts } from '../../messaging/alerts';

export type RequestDraft = Pick<RequestRow, 'at'> &
  Partial<
    Pick<
      RequestRow,
      | 'shiftId'
      | 'startAt'
      | 'endAt'
      | 'punchEdge'
      | 'punchAt'
      | 'zoneId'
      | 'jobId'
      | 'reason'
      | 'clientKey'
    >
  >;

/** What is true while the member's row is locked. */
export interface Requester {
  tx: Transaction;
  member: MemberKey;
  now: Instant;
}

/** Stores a request, tells the managers, and returns its id. */
export async function fileRequest(
  { tx, member, now }: Requester,
  kind: RequestRow['kind'],
  ask: RequestDraft,
): Promise<string> {
  const id = newId(now);
  await tx
    .insert(shiftRequests)
    .values({ ...member, ...ask, id, kind, status: 'open', createdAt: now });
  const about = { shiftId: ask.shiftId ?? null, at: ask.at, details: { requestId: id } };
  await raiseAlerts(tx, [{ ...member, ...about, kind: 'request_made' }], now);
  return id;
}

/**
 * Hold the member's row. It is never refused, since nobody is there to be told: even one on a locked
 * day reaches a manager.
 */
export async function fileKioskRequest(
  tx: Transaction,
  punch: Punch & MemberKey,
  requestKind: 'kiosk_punch' | 'kiosk_wrong_pin' = 'kiosk_punch',
): Promise<void> {
  const { companyId, memberId, zoneId, jobId, kind, happenedAt: at, arrivedAt: now } = punch;
  const edges: ShiftEdge[] =
    kind === 'switch' ? ['end', 'start'] : [kind === 'start' ? kind : 'end'];
  for (const punchEdge of edges) {
    const draft = {
      at,
      zoneId,
      punchEdge,
      punchAt: at,
      jobId: punchEdge === 'start' ? jobId : null,
    };
    await fileRequest({ tx, member: { companyId, memberId }, now }, requestKind, draft);
  }
}

/** Hold the member's row. Asks for a shift that was cut short to run on until the person left. */
export async function fileGapRequest(
  tx: Transaction,
  punch: Punch,
  cutShort: ShiftRow,
): Promise<void> {
  const { companyId, memberId, id: shiftId, startAt: at } = cutShort;
  const { happenedAt: endAt, arrivedAt: now } = punch;
  const isSameTry = gt(shiftRequests.punchAt, endAt - SAME_ATTEMPT);
  if (
    await tx.$count(
      shiftRequests,
      matching(shiftRequests, { companyId, shiftId, status: 'open' }, isSameTry),
    )
  )
    return;
  const draft = { at, shiftId, endAt, punchEdge: 'end', punchAt: endAt } as const;
  await fileRequest({ tx, member: { companyId, memberId }, now }, 'gap', draft);
}
