import { DAY } from '@attendance/domain/calendar';
import { punchTime } from '@attendance/domain/punches';
import type { MemberKey } from '../../../callers';
import {
  inTransaction,
  members,
  punches,
  readCompany,
  type PunchOutcome,
  type Queryable,
} from '../../../db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { isMember } from '../../company/memberships';
import { spend } from '../../identity/rate-limits';
import { fileKioskRequest } from '../corrections';
import { outcomeOfPunch } from '../punches';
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
  const at = claimedAt < (await readCompany(db, companyId)).createdAt ? now : claimedAt;

  await inTransaction(db, (tx) =>
    withTimecard(tx, member, { now, since: now }, async () => {
      const known = await outcomeOfPunch(tx, member, id);
      if (known && isTakenCareOf(known)) return;

      await spend(
        tx,
        { key: `saved-punches:${memberId}`, times: SAVED_PUNCHES_A_DAY, withinMs: DAY },
        now,
      );
      await fileKioskRequest(tx, { ...member, zoneId, punch: kind, at }, now);
      const set = { arrivedAt: now, outcome: { refusal: 'sent_for_approval' } } as const;
      await tx
        .insert(punches)
        .values({ ...member, id, ...set })
        .onDuplicateKeyUpdate({ set });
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
