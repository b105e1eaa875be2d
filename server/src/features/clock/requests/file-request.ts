import type { Instant } from '@attendance/domain/calendar';
import type { MemberKey } from '../../../callers';
import { newId, shiftRequests, type RequestRow, type Transaction } from '../../../db';
import { raiseAlerts } from '../../messaging/alerts';

export type RequestDraft = Pick<RequestRow, 'at'> &
  Partial<
    Pick<
      RequestRow,
      'shiftId' | 'startAt' | 'endAt' | 'punchEdge' | 'punchAt' | 'zoneId' | 'reason' | 'clientKey'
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
