import type { Reply } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import {
  companies,
  inTransaction,
  matching,
  members,
  shifts,
  users,
  type Queryable,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { assertFound, found } from '../../../refusal';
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

export const acceptOffer: UseCase<'acceptOffer'> = (
  { db, clock },
  { caller: { userId }, params },
) =>
  inTransaction(db, async (tx) => {
    const offer = found(
      await tx
        .select({ companyId: members.companyId, memberId: members.id })
        .from(members)
        .where(and(isOfferedTo(tx, userId), eq(members.id, params.id))),
    );
    return takeOver(tx, offer, await lockUnattachedUser(tx, userId), clock());
  });

export const declineOffer: UseCase<'declineOffer'> = async ({ db }, { caller, params }) => {
  await db
    .update(members)
    .set({ email: null, claimedAt: null })
    .where(and(isOfferedTo(db, caller.userId), eq(members.id, params.id)))
    .then(assertFound);
};

/** A mistyped address must not show a stranger someone's pay, so a row with shifts is only claimed. */
export async function takeOver(
  tx: Transaction,
  offer: MemberKey,
  user: { id: string; email: string },
  now: Instant,
): Promise<Reply<'acceptOffer'>> {
  const isStillOffered = and(isMember(offer), eq(members.email, user.email), isVacant);
  found(await tx.select({ id: members.id }).from(members).where(isStillOffered).for('update'));
  const [shift] = await tx
    .select({ id: shifts.id })
    .from(shifts)
    .where(matching(shifts, { companyId: offer.companyId, memberId: offer.memberId }))
    .limit(1);
  await tx
    .update(members)
    .set(shift ? { claimedAt: now } : { userId: user.id })
    .where(isMember(offer));
  return { memberId: shift ? null : offer.memberId };
}

const isVacant = and(isNull(members.userId), eq(members.status, 'active'));

function isOfferedTo(db: Queryable, userId: string): SQL | undefined {
  const address = db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  return and(eq(members.email, address), isVacant);
}
