import { DAY } from '@attendance/domain/calendar';
import { punchTime } from '@attendance/domain/punches';
import { insertAll, inTransaction, members, punches, readCompany, type Queryable } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { isMember } from '../../company/memberships';
import { countOrRefuse } from '../../identity/rate-limits';
import { outcomeOfPunch, toPunchRow, type PunchOutcome, type ReceivedPunch } from '../punches';
import { fileKioskRequest } from '../requests';
import { withTimecard } from '../shifts';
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
  };

  await inTransaction(db, (tx) =>
    withTimecard(tx, member, { now, since: now }, async () => {
      const known = await outcomeOfPunch(tx, member, id);
      if (known && isTakenCareOf(known)) return;

      await countOrRefuse(
        tx,
        { key: `saved-punches:${memberId}`, times: SAVED_PUNCHES_A_DAY, withinMs: DAY },
        now,
      );
      await fileKioskRequest(tx, punch);
      await insertAll(tx, punches, [toPunchRow(punch, 'sent_for_approval')], [punches.verdict]);
    }),
  );
};

/** A manager may have linked the person's row to another while the punch waited. */
async function idToday(db: Queryable, member: MemberKey): Promise<string> {
  const rows = await db
    .select({ linkedTo: members.linkedTo })
    .from(members)
    .where(isMember(member));
  return found(rows).linkedTo ?? member.memberId;
}
