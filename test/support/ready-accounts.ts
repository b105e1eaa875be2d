import { newId, users } from '../../server/src/db';
import { findActiveMembership } from '../../server/src/features/company/memberships';
import { openSession } from '../../server/src/features/identity/sign-in/open-session';
import type { Services } from '../../server/src/services';

/** Accounts as a sign-up and a consent leave them. Through the API, those are most of what a workplace costs. */
export function readyAccounts(services: Services) {
  return {
    async add(displayName: string, email: string) {
      const now = services.clock();
      const id = newId(now);
      await services.db.insert(users).values({
        id,
        email,
        displayName,
        language: 'en',
        createdAt: now,
        locationConsent: true,
        consentChangedAt: now,
      });
      return openSession(services.db, id, now);
    },
    memberIdOf: async (userId: string) => (await findActiveMembership(services, userId))!.memberId,
  };
}
