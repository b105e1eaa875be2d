import { and, eq, type SQL } from 'drizzle-orm';
import { companies, members, users, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { assertFound, found } from '../../../refusal';
import { revised, writeOnce } from '../../identity/writes';
import { lockUnattachedUser } from '../../company/memberships';
import { isVacant, takeOver } from './take-over';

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
    const user = await lockUnattachedUser(tx, userId);
    return takeOver(tx, offer, { ...user, hasInviteCode: false }, services.clock());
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

function isOfferedTo(db: Queryable, userId: string): SQL | undefined {
  const address = db.select({ email: users.email }).from(users).where(eq(users.id, userId));
  return and(eq(members.email, address), isVacant);
}
