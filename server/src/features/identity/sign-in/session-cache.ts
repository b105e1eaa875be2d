import { MINUTE, SECOND, type Instant } from '@attendance/domain/calendar';
import { and, getTableColumns, gt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import {
  inList,
  matching,
  members,
  membershipColumns,
  prepared,
  sessionRevocations,
  sessions,
  type Slots,
} from '#db';
import type { Membership, UserCaller } from '../../../callers';
import { hashToken } from '../../../lib/secrets';
import { batched } from '../../../pacing/batched';
import { oncePerServer, type Services } from '../../../services';
import { renewSessions, SESSION_LIFETIME } from './renew-sessions';

const CACHE_LIFETIME = 5 * MINUTE;
/** How long a session that another process ended can still work in this one. */
const REVOCATION_DELAY = SECOND;

const readAlive = prepared((db, { hashes, now }: Slots<'hashes' | 'now'>) =>
  db
    .select({ ...getTableColumns(sessions), membership: membershipColumns })
    .from(sessions)
    .leftJoin(members, matching(members, { userId: sessions.userId, isActive: 1 }))
    .where(and(inList(sessions.tokenHash, hashes), gt(sessions.expiresAt, now))),
);

export interface Session {
  caller: UserCaller;
  /** Only where it was read just now, along with the session. */
  membership?: Membership | null;
}

/** Holds which user a session is, and never a role or status. */
class SessionCache {
  private readonly cached = new LRUCache<string, { caller: UserCaller; loadedAt: Instant }>({
    max: 20_000,
  });
  private revocations = { count: 0, checkedAt: -Infinity };
  private timesCleared = 0;

  constructor(private readonly services: Services) {}

  async find(sessionHash: string): Promise<Session | undefined> {
    const now = this.services.clock();
    if (Math.abs(now - this.revocations.checkedAt) >= REVOCATION_DELAY)
      await this.checkRevocations(null);
    const entry = this.cached.get(sessionHash);
    if (entry && Math.abs(now - entry.loadedAt) < CACHE_LIFETIME) return { caller: entry.caller };

    const { timesCleared } = this;
    const session = await this.load(sessionHash);
    // A session read just before it was ended must not go back in after the cache was cleared.
    if (session && timesCleared === this.timesCleared)
      this.cached.set(sessionHash, { caller: session.caller, loadedAt: now });
    return session;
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

  private readonly load = batched<string, Session>(async (hashes) => {
    const { db, clock } = this.services;
    const now = clock();
    const sessionExpiresAt = now + SESSION_LIFETIME;
    const rows = await readAlive(db, { hashes, now });
    const due = rows.filter(({ expiresAt }) => sessionExpiresAt - expiresAt >= CACHE_LIFETIME);
    await renewSessions(this.services, due, sessionExpiresAt);
    return hashes.map((sessionHash) => {
      const row = rows.find(({ tokenHash }) => tokenHash === sessionHash);
      if (!row) return undefined;
      return {
        caller: { userId: row.userId, sessionHash, sessionExpiresAt },
        membership: row.membership,
      };
    });
  });
}

const sessionCache = oncePerServer((services: Services) => new SessionCache(services));

export function findSession(services: Services, token: string): Promise<Session | undefined> {
  return sessionCache(services).find(hashToken(token));
}

export function forgetCachedSessions(services: Services): void {
  sessionCache(services).clear();
}
