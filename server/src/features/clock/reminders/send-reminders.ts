import { REMINDER_DELAY_MINUTES } from '@attendance/contract';
import { DAY, MINUTE, SECOND, type Instant } from '@attendance/domain/calendar';
import { and, eq, exists, gt, isNull, lte, or, type SQL } from 'drizzle-orm';
import { companies, inTransaction, matching, members, pushDevices, reminderRounds } from '#db';
import type { Job } from '../../../feature';
import type { Services } from '../../../services';
import { remindCompany } from './remind-company';

/** With no longer a rest than the shortest delay, a schedule changed at the last minute is seen in time. */
const LONGEST_REST = Math.min(...Object.values(REMINDER_DELAY_MINUTES)) * MINUTE;
/** A turn has an end, so that a server that is stopping does not wait for every company. */
const COMPANIES_A_TURN = 1000;

/** A company is looked at only when a reminder may be due, and only if someone in it has a device. */
export const remindersJob: Job = {
  name: 'send-reminders',
  everyMs: 15 * SECOND,
  async run(services) {
    const { db, clock } = services;
    const aDevice = db
      .select({ id: members.id })
      .from(members)
      .innerJoin(pushDevices, eq(pushDevices.userId, members.userId))
      .where(matching(members, { companyId: companies.id, isActive: 1 }));
    const waiting = await db
      .select({ id: companies.id, timeZone: companies.timeZone, nextAt: reminderRounds.nextAt })
      .from(companies)
      .leftJoin(reminderRounds, eq(reminderRounds.companyId, companies.id))
      .where(and(or(isNull(reminderRounds.nextAt), isDue(clock())), exists(aDevice)))
      .orderBy(reminderRounds.nextAt)
      .limit(COMPANIES_A_TURN);

    for (const { nextAt, ...company } of waiting) {
      if (nextAt === null) {
        const first = { companyId: company.id, doneThrough: 0, nextAt: 0 };
        await db.insert(reminderRounds).ignore().values(first);
      }
      await makeRound(services, company).catch((error: unknown) =>
        putOff(services, company.id, error),
      );
    }
  },
};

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
