import { DAY, SECOND, type Instant } from '@attendance/domain/calendar';
import { and, lt, sql } from 'drizzle-orm';
import { inList, prepared, sessions, type Slots } from '#db';
import type { Job } from '../../../feature';
import { oncePerServer, type Services } from '../../../services';

/** Counted from a session's last use. */
export const SESSION_LIFETIME = 90 * DAY;

/** The most that a process which stops can take off a session, and only if it is never used again. */
const LONGEST_PUT_OFF = 7 * DAY;
const RENEWED_AT_ONCE = 500;

const renew = prepared((db, { hashes, until }: Slots<'hashes' | 'until'>) =>
  db
    .update(sessions)
    .set({ expiresAt: sql`${until}` })
    .where(and(inList(sessions.tokenHash, hashes), lt(sessions.expiresAt, until))),
);

const putOff = oncePerServer(() => new Map<string, Instant>());

/** Those that were used lately are left to the job, so that opening the app waits for no commit. */
export async function renewSessions(
  services: Services,
  used: readonly { tokenHash: string; expiresAt: Instant }[],
  until: Instant,
): Promise<void> {
  const hashes: string[] = [];
  for (const { tokenHash, expiresAt } of used) {
    if (until - expiresAt > LONGEST_PUT_OFF) hashes.push(tokenHash);
    else putOff(services).set(tokenHash, until);
  }
  if (hashes.length > 0) await renew(services.db, { hashes, until });
}

export const renewSessionsJob: Job = {
  name: 'renew-sessions',
  everyMs: SECOND,
  async run(services) {
    const waiting = putOff(services);
    const hashes: string[] = [];
    let until = 0;
    for (const [hash, own] of waiting) {
      until = Math.max(until, own);
      if (hashes.push(hash) === RENEWED_AT_ONCE) break;
    }
    if (hashes.length === 0) return undefined;
    await renew(services.db, { hashes, until });
    for (const hash of hashes) waiting.delete(hash);
    return hashes.length === RENEWED_AT_ONCE ? 'more' : undefined;
  },
};
