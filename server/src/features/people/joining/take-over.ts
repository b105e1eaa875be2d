import type { Instant } from '@attendance/domain/calendar';
import { and, eq, isNull } from 'drizzle-orm';
import { matching, members, rates, shifts, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { found } from '../../../refusal';
import { isMember } from '../../company/memberships';
import { revised, watch } from '../../identity/writes';
import { raiseAlerts } from '../../messaging/alerts';

interface Claimant {
  id: string;
  email: string;
  hasInviteCode: boolean;
}

export const isVacant = and(isNull(members.userId), eq(members.status, 'active'));

/** Gives the member's id once the row is theirs, and nothing while a manager has yet to confirm it. */
export async function takeOver(
  tx: Transaction,
  offer: MemberKey,
  claimant: Claimant,
  now: Instant,
): Promise<string | undefined> {
  const isStillOffered = and(isMember(offer), eq(members.email, claimant.email), isVacant);
  const row = found(await tx.select().from(members).where(isStillOffered).for('update'));
  const waits = await needsConfirming(tx, offer, claimant);
  if (waits && row.claimedAt !== null) return undefined;

  const change = waits
    ? { claimedAt: now }
    : { userId: claimant.id, claimedAt: null, admittedAt: now };
  await watch(tx, 'member', members, isMember(offer));
  await tx
    .update(members)
    .set({ ...change, ...revised(members) })
    .where(isMember(offer));
  const kind = waits ? 'record_claimed' : 'record_taken';
  await raiseAlerts(tx, [{ ...offer, kind, shiftId: null, at: now, details: {} }], now);
  return waits ? undefined : offer.memberId;
}

/** A mistyped address must not show a stranger someone's pay. A stranger has no invite code. */
async function needsConfirming(
  tx: Transaction,
  { companyId, memberId }: MemberKey,
  { hasInviteCode }: Claimant,
): Promise<boolean> {
  if (await tx.$count(shifts, matching(shifts, { companyId, memberId }))) return true;
  return !hasInviteCode && (await tx.$count(rates, matching(rates, { companyId, memberId }))) > 0;
}
