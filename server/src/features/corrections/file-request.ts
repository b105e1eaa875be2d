import { MAX_REQUESTS, type ShiftRequest } from '@attendance/contract';
import { DAY, type Instant } from '@attendance/domain/calendar';
import { and, eq, gt, or } from 'drizzle-orm';
import type { MemberKey } from '../../callers';
import { inTransaction, newId, shiftRequests, type RequestRow, type Transaction } from '../../db';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { raiseAlerts } from '../alerts';
import { closeOverdueShifts } from '../shifts';
import { holdMember } from './hold';
import { findRequests, presentRequest, showRequest } from './list-requests';

export type Ask = Pick<RequestRow, 'at'> &
  Partial<Pick<RequestRow, 'shiftId' | 'startAt' | 'endAt' | 'punchEdge' | 'punchAt' | 'reason'>>;

/** What is true while the member's row is locked. */
export interface Asking {
  tx: Transaction;
  member: MemberKey;
  now: Instant;
}

/** Stores what `workOutAsk` returns and tells the managers, once for a kind and an id. */
export async function fileRequest(
  services: Services,
  { companyId, memberId }: MemberKey,
  { kind, id: clientId }: { kind: RequestRow['kind']; id: string | undefined },
  workOutAsk: (asking: Asking) => Promise<Ask>,
): Promise<ShiftRequest> {
  const member = { companyId, memberId };
  const clientKey = clientId && `${kind}:${clientId}`;
  const isTheirs = eq(shiftRequests.memberId, memberId);
  await closeOverdueShifts(services, member);

  return inTransaction(services.db, async (tx) => {
    await holdMember(tx, member);
    const [repeated] = clientKey
      ? await findRequests(tx, companyId, and(isTheirs, eq(shiftRequests.clientKey, clientKey)))
      : [];
    if (repeated) return presentRequest(repeated);

    const now = services.clock();
    const counts = or(eq(shiftRequests.status, 'open'), gt(shiftRequests.createdAt, now - DAY));
    const counted = and(eq(shiftRequests.companyId, companyId), isTheirs, counts);
    if ((await tx.$count(shiftRequests, counted)) >= MAX_REQUESTS)
      throw new Refusal('too_many_requests');

    const ask = await workOutAsk({ tx, member, now });
    const id = newId(now);
    await tx
      .insert(shiftRequests)
      .values({ ...member, ...ask, id, clientKey, kind, status: 'open', createdAt: now });
    const about = { shiftId: ask.shiftId ?? null, at: ask.at, details: { requestId: id } };
    await raiseAlerts(tx, [{ ...member, ...about, kind: 'request_made' }], now);
    return showRequest(tx, { companyId, id });
  });
}
