import type { RequestStatus } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import type { AnyRequestRow, Transaction } from '#db';
import type { MemberCaller } from '../../../callers';
import type { WriteRequest } from '../../../feature';
import { Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { assertSeen, writeOnce } from '../../identity/writes';
import { raiseAlerts, type NewAlert } from '../alerts';

/** Something that one member asks for and another decides, such as a correction or leave. */
export interface RequestSubject<Row> {
  /** Reads one that the caller may reach, under whatever lock guards it. */
  hold(tx: Transaction, caller: MemberCaller, id: string): Promise<Row>;
  revisionOf(request: Row): number;
  save(tx: Transaction, closed: Row): Promise<unknown>;
  /** @param isOwn Whether the person whom it is about closed it. */
  alertsOf(closed: Row, isOwn: boolean, now: Instant): NewAlert[];
  /** Whoever closed it may close it again in the same way, to no effect, even without a write's id. */
  admitsRepeats?: boolean;
}

export type RequestCall = WriteRequest<MemberCaller> & { params: { id: string } };
type Ending = Exclude<RequestStatus, 'open'>;

/** The one life cycle of requests. `carryOut` does what the ending calls for, and returns what else to save. */
export function closeRequest<Row extends AnyRequestRow>(
  services: Services,
  call: RequestCall,
  subject: RequestSubject<Row>,
  ending: Ending,
  carryOut: (tx: Transaction, request: Row, now: Instant) => Promise<Partial<NoInfer<Row>>>,
): Promise<void> {
  const { memberId: callerId } = call.caller;
  return writeOnce(services, call, async (tx) => {
    const request = await subject.hold(tx, call.caller, call.params.id);
    assertSeen({ revision: subject.revisionOf(request) }, call);
    const isOwn = request.memberId === callerId;
    const isOpen = request.status === 'open';
    const status = ending === 'cancelled' && isOpen && isOwn ? 'withdrawn' : ending;
    const isRepeat =
      request.status === status && (request.deciderId ?? request.memberId) === callerId;
    if (isRepeat && subject.admitsRepeats) return;
    if (!isOpen && !(request.status === 'approved' && status === 'cancelled'))
      throw new Refusal('request_closed');

    const now = services.clock();
    const closed = {
      ...request,
      ...(await carryOut(tx, request, now)),
      status,
      decidedAt: now,
      deciderId: status === 'withdrawn' ? null : callerId,
    };
    await subject.save(tx, closed);
    await raiseAlerts(tx, subject.alertsOf(closed, isOwn, now), now);
  });
}
