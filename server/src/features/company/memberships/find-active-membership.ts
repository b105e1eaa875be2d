import { and, eq } from 'drizzle-orm';
import { inList, members, membershipColumns, prepared, type Slots } from '#db';
import type { Membership } from '../../../callers';
import { batched } from '../../../pacing/batched';
import { oncePerServer, type Services } from '../../../services';

const readMemberships = prepared((db, { userIds }: Slots<'userIds'>) =>
  db
    .select({ userId: members.userId, membership: membershipColumns })
    .from(members)
    .where(and(inList(members.userId, userIds), eq(members.isActive, 1))),
);

const lookUp = oncePerServer(({ db }: Services) =>
  batched<string, Membership>(async (userIds) => {
    const rows = await readMemberships(db, { userIds });
    const byUser = new Map(rows.map(({ userId, membership }) => [userId, membership]));
    return userIds.map((userId) => byUser.get(userId));
  }),
);

/** Read afresh each time, so that a removal or a demotion bites at once. */
export function findActiveMembership(
  services: Services,
  userId: string,
): Promise<Membership | undefined> {
  return lookUp(services)(userId);
}
