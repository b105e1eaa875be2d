import { REMINDER_DELAY_MINUTES } from '@attendance/contract';
import { DAY, MINUTE, SECOND, type Instant } from '@attendance/domain/calendar';
import { and, eq, gt, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import {
  companies,
  inList,
  insertAll,
  inTransaction,
  joinedInOrder,
  matching,
  members,
  pushDevices,
  reminderRounds,
  type Database,
} from '#db';
import type { Job } from '../../../feature';
import { groupBy } from '../../../lib/group-by';
import { gateOf, isLargeCompany, type LaneName } from '../../../pacing/gate';
import type { Services } from '../../../services';
import { remindCompanies, type RemindedCompany } from './remind-companies';

/** With no longer a rest than the shortest delay, a schedule changed at the last minute is seen in time. */
const LONGEST_REST = Math.min(...Object.values(REMINDER_DELAY_MINUTES)) * MINUTE;
/** The longest that the first device in a company goes unnoticed. */
const REST_WITHOUT_DEVICES = MINUTE;
/** A turn has an end, so that a server that is stopping does not wait for every company. */
const COMPANIES_A_TURN = 300;
/** MariaDB makes a table of a list of 1,000 values, and each member is named by two. */
const MEMBERS_A_BATCH = 400;

/** Small companies have a job of their own, so that none waits while a large one is gone through. */
export const remindersJobs: Job[] = [
  remindersJob('send-reminders', 'small'),
  remindersJob('send-reminders-of-large-companies', 'lists'),
];

function remindersJob(name: string, lane: LaneName): Job {
  const isLarge = lane !== 'small';
  return {
    name,
    everyMs: 3 * SECOND,
    async run(services) {
      const waiting = await findWaiting(services, isLarge);
      const reachable = await keepReachable(services, waiting);
      const batches = isLarge
        ? reachable.map((company) => [company])
        : await batchesOf(services.db, reachable);
      for (const batch of batches)
        await gateOf(services)[lane].run({ owner: name }, () => remindOrPutOff(services, batch));
      return waiting.length === COMPANIES_A_TURN ? 'more' : undefined;
    },
  };
}

/** A company is looked at only when a reminder may be due, and none on a server with no devices. */
async function findWaiting({ db, clock }: Services, isLarge: boolean): Promise<RemindedCompany[]> {
  const [anyDevice] = await db.select({ userId: pushDevices.userId }).from(pushDevices).limit(1);
  if (!anyDevice) return [];

  const isWaiting = or(isNull(reminderRounds.nextAt), isDue(clock()));
  const waiting = await db
    .select({ id: companies.id, timeZone: companies.timeZone, nextAt: reminderRounds.nextAt })
    .from(companies)
    .leftJoin(reminderRounds, eq(reminderRounds.companyId, companies.id))
    // Joined by `and`, MySQL would count the members of every company before it looked at the round.
    .where(
      sql`case when ${isWaiting} then ${isLargeCompany(companies.id)} end = ${Number(isLarge)}`,
    )
    .orderBy(reminderRounds.nextAt)
    .limit(COMPANIES_A_TURN);

  const firsts = waiting
    .filter(({ nextAt }) => nextAt === null)
    .map(({ id }) => ({ companyId: id, doneThrough: 0, nextAt: 0 }));
  if (firsts.length > 0) await db.insert(reminderRounds).ignore().values(firsts);
  return waiting;
}

/** Puts off those in which nobody has a device, or all their members would be read at every turn. */
async function keepReachable(
  { db, clock }: Services,
  waiting: RemindedCompany[],
): Promise<RemindedCompany[]> {
  if (waiting.length === 0) return [];
  const aDevice = db
    .select({ id: joinedInOrder(members.id) })
    .from(members, { forceIndex: 'PRIMARY' })
    .innerJoin(pushDevices, eq(pushDevices.userId, members.userId), { forceIndex: 'by_user' })
    .where(matching(members, { companyId: companies.id, isActive: 1 }))
    .limit(1);
  // MariaDB turns `not exists` into a list of every device's company.
  const without = await db
    .select({ id: companies.id })
    .from(companies, { forceIndex: 'PRIMARY' })
    .where(and(inList(companies.id, idsOf(waiting)), sql`${aDevice} is null`));
  await putOff(db, without, clock() + REST_WITHOUT_DEVICES);
  const unreachable = new Set(idsOf(without));
  return waiting.filter(({ id }) => !unreachable.has(id));
}

async function putOff(db: Database, batch: { id: string }[], nextAt: Instant): Promise<void> {
  if (batch.length === 0) return;
  await db
    .update(reminderRounds)
    .set({ nextAt })
    .where(inList(reminderRounds.companyId, idsOf(batch)));
}

/** A round that is more than a day off was set by a wrong clock, which has since been put right. */
function isDue(now: Instant): SQL | undefined {
  return or(lte(reminderRounds.nextAt, now), gt(reminderRounds.nextAt, now + DAY));
}

async function batchesOf(db: Database, small: RemindedCompany[]): Promise<RemindedCompany[][]> {
  if (small.length === 0) return [];
  const active = await db
    .select({ companyId: members.companyId, id: members.id })
    .from(members)
    .where(and(inList(members.companyId, idsOf(small)), eq(members.status, 'active')));
  const membersOf = groupBy(active, ({ companyId }) => companyId);

  const batches: RemindedCompany[][] = [];
  let room = 0;
  // Only reads of the same dates and times are shared.
  for (const company of small.toSorted((a, b) => a.timeZone.localeCompare(b.timeZone))) {
    const memberIds = idsOf(membersOf.get(company.id) ?? []);
    if (memberIds.length >= room) {
      batches.push([]);
      room = MEMBERS_A_BATCH;
    }
    batches.at(-1)?.push({ ...company, memberIds });
    room -= memberIds.length;
  }
  return batches;
}

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** Left as the longest overdue, a company whose round fails would hold up every other for good. */
async function remindOrPutOff(services: Services, batch: RemindedCompany[]): Promise<void> {
  const { db, clock, log } = services;
  try {
    await makeRounds(services, batch);
  } catch (error) {
    if (batch.length > 1) {
      for (const company of batch) await remindOrPutOff(services, [company]);
      return;
    }
    log.error({ error, companyId: batch[0]?.id }, 'A round of reminders failed');
    await putOff(db, batch, clock() + MINUTE);
  }
}

/** The reminders and the note that they were queued share a commit, so each goes out once. */
function makeRounds({ db, clock }: Services, batch: RemindedCompany[]): Promise<void> {
  return inTransaction(db, async (tx) => {
    const now = clock();
    const rounds = await tx
      .select()
      .from(reminderRounds, { forceIndex: 'PRIMARY' })
      .where(and(inList(reminderRounds.companyId, idsOf(batch)), isDue(now)))
      .for('update', { skipLocked: true });
    const ours = rounds.flatMap(({ companyId, doneThrough }) =>
      batch.filter(({ id }) => id === companyId).map((company) => ({ ...company, doneThrough })),
    );
    const done = (await remindCompanies(tx, ours, now)).map(({ companyId, nextAt }) => ({
      companyId,
      doneThrough: now,
      nextAt: Math.min(nextAt, now + LONGEST_REST),
    }));
    await insertAll(tx, reminderRounds, done, [reminderRounds.doneThrough, reminderRounds.nextAt]);
  });
}
