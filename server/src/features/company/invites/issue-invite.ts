import type { Reply } from '@attendance/contract';
import { DAY, toIso, type Instant } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { companies, inTransaction, isDuplicateKey, lockCompany, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { randomReadableCode } from '../../../lib/secrets';
import { record, writeOnce } from '../../identity/writes';

const INVITE_LIFETIME = 7 * DAY;

export const getInvite: UseCase<'getInvite'> = ({ db, clock }, { caller }) =>
  inTransaction(db, async (tx) => {
    const { inviteCode: code, inviteExpiresAt: expiresAt } = await lockCompany(
      tx,
      caller.companyId,
    );
    if (code && expiresAt && expiresAt > clock()) return { code, expiresAt: toIso(expiresAt) };
    return issueInvite(tx, caller.companyId, clock());
  });

export const renewInvite: UseCase<'renewInvite'> = async (services, request) => {
  const { caller } = request;
  await writeOnce(services, request, async (tx) => {
    await issueInvite(tx, caller.companyId, services.clock());
    record(tx, 'invite', { companyId: caller.companyId });
  });
  return getInvite(services, { caller });
};

export async function issueInvite(
  db: Queryable,
  companyId: string,
  now: Instant,
): Promise<Reply<'getInvite'>> {
  const code = randomReadableCode(6);
  const expiresAt = now + INVITE_LIFETIME;
  try {
    await db
      .update(companies)
      .set({ inviteCode: code, inviteExpiresAt: expiresAt })
      .where(eq(companies.id, companyId));
    return { code, expiresAt: toIso(expiresAt) };
  } catch (error) {
    if (isDuplicateKey(error)) return issueInvite(db, companyId, now);
    throw error;
  }
}
