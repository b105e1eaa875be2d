import type { NewRequest } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { fixForPunch, type LoosePunch, type ShiftEdge } from '@attendance/domain/corrections';
import { punchTime } from '@attendance/domain/punches';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq } from 'drizzle-orm';
import type { MemberKey } from '../../../callers';
import { alerts, readCompany, type Transaction } from '../../../db';
import { assertUnlocked } from '../../company/profile';
import {
  fileRequest,
  isOpenRefusal,
  loosePunch,
  type RequestDraft,
  type Requester,
} from '../requests';
import { closeRefusedPunches } from './close-answered';
import { evidenceAround } from './fix-for-request';
import { assertWithinAYear, earliestOf } from './given-times';

/**
 * A name picked at a kiosk that was offline, so that no PIN was checked. Hold the member's row. It
 * is never refused, since nobody is there to be told: even one on a locked day reaches a manager.
 */
export async function fileKioskRequest(
  tx: Transaction,
  {
    companyId,
    memberId,
    zoneId,
    punch,
    at,
  }: MemberKey & { zoneId: string | null; punch: ShiftEdge; at: Instant },
  now: Instant,
): Promise<void> {
  const requester = { tx, member: { companyId, memberId }, now };
  await fileRequest(requester, 'kiosk_punch', { at, zoneId, punchEdge: punch, punchAt: at });
}

/** The request takes the place of the refusal in the review list. */
export async function askForRefusedPunch(
  requester: Requester,
  { punchId, punch, at, sentAt }: Extract<NewRequest, { kind: 'refused_punch' }>,
): Promise<RequestDraft> {
  const { tx, member, now } = requester;
  const refusals = await tx
    .select()
    .from(alerts)
    .where(and(isOpenRefusal(member.companyId), eq(alerts.memberId, member.memberId)));
  const refusal = refusals.find(({ details }) => details.punchId === punchId);
  if (refusal) await closeRefusedPunches(tx, member, eq(alerts.id, refusal.id));
  const happenedAt = refusal?.at ?? punchTime(now, { at, sentAt });
  return askForPunch(requester, loosePunch(punch, happenedAt));
}

async function askForPunch(
  { tx, member, now }: Requester,
  punch: LoosePunch,
): Promise<RequestDraft> {
  assertWithinAYear(punch.at, now, 'at');
  const company = await readCompany(tx, member.companyId);
  const fix = fixForPunch(punch, await evidenceAround(tx, member, punch.at, now));
  const at = earliestOf(punch.at, fix?.startAt);
  assertUnlocked(company, wallClockOf(company.timeZone).dateAt(at));
  const { shiftId, startAt, endAt } = fix ?? {};
  return { at, shiftId, startAt, endAt, punchEdge: punch.edge, punchAt: punch.at };
}
