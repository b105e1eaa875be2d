import type { Shift } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import { punchTime, type PunchKind } from '@attendance/domain/punches';
import type { MemberKey } from '../../../callers';
import { isDatabaseAway, type PunchOutcome } from '../../../db';
import { onceEach } from '../../../lib/once-each';
import { batched } from '../../../pacing/batched';
import { urgently } from '../../../pacing/give-way';
import { Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import type { Actor } from '../shifts';
import type { Judge, Punch } from './punch';
import { settlePunches } from './settle-punches';
import { untilFree } from './until-free';

interface Submission {
  kind: PunchKind;
  member: MemberKey;
  body: { id?: string; at: string; sentAt?: string };
  /** The member, unless a display punches for them. */
  actor?: Actor;
}

/** The app gives up on a request after this long. */
const MAX_TRANSIT = 10 * SECOND;

const settleTogether = onceEach((services: Services) =>
  batched<Punch, PunchOutcome>((punches) => urgently(() => settlePunches(services, punches))),
);

/** Punches that arrive together share a transaction, but a fault of ours in one fails no other. */
async function settle(services: Services, punch: Punch): Promise<PunchOutcome | undefined> {
  try {
    return await settleTogether(services)(punch);
  } catch (error) {
    if (isDatabaseAway(error)) throw error;
    services.log.error({ error }, 'A batch of punches failed, so this one is tried alone');
    return (await settlePunches(services, [punch]))[0];
  }
}

/** Takes effect exactly once for an id, and answers only after the commit. */
export async function submitPunch(
  services: Services,
  { kind, member, body, actor }: Submission,
  judge: Judge,
): Promise<Shift> {
  const arrivedAt = services.clock();
  const punch: Punch = {
    companyId: member.companyId,
    memberId: member.memberId,
    id: body.id,
    kind,
    actor: actor ?? { kind: 'member', id: member.memberId },
    arrivedAt,
    happenedAt: punchTime(arrivedAt, body),
    leewayMs: body.sentAt ? MAX_TRANSIT : 0,
    judge,
  };

  const outcome = await untilFree(() => settle(services, punch));
  if ('refusal' in outcome) throw new Refusal(outcome.refusal);
  return outcome.shift;
}
