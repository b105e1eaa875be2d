import { DAY } from '@attendance/domain/calendar';
import { punchTime } from '@attendance/domain/shifts';
import { and, eq } from 'drizzle-orm';
import { inTransaction, punches, type PunchOutcome } from '../../db';
import type { UseCase } from '../../feature';
import { spend } from '../allowances';
import { fileKioskRequest } from '../corrections';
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
  const { companyId, zoneId, createdAt } = await readKiosk(db, caller);
  const { id, memberId, kind } = body;
  const member = { companyId, memberId };
  const sentAt = body.sentAt ? Date.parse(body.sentAt) : undefined;
  // Any earlier, and the tablet's clock was changed while the punch waited.
  const at = Math.max(createdAt, punchTime(now, Date.parse(body.at), sentAt));

  await inTransaction(db, (tx) =>
    withTimecard(tx, member, { now, since: now }, async () => {
      const [known] = await tx
        .select({ outcome: punches.outcome })
        .from(punches)
        .where(
          and(eq(punches.companyId, companyId), eq(punches.id, id), eq(punches.memberId, memberId)),
        );
      if (known && isTakenCareOf(known.outcome)) return;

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
