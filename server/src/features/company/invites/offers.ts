import type { Instant } from '@attendance/domain/calendar';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { companies, matching, members, shifts, users, type Queryable, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { assertFound, found } from '../../../refusal';
import { revised, writeOnce } from '../../identity/writes';
import { isMember, lockUnattachedUser } from '../memberships';

export const listOffers: UseCase<'listOffers'> = async ({ db }, { caller }) => {
  const { id, displayName, claimedAt } = members;
  const rows = await db
    .select({ id, displayName, claimedAt, companyName: companies.name })
    .from(members)
    .innerJoin(companies, eq(companies.id, members.companyId))
    .where(isOfferedTo(db, caller.userId))
    .orderBy(members.id);
  return { items: rows.map((row) => ({ ...row, awaitsManager: row.claimedAt !== null })) };
};

export const acceptOffer: UseCase<'acceptOffer'> = async (services, request) => {
  const { caller, params } = request;
  const { userId } = caller;
  const memberId = await writeOnce(services, request, async (tx) => {
    const offer = found(
      await tx
        .select({ companyId: members.companyId, memberId: members.id })
        .from(members)
        .where(and(isOfferedTo(tx, userId), eq(members.id, params.id))),
    );
    return takeOver(tx, offer, await lockUnattachedUser(tx, userId), services.clock());
  });
  return { memberId: memberId ?? null };
};

export const declineOffer: UseCase<'declineOffer'> = (services, request) => {
  const { caller, params } = request;
  return writeOnce(services, request, (tx) =>
    tx
      .update(members)
      .set({ email: null, claimedAt: null, ...revised(members) })
      .where(and(isOfferedTo(tx, caller.userId), eq(members.id, params.id)))
      .then(assertFound),
  );
};

/**
 * Gives the member's id once the row is theirs. A mistyped address must not show a stranger
 * someone's pay, so a row with shifts is only claimed.
 */
export async function takeOver(
  tx: Transaction,
  offer: MemberKey,
  user: { id: string; email: string },
  now: Instant,
): Promise<string | undefined> {
  const isStillOffered = and(isMember(offer), eq(members.email, user.email), isVacant);
  found(await tx.select({ id: members.id }).from(members).where(isStillOffered).for('update'));
  const [shift] = await tx
    .select({ id: shifts.id })
    .from(shifts)
    .where(matching(shifts, { companyId: offer.companyId, memberId: offer.memberId }))
    .limit(1);
  await tx
    .update(members)
    .set({ ...(shift ? { claimedAt: now } : { userId: user.id }), ...revised(members) })
    .where(isMember(offer));
  return shift ? undefined : offer.memberId;
}

const isVacant = and(isNull(members.userId), eq(members.status, 'active'));

function isOfferedTo(db: Queryable, userId: string): SQL | undefined {
  const address = db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  return and(eq(members.email, address), isVacant);
}
