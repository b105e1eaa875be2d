import type { KioskPunch } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/domain/calendar';
import { punchTime } from '@attendance/domain/shifts';
import { and, eq } from 'drizzle-orm';
import type { MemberKey } from '../../callers';
import { alerts, inTransaction, members } from '../../db';
import type { UseCase } from '../../feature';
import { found, Refusal } from '../../refusal';
import type { Services } from '../../services';
import { raiseAlerts } from '../alerts';
import { isOpenRefusal, requestKioskPunch } from '../corrections';
import { isMember } from '../members';
import { submitPunch } from '../punches';
import { readKiosk } from './read-kiosk';

export const handInKioskPunch: UseCase<'handInKioskPunch'> = async (services, { caller, body }) => {
  const { db, clock } = services;
  const sentAt = body.sentAt ? Date.parse(body.sentAt) : undefined;
  const claimedAt = punchTime(clock(), Date.parse(body.at), sentAt);
  const display = await readKiosk(db, caller);
  // Any earlier, and the tablet's clock was changed while the punch waited.
  const at = Math.max(claimedAt, display.createdAt);
  const member = { companyId: caller.companyId, memberId: body.memberId };
  found(await db.select({ id: members.id }).from(members).where(isMember(member)));

  if (await hasCounted(services, member, body)) return;
  try {
    await requestKioskPunch(services, member, { id: body.id, edge: body.kind, at });
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'period_locked')) throw error;
    await reportLockedDay(services, member, body, at);
  }
};

/**
 * The display may have sent this punch with a PIN and heard nothing back. Submitting its id again
 * finds that outcome, or else spends the id, so that a copy still on its way cannot count as well.
 */
async function hasCounted(
  services: Services,
  member: MemberKey,
  { id, kind }: KioskPunch,
): Promise<boolean> {
  try {
    await submitPunch(services, { kind, member, body: { id, at: toIso(services.clock()) } }, () => {
      throw new Refusal('sent_for_approval');
    });
    return true;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

/** The person left the door long ago, so only a manager can still be told. */
function reportLockedDay(
  { db, clock }: Services,
  member: MemberKey,
  { id, kind }: KioskPunch,
  at: Instant,
): Promise<void> {
  return inTransaction(db, async (tx) => {
    const reported = await tx
      .select({ details: alerts.details })
      .from(alerts)
      .where(and(isOpenRefusal(member.companyId), eq(alerts.memberId, member.memberId)));
    if (reported.some(({ details }) => details.punchId === id)) return;
    const details = { punch: kind, punchId: id, refusal: 'period_locked' };
    await raiseAlerts(
      tx,
      [{ ...member, kind: 'punch_refused', shiftId: null, at, details }],
      clock(),
    );
  });
}
