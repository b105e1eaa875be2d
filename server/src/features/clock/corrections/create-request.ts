import { MAX_REQUESTS } from '@attendance/contract';
import { DAY } from '@attendance/domain/calendar';
import { and, eq, gt, or } from 'drizzle-orm';
import { inTransaction, shiftRequests, type RequestRow } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { lockMember } from '../../company/memberships';
import {
  fileRequest,
  findRequests,
  presentRequest,
  showRequest,
  type RequestDraft,
} from '../requests';
import { draftRequest } from './draft-request';

export const createRequest: UseCase<'createRequest'> = async (services, { caller, body }) => {
  const { companyId, memberId } = caller;
  const member = { companyId, memberId };
  const clientId = 'punchId' in body ? body.punchId : body.id;
  const clientKey = clientId && `${body.kind}:${clientId}`;
  const isTheirs = eq(shiftRequests.memberId, memberId);

  return inTransaction(services.db, async (tx) => {
    await lockMember(tx, member);
    const [repeated] = clientKey
      ? await findRequests(tx, companyId, and(isTheirs, eq(shiftRequests.clientKey, clientKey)))
      : [];
    if (repeated) return presentRequest(repeated);

    const requester = { tx, member, now: services.clock() };
    const counts = or(
      eq(shiftRequests.status, 'open'),
      gt(shiftRequests.createdAt, requester.now - DAY),
    );
    const counted = await tx
      .select()
      .from(shiftRequests)
      .where(and(eq(shiftRequests.companyId, companyId), isTheirs, counts));
    // Not `rate_limited`: the phone would retry that, and hold up the punches queued behind it.
    if (counted.length >= MAX_REQUESTS) throw new Refusal('too_many_requests');

    const ask = await draftRequest(requester, body);
    const twin = counted.find((request) => request.status === 'open' && asksTheSame(request, ask));
    const id = twin?.id ?? (await fileRequest(requester, body.kind, { ...ask, clientKey }));
    return showRequest(tx, { companyId, id });
  });
};

function asksTheSame(request: RequestRow, ask: RequestDraft): boolean {
  return (['shiftId', 'startAt', 'endAt', 'punchAt', 'reason'] as const).every(
    (column) => request[column] === (ask[column] ?? null),
  );
}
