import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import { inTransaction, pushDevices, sessionRevocations, sessions, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import type { Services } from '../../../services';
import { forgetCachedSessions } from './session-cache';

export const signOut: UseCase<'signOut'> = (services, { caller }) =>
  endingSessions(services, eq(sessions.tokenHash, caller.sessionHash));

/** Ends the matching sessions on every server process, in one transaction with `work`. */
export async function endingSessions(
  services: Services,
  which: SQL,
  work?: (tx: Transaction) => Promise<void>,
): Promise<void> {
  await inTransaction(services.db, async (tx) => {
    await work?.(tx);
    const ending = tx.select({ hash: sessions.tokenHash }).from(sessions).where(which);
    await tx.delete(pushDevices).where(
      inArray(
        pushDevices.sessionHash,
        (await ending).map(({ hash }) => hash),
      ),
    );
    await tx.delete(sessions).where(which);
    await tx
      .insert(sessionRevocations)
      .values({ id: 1, count: 1 })
      .onDuplicateKeyUpdate({ set: { count: sql`${sessionRevocations.count} + 1` } });
  });
  forgetCachedSessions(services);
}
