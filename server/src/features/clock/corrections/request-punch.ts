import type { NewRequest } from '@attendance/contract';
import { fixForPunch, type LoosePunch } from '@attendance/domain/corrections';
import { punchTime } from '@attendance/domain/punches';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq } from 'drizzle-orm';
import { punches, readCompany } from '#db';
import { assertUnlocked } from '../../company/profile';
import { closeRefusedPunches, isOpenRefusal, loosePunch } from '../punches';
import type { RequestDraft, Requester } from '../requests';
import { evidenceAround } from './fix-for-request';
import { assertWithinAYear, earliestOf } from './given-times';

/** The request takes the place of the refusal in the review list. */
export async function askForRefusedPunch(
  requester: Requester,
  { punchId, punch, at, sentAt }: Extract<NewRequest, { kind: 'refused_punch' }>,
): Promise<RequestDraft> {
  const { tx, member, now } = requester;
  const isIt = eq(punches.clientId, punchId);
  const [refusal] = await tx
    .select()
    .from(punches)
    .where(and(isOpenRefusal(member.companyId), eq(punches.memberId, member.memberId), isIt));
  if (refusal) await closeRefusedPunches(tx, member, isIt);
  const happenedAt = refusal?.happenedAt ?? punchTime(now, { at, sentAt });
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
