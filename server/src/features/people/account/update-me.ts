import { and, eq, ne } from 'drizzle-orm';
import { inTransaction, matching, members, users } from '#db';
import type { UseCase } from '../../../feature';
import { revised } from '../../identity/writes';
import { getMe } from './get-me';

export const updateMe: UseCase<'updateMe'> = async (services, { caller, body }) => {
  const { displayName, language, locationConsent } = body;
  const isCaller = eq(users.id, caller.userId);

  await inTransaction(services.db, async (tx) => {
    if (displayName || language)
      await tx.update(users).set({ displayName, language }).where(isCaller);
    if (locationConsent !== undefined) {
      await tx
        .update(users)
        .set({ locationConsent, consentChangedAt: services.clock() })
        .where(and(isCaller, ne(users.locationConsent, locationConsent)));
    }
    if (displayName) {
      await tx
        .update(members)
        .set({ displayName, ...revised(members) })
        .where(
          matching(
            members,
            { userId: caller.userId, isActive: 1, isNamedByManager: false },
            ne(members.displayName, displayName),
          ),
        );
    }
  });
  return getMe(services, { caller });
};
