import { REMINDER_DELAY_MINUTES } from '@attendance/contract';
import { DAY, MINUTE, SECOND, type Instant } from '@attendance/domain/calendar';
import { and, eq, exists, gt, isNull, lte, or, type SQL } from 'drizzle-orm';
import { companies, inTransaction, matching, members, pushDevices, reminderRounds } from '#db';
import type { Job } from '../../../feature';
import { gateOf, isLargeCompany, type LaneName } from '../../../pacing/gate';
import type { Services } from '../../../services';
import { remindCompany } from './remind-company';

/** With no longer a rest than the shortest delay, a schedule changed at the last minute is seen in time. */
const LONGEST_REST = Math.min(...Object.values(REMINDER_DELAY_MINUTES)) * MINUTE;
/** A turn has an end, so that a server that is stopping does not wait for every company. */
const COMPANIES_A_TURN = 300;

/** Small companies have a job of their own, so that none waits while a large one is gone through. */
export const remindersJobs: Job[] = [
  remindersJob('send-reminders', { lane: 'small', atOnce: 3 }),
  remindersJob('send-reminders-of-large-companies', { lane: 'lists', atOnce: 1 }),
];

function remindersJob(name: string, { lane, atOnce }: { lane: LaneName; atOnce: number }): Job {
  return {
    name,
    everyMs: 3 * SECOND,
    async run(services) {
      const waiting = await findWaiting(services, lane !== 'small');
      const isFull = waiting.length === COMPANIES_A_TURN;
      async function makeRounds(): Promise<void> {
        for (let next = waiting.shift(); next; next = waiting.shift()) {
          const company = next;
          await gateOf(services)
            [lane].run({ owner: company.id }, () => makeRound(services, company))
            .catch((error: unknown) => putOff(services, company.id, error));
        }
      }
      await Promise.all(Array.from({ length: atOnce }, makeRounds));
      return isFull ? 'more' : undefined;
    },
  };
}

/** A company is looked at only when a reminder may be due, and only if someone in it has a device. */
async function findWaiting(
  { db, clock }: Services,
  isLarge: boolean,
): Promise<{ id: string; timeZone: string }[]> {
  const aDevice = db
    .select({ id: members.id })
    .from(members)
    .innerJoin(pushDevices, eq(pushDevices.userId, members.userId))
    .where(matching(members, { companyId: companies.id, isActive: 1 }));
  const waiting = await db
    .select({ id: companies.id, timeZone: companies.timeZone, nextAt: reminderRounds.nextAt })
    .from(companies)
    .leftJoin(reminderRounds, eq(reminderRounds.companyId, companies.id))
    .where(
      and(
        or(isNull(reminderRounds.nextAt), isDue(clock())),
        eq(isLargeCompany(companies.id), Number(isLarge)),
        exists(aDevice),
      ),
    )
    .orderBy(reminderRounds.nextAt)
    .limit(COMPANIES_A_TURN);

  const firsts = waiting
    .filter(({ nextAt }) => nextAt === null)
    .map(({ id }) => ({ companyId: id, doneThrough: 0, nextAt: 0 }));
  if (firsts.length > 0) await db.insert(reminderRounds).ignore().values(firsts);
  return waiting;
}

/** A round that is more than a day off was set by a wrong clock, which has since been put right. */
function isDue(now: Instant): SQL | undefined {
  return or(lte(reminderRounds.nextAt, now), gt(reminderRounds.nextAt, now + DAY));
}

/** The reminders and the note that they were queued share a commit, so each goes out once. */
function makeRound(
  { db, clock }: Services,
  company: { id: string; timeZone: string },
): Promise<void> {
  const isOfCompany = eq(reminderRounds.companyId, company.id);
  return inTransaction(db, async (tx) => {
    const now = clock();
    const [round] = await tx
      .select()
      .from(reminderRounds)
      .where(and(isOfCompany, isDue(now)))
      .for('update', { skipLocked: true });
    if (!round) return;
    const nextReminderAt = await remindCompany(tx, company, round.doneThrough, now);
    await tx
      .update(reminderRounds)
      .set({ doneThrough: now, nextAt: Math.min(nextReminderAt, now + LONGEST_REST) })
      .where(isOfCompany);
  });
}

/** Left as the longest overdue, a company whose round fails would hold up every other for good. */
async function putOff(
  { db, clock, log }: Services,
  companyId: string,
  error: unknown,
): Promise<void> {
  log.error({ error, companyId }, 'A round of reminders failed');
  await db
    .update(reminderRounds)
    .set({ nextAt: clock() + MINUTE })
    .where(eq(reminderRounds.companyId, companyId));
}
