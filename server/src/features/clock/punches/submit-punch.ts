import type { Shift } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import { punchTime, type PunchAction } from '@attendance/domain/punches';
import { isDatabaseAway, type DisplayRow } from '#db';
import type { MemberKey } from '../../../callers';
import { batched } from '../../../pacing/batched';
import { urgently } from '../../../pacing/paced';
import { Refusal } from '../../../refusal';
import { oncePerServer, type Services } from '../../../services';
import { assertJob } from '../../terms/jobs';
import { presentShift } from '../shifts';
import type { PunchOutcome, ReceivedPunch } from './punch-records';
import { recordPunches } from './record-punches';
import { untilFree } from './until-free';

interface Submission {
  id?: string;
  at: string;
  sentAt?: string;
  qrPayload?: string;
  answered?: boolean;
  jobId?: string | null;
  kiosk?: DisplayRow;
}

/** The app gives up on a request after this long. */
const MAX_TRANSIT = 10 * SECOND;

/** A batch spends most of its time waiting for MySQL, one statement after another. */
const BATCHING = { crowd: 8, atOnce: 3 };

const recordTogether = oncePerServer((services: Services) =>
  batched<ReceivedPunch, PunchOutcome>(
    (batch) => urgently(() => recordPunches(services, batch)),
    BATCHING,
  ),
);

/** Takes effect exactly once for an id, and answers only after the commit. */
export async function submitPunch(
  services: Services,
  { companyId, memberId }: MemberKey,
  sent: Submission,
  action: PunchAction,
): Promise<Shift> {
  const arrivedAt = services.clock();
  await assertJob(services.db, companyId, sent.jobId);
  const punch: ReceivedPunch = {
    companyId,
    memberId,
    clientId: sent.id,
    qrPayload: sent.qrPayload,
    answered: sent.answered,
    jobId: sent.jobId,
    displayId: sent.kiosk?.id,
    zoneId: sent.kiosk?.zoneId,
    arrivedAt,
    happenedAt: punchTime(arrivedAt, sent),
    leewayMs: sent.sentAt ? MAX_TRANSIT : 0,
    ...action,
  };
  const outcome = await untilFree(() => record(services, punch));
  if ('refusal' in outcome) throw new Refusal(outcome.refusal);
  return presentShift(outcome.shift);
}

/** Punches that arrive together share a transaction, but a fault of ours in one fails no other. */
async function record(services: Services, punch: ReceivedPunch): Promise<PunchOutcome | undefined> {
  try {
    return await recordTogether(services)(punch);
  } catch (error) {
    if (isDatabaseAway(error)) throw error;
    services.log.error({ error }, 'A batch of punches failed, so this one is tried alone');
    return (await recordPunches(services, [punch]))[0];
  }
}
