import { DAY, type Instant } from '@attendance/domain/calendar';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { companies, inTransaction, members, users, type Queryable, type Transaction } from '#db';
import { tidyReadableCode } from '../../../lib/secrets';
import { Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { countIfAllowed, countOrRefuse, isUsedUp, uncount, type RateLimit } from '../rate-limits';

const NEWCOMER_CODES_A_DAY = 1600;
/** The rest is kept for addresses that a manager has added. */
const STRANGERS_SHARE = 0.75;

function newcomerCodes(
  { newcomerCodesADay = NEWCOMER_CODES_A_DAY }: Services,
  share = 1,
): RateLimit {
  return { key: 'newcomer-codes', times: Math.floor(newcomerCodesADay * share), withinMs: DAY };
}

function isFounder({ founders, reviewer }: Services, email: string): boolean {
  return email === reviewer?.email || Boolean(founders?.includes(email));
}

async function isExpected(services: Services, db: Queryable, email: string): Promise<boolean> {
  const isAdded = and(
    eq(members.email, email),
    isNull(members.userId),
    eq(members.status, 'active'),
  );
  return isFounder(services, email) || (await db.$count(members, isAdded)) > 0;
}

/**
 * Anyone can ask for a code to any address, and a mail service takes only so many a day. So all
 * addresses with no account share one allowance, and a code that makes an account is given back.
 */
async function allowanceOf(
  services: Services,
  db: Queryable,
  email: string,
): Promise<RateLimit | null> {
  if (await db.$count(users, eq(users.email, email))) return null;
  return newcomerCodes(services, (await isExpected(services, db, email)) ? 1 : STRANGERS_SHARE);
}

export async function canBeMailed(
  services: Services,
  db: Queryable,
  email: string,
): Promise<boolean> {
  const limit = await allowanceOf(services, db, email);
  return !limit || !(await isUsedUp(db, limit, services.clock()));
}

export async function takeTurnToMail(
  services: Services,
  email: string,
): Promise<'has_account' | 'taken' | 'used_up'> {
  const { db, clock } = services;
  const limit = await allowanceOf(services, db, email);
  if (!limit) return 'has_account';
  // Asked first without a lock, so that a flood does not queue on the one row.
  if (await isUsedUp(db, limit, clock())) return 'used_up';
  const wait = await inTransaction(db, (tx) => countIfAllowed(tx, limit, clock()));
  return wait > 0 ? 'used_up' : 'taken';
}

export function giveTurnBack(services: Services): Promise<void> {
  return uncount(services.db, newcomerCodes(services));
}

/** False for a wrong invite code. That is counted, so the transaction must still commit. */
export async function isInvited(
  services: Services,
  tx: Transaction,
  { email, addressHash, inviteCode }: { email: string; addressHash: string; inviteCode?: string },
  now: Instant,
): Promise<boolean> {
  if (!services.isInviteOnly || (await isExpected(services, tx, email))) return true;
  if (!inviteCode) throw new Refusal('invite_needed');
  await countOrRefuse(tx, { key: `invite-tries:${addressHash}`, times: 10, withinMs: DAY }, now);
  const isCurrent = and(
    eq(companies.inviteCode, tidyReadableCode(inviteCode)),
    gt(companies.inviteExpiresAt, now),
  );
  return (await tx.$count(companies, isCurrent)) > 0;
}

/** Or anyone who was invited could found a company, and invite the world to it. */
export function assertMayFound(services: Services, email: string): void {
  if (services.isInviteOnly && !isFounder(services, email)) throw new Refusal('not_a_founder');
}
