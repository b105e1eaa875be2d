import { scopeOf, type ReminderKind } from '@attendance/contract';
import { MINUTE, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq } from 'drizzle-orm';
import {
  companyRead,
  joinedInOrder,
  matching,
  members,
  ofCompany,
  pushDevices,
  readingTogether,
  reminderChoices,
  type CompanyRow,
  type CompanySlots,
  type Transaction,
} from '#db';
import { supervisionOf } from '../../company/teams';
import { queuePushes, type NewPush } from '../../messaging/pushes';
import { loadHolidays } from '../../terms/holidays';
import { readCurrentAttendance } from '../attendance';
import { dueReminders, SCHEDULE_KINDS, type DueReminders } from './due-reminders';

export interface RemindedCompany extends Pick<CompanyRow, 'id' | 'timeZone'> {
  /** Its active members, by which it shares its reads with other companies. */
  memberIds?: string[];
}

/** A reminder that an outage has held up for longer would only mislead. */
const SHELF_LIFE = 10 * MINUTE;

/**
 * Queues the reminders that fell due after each company's `doneThrough`, and returns when its next
 * one may. The companies take each step together, so that each read is one query for them all.
 */
export async function remindCompanies(
  tx: Transaction,
  companies: (RemindedCompany & { doneThrough: Instant })[],
  now: Instant,
): Promise<{ companyId: string; nextAt: Instant }[]> {
  const together = readingTogether(tx);
  const rounds = await allOnceSettled(
    companies.map(async (company) => {
      const people = readCurrentAttendance(together, company, now, company.memberIds);
      const since = Math.max(company.doneThrough, now - SHELF_LIFE);
      return { company, ...(await dueReminders(people, since, now)) };
    }),
  );

  const due = rounds.filter(({ about }) => Object.values(about).some((ids) => ids.length > 0));
  const supervision = await supervisionOf(
    tx,
    due.flatMap(({ company, about }) =>
      about.notArrivedDigest.map((memberId) => ({ companyId: company.id, memberId })),
    ),
  );
  const pushes = await allOnceSettled(
    due.map(async ({ company, about, atWorkOnHoliday }) => {
      if (await isHoliday(together, company, now))
        for (const kind of SCHEDULE_KINDS)
          about[kind] = about[kind].filter((id) => atWorkOnHoliday.has(id));
      return pushesFor(together, company.id, about, supervision);
    }),
  );
  await queuePushes(tx, pushes.flat(), now);
  return rounds.map(({ company, nextAt }) => ({ companyId: company.id, nextAt }));
}

/** If one fails, the others must not go on reading from a transaction that has ended. */
async function allOnceSettled<Result>(steps: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}

/** A holiday frees blocks, but one can end just as it begins. Whoever works is still owed a meal. */
async function isHoliday(
  tx: Transaction,
  company: RemindedCompany,
  now: Instant,
): Promise<boolean> {
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(now);
  const holidays = await loadHolidays(tx, company.id, { from: today, to: today });
  return holidays.some(({ startsAt }) => (startsAt ?? '00:00') <= wallClock.timeAt(now));
}

const readWithDevices = companyRead((db, which: CompanySlots) =>
  db
    .selectDistinct({
      companyId: joinedInOrder(members.companyId),
      id: members.id,
      role: members.role,
      followsAllTeams: members.followsAllTeams,
      turnedOff: reminderChoices.kind,
    })
    .from(members)
    .innerJoin(pushDevices, eq(pushDevices.userId, members.userId), { forceIndex: 'by_user' })
    .leftJoin(reminderChoices, matching(reminderChoices, { userId: members.userId, isOn: false }))
    .where(and(ofCompany(which, members.companyId), eq(members.isActive, 1))),
);

async function pushesFor(
  tx: Transaction,
  companyId: string,
  about: DueReminders['about'],
  supervision: ReadonlyMap<string, { supervisorIds: string[] }>,
): Promise<NewPush[]> {
  const withDevices = await readWithDevices(tx, { companyId });
  const people = new Map(withDevices.map((person) => [person.id, person]));
  const unwanted = new Set(withDevices.map(({ id, turnedOff }) => `${id}:${turnedOff}`));

  const pushTo = (memberId: string, topic: ReminderKind, subjectIds = [memberId]): NewPush[] =>
    subjectIds.length > 0 && people.has(memberId) && !unwanted.has(`${memberId}:${topic}`)
      ? [{ companyId, topic, subjectIds, audience: 'member', memberId }]
      : [];
  const digests = [...people.values()].flatMap(({ id, role, followsAllTeams }) => {
    const scope = scopeOf(role, 'shifts.review');
    if (!scope) return [];
    const hearsOf = (memberId: string): boolean | undefined =>
      scope === 'company'
        ? followsAllTeams || !supervision.has(memberId)
        : supervision.get(memberId)?.supervisorIds.includes(id);
    return pushTo(id, 'notArrivedDigest', about.notArrivedDigest.filter(hearsOf));
  });
  return [
    ...about.notStarted.flatMap((id) => pushTo(id, 'notStarted')),
    ...about.stillOnShift.flatMap((id) => pushTo(id, 'stillOnShift')),
    ...about.mealDue.flatMap((id) => pushTo(id, 'mealDue')),
    ...digests.map((push) => ({ ...push, audience: 'manager' as const })),
  ];
}
