import type { Shift } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import { punchTime, type PunchKind } from '@attendance/domain/shifts';
import { batched } from '../../batched';
import type { MemberKey } from '../../callers';
import { isDatabaseAway, type PunchOutcome } from '../../db';
import { Refusal } from '../../refusal';
import { perServer, type Services } from '../../services';
import type { Actor } from '../shifts';
import type { Judge, Punch } from './punch';
import { settlePunches } from './settle-punches';

interface Submission {
  kind: PunchKind;
  member: MemberKey;
  body: { id?: string; at: string; sentAt?: string };
  /** The member, unless a display punches for them. */
  actor?: Actor;
}

/** The app gives up on a request after this long. */
const MAX_TRANSIT = 10 * SECOND;

/**
 * Punches that arrive together share a transaction. One whose member is held elsewhere, or whose
 * batch met a fault of ours, comes back with no outcome, so that it holds up nobody else.
 */
const settleTogether = perServer((services) =>
  batched<Punch, PunchOutcome>((punches) =>
    settlePunches(services, punches, { skipBusy: true }).catch((error: unknown) => {
      if (isDatabaseAway(error)) throw error;
      services.log.error({ error }, 'A batch of punches failed, so each is tried alone');
      return [];
    }),
  ),
);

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
    happenedAt: punchTime(
      arrivedAt,
      Date.parse(body.at),
      body.sentAt ? Date.parse(body.sentAt) : undefined,
    ),
    leewayMs: body.sentAt ? MAX_TRANSIT : 0,
    judge,
  };

  const outcome =
    (await settleTogether(services)(punch)) ??
    (await settlePunches(services, [punch], { skipBusy: false }))[0];
  if (!outcome) throw new Refusal('forbidden');
  if ('refusal' in outcome) throw new Refusal(outcome.refusal);
  return outcome.shift;
}
