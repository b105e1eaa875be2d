import { DAY, MINUTE, SECOND, type Instant } from '@attendance/domain/calendar';
import { and, gt, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { inList, prepared, sessionRevocations, sessions, type Slots } from '#db';
import type { UserCaller } from '../../../callers';
import { hashToken } from '../../../lib/secrets';
import { batched } from '../../../pacing/batched';
import { oncePerServer, type Services } from '../../../services';

/** Counted from a session's last use. */
export const SESSION_LIFETIME = 90 * DAY;

const CACHE_LIFETIME = 5 * MINUTE;
/** How long a session that another process ended can still work in this one. */
const REVOCATION_DELAY = SECOND;

type Sought = Slots<'hashes' | 'now'>;

const isAlive = ({ hashes, now }: Sought): SQL | undefined =>
  and(inList(sessions.tokenHash, hashes), gt(sessions.expiresAt, now));

const readAlive = prepared((db, sought: Sought) =>
  db.select().from(sessions).where(isAlive(sought)),
);

const renew = prepared((db, sought: Sought & Slots<'until'>) =>
  db
    .update(sessions)
    .set({ expiresAt: sql`${sought.until}` })
    .where(isAlive(sought)),
);

/** Holds which user a session is, and never a role or status. */
class SessionCache {
  private readonly cached = new LRUCache<string, { caller: UserCaller; loadedAt: Instant }>({
    max: 20_000,
  });
  private revocations = { count: 0, checkedAt: -Infinity };
  private timesCleared = 0;

  constructor(private readonly services: Services) {}

  async find(sessionHash: string): Promise<UserCaller | undefined> {
    const now = this.services.clock();
    if (Math.abs(now - this.revocations.checkedAt) >= REVOCATION_DELAY)
      await this.checkRevocations(null);
    const entry = this.cached.get(sessionHash);
    if (entry && Math.abs(now - entry.loadedAt) < CACHE_LIFETIME) return entry.caller;

    const { timesCleared } = this;
    const caller = await this.load(sessionHash);
    // A session read just before it was ended must not go back in after the cache was cleared.
    if (caller && timesCleared === this.timesCleared)
      this.cached.set(sessionHash, { caller, loadedAt: now });
    return caller;
  }

  clear(): void {
    this.timesCleared++;
    this.cached.clear();
  }

  private readonly checkRevocations = batched<null, never>(async () => {
    const checkedAt = this.services.clock();
    const [{ count } = { count: 0 }] = await this.services.db.select().from(sessionRevocations);
    if (count !== this.revocations.count) this.clear();
    this.revocations = { count, checkedAt };
    return [];
  });

  private readonly load = batched<string, UserCaller>(async (hashes) => {
    const { db, clock } = this.services;
    const now = clock();
    const sessionExpiresAt = now + SESSION_LIFETIME;
    const rows = await readAlive(db, { hashes, now });
    if (rows.some(({ expiresAt }) => sessionExpiresAt - expiresAt >= CACHE_LIFETIME))
      await renew(db, { hashes, now, until: sessionExpiresAt });
    return hashes.map((sessionHash) => {
      const row = rows.find(({ tokenHash }) => tokenHash === sessionHash);
      return row && { userId: row.userId, sessionHash, sessionExpiresAt };
    });
  });
}

const sessionCache = oncePerServer((services: Services) => new SessionCache(services));

export function findSession(services: Services, token: string): Promise<UserCaller | undefined> {
  return sessionCache(services).find(hashToken(token));
}

export function forgetCachedSessions(services: Services): void {
  sessionCache(services).clear();
}
