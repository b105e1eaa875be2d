import { and, eq } from 'drizzle-orm';
import { shiftRequests, type RequestRow } from '#db';
import type { UseCase } from '../../../feature';
import { lockMember } from '../../company/memberships';
import { writeOnce } from '../../identity/writes';
import { assertMayAskMore, countsTowardLimit } from '../../messaging/decisions';
import { assertJob } from '../../terms/jobs';
import { readRotaJob } from '../punches';
import { fileRequest, findRequests, showRequest, type RequestDraft } from '../requests';
import { draftRequest } from './draft-request';

export const createRequest: UseCase<'createRequest'> = async (services, request) => {
  const { caller, body } = request;
  const { companyId, memberId } = caller;
  const member = { companyId, memberId };
  const clientKey = 'punchId' in body ? `${body.kind}:${body.punchId}` : undefined;
  const isTheirs = eq(shiftRequests.memberId, memberId);

  const id = await writeOnce(services, request, async (tx) => {
    await lockMember(tx, member);
    const [repeated] = clientKey
      ? await findRequests(tx, companyId, and(isTheirs, eq(shiftRequests.clientKey, clientKey)))
      : [];
    if (repeated) return repeated.request.id;

    const requester = { tx, member, now: services.clock() };
    const counts = countsTowardLimit(shiftRequests, requester.now);
    const counted = await tx
      .select()
      .from(shiftRequests)
      .where(and(eq(shiftRequests.companyId, companyId), isTheirs, counts));
    assertMayAskMore(counted.length);

    const named = 'jobId' in body ? body.jobId : undefined;
    await assertJob(tx, companyId, named);
    const draft = await draftRequest(requester, body);
    const startAt =
      draft.punchEdge === 'start' ? draft.punchAt : body.kind === 'missing_shift' && draft.startAt;
    const jobId = named === undefined && startAt ? await readRotaJob(tx, member, startAt) : named;
    const ask = { ...draft, jobId };
    const twin = counted.find((request) => request.status === 'open' && asksTheSame(request, ask));
    return twin?.id ?? fileRequest(requester, body.kind, { ...ask, clientKey });
  });
  return showRequest(services.db, { companyId, id });
};

function asksTheSame(request: RequestRow, ask: RequestDraft): boolean {
  return (['shiftId', 'startAt', 'endAt', 'punchAt', 'reason', 'jobId'] as const).every(
    (column) => request[column] === (ask[column] ?? null),
  );
}
