import { DAY, type Instant } from '@attendance/domain/calendar';
import { endForgotten, punchTime, shiftLeftOpen } from '@attendance/domain/punches';
import { isOverlong } from '@attendance/domain/shifts';
import { LONGEST_BREAK } from '@attendance/domain/workday';
import {
  insertAll,
  inTransaction,
  members,
  punches,
  readCompany,
  type Queryable,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { isMember } from '../../company/memberships';
import { countOrRefuse } from '../../identity/rate-limits';
import { assertJob } from '../../terms/jobs';
import {
  loadBlocks,
  loadRotaJobs,
  outcomeOfPunch,
  toPunchRow,
  type PunchOutcome,
  type ReceivedPunch,
} from '../punches';
import { fileKioskRequest, readUndecidedKioskPunches } from '../requests';
import { CLOSED_BY_SERVER, lockedUntilFor, withTimecard, type Timecard } from '../shifts';
import { wrongTryId } from './check-pin';
import { readKiosk } from './read-kiosk';

const SAVED_PUNCHES_A_DAY = 30;

/** Any other refusal was never seen by the person, who was told that a manager would decide. */
const isTakenCareOf = (outcome: PunchOutcome): boolean =>
  'shift' in outcome || outcome.refusal === 'sent_for_approval';

/**
 * The display may also have sent this punch with a PIN, and heard nothing back. Both copies have
 * one id and take the member's lock, so the first to arrive counts and the other finds its outcome.
 */
export const handInKioskPunch: UseCase<'handInKioskPunch'> = async (
  { db, clock },
  { caller, body },
) => {
  const now = clock();
  const { companyId, zoneId } = await readKiosk(db, caller);
  const { id, kind } = body;
  const memberId = await idToday(db, { companyId, memberId: body.memberId });
  const member = { companyId, memberId };
  await assertJob(db, companyId, body.jobId);
  const claimedAt = punchTime(now, body);
  // Before the company existed means that the tablet's clock was changed while the punch waited.
  const happenedAt = claimedAt < (await readCompany(db, companyId)).createdAt ? now : claimedAt;
  const times = { happenedAt, arrivedAt: now, leewayMs: 0 };
  const punch: ReceivedPunch = {
    ...caller,
    ...times,
    memberId,
    clientId: id,
    kind,
    method: 'kiosk',
    zoneId,
    jobId: body.jobId,
  };

  await inTransaction(db, (tx) =>
    withTimecard(tx, member, { now, since: happenedAt - LONGEST_BREAK }, async (card) => {
      const known = await outcomeOfPunch(tx, member, id);
      if (known && isTakenCareOf(known)) return;

      await countOrRefuse(
        tx,
        { key: `saved-punches:${memberId}`, times: SAVED_PUNCHES_A_DAY, withinMs: DAY },
        now,
      );
      const hadWrongPin = !known && (await outcomeOfPunch(tx, member, wrongTryId(id)));
      if (kind === 'start' && !hadWrongPin) await closeIfForgotten(tx, card, happenedAt);
      const withJob = await loadRotaJobs(tx, [punch]);
      await fileKioskRequest(
        tx,
        withJob(punch, card),
        hadWrongPin ? 'kiosk_wrong_pin' : 'kiosk_punch',
      );
      await insertAll(tx, punches, [toPunchRow(punch, 'sent_for_approval')], [punches.verdict]);
    }),
  );
};

/** Last night's shift must not swallow this morning's start. With no PIN, only an overlong one is closed. */
async function closeIfForgotten(
  tx: Transaction,
  card: Timecard,
  arrivedAt: Instant,
): Promise<void> {
  const { company, member } = card;
  const shift = shiftLeftOpen(card.shifts, arrivedAt);
  if (!shift || shift.startAt < lockedUntilFor(company, member)) return;
  // Its real end may be among the punches that wait.
  const undecided = await readUndecidedKioskPunches(tx, [member]);
  if ((undecided.get(member.memberId) ?? 0) > shift.startAt) return;
  const soFar = { startAt: shift.startAt, endAt: arrivedAt };
  const blocks = (await loadBlocks(tx, company, [member.memberId], soFar))(member.memberId);
  if (isOverlong(soFar, blocks))
    card.change(shift, endForgotten(shift, arrivedAt, blocks).end, CLOSED_BY_SERVER);
}

/** A manager may have linked the person's row to another while the punch waited. */
async function idToday(db: Queryable, member: MemberKey): Promise<string> {
  const rows = await db
    .select({ linkedTo: members.linkedTo })
    .from(members)
    .where(isMember(member));
  return found(rows).linkedTo ?? member.memberId;
}
