import { scopeOf, type ReminderKind } from '@attendance/contract';
import { MINUTE, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq } from 'drizzle-orm';
import {
  matching,
  members,
  pushDevices,
  reminderChoices,
  type CompanyRow,
  type Transaction,
} from '#db';
import { supervisionOf } from '../../company/teams';
import { queuePushes, type NewPush } from '../../messaging/pushes';
import { loadHolidays } from '../../terms/holidays';
import { readCurrentAttendance } from '../attendance';
import { dueReminders, SCHEDULE_KINDS, type DueReminders } from './due-reminders';

type CompanyZone = Pick<CompanyRow, 'id' | 'timeZone'>;

/** A reminder that an outage has held up for longer would only mislead. */
const SHELF_LIFE = 10 * MINUTE;

/** Queues the reminders that fell due after `doneThrough`, and returns when the next one may. */
export async function remindCompany(
  tx: Transaction,
  company: CompanyZone,
  doneThrough: Instant,
  now: Instant,
): Promise<Instant> {
  const people = readCurrentAttendance(tx, company, now);
  const { about, atWorkOnHoliday, nextAt } = await dueReminders(
    people,
    Math.max(doneThrough, now - SHELF_LIFE),
    now,
  );
  if (Object.values(about).every((ids) => ids.length === 0)) return nextAt;
  if (await isHoliday(tx, company, now))
    for (const kind of SCHEDULE_KINDS)
      about[kind] = about[kind].filter((id) => atWorkOnHoliday.has(id));
  await queuePushes(tx, await pushesFor(tx, company.id, about), now);
  return nextAt;
}

/** A holiday frees blocks, but one can end just as it begins. Whoever works is still owed a meal. */
async function isHoliday(tx: Transaction, company: CompanyZone, now: Instant): Promise<boolean> {
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(now);
  const holidays = await loadHolidays(tx, company.id, { from: today, to: today });
  return holidays.some(({ startsAt }) => (startsAt ?? '00:00') <= wallClock.timeAt(now));
}

async function pushesFor(
  tx: Transaction,
  companyId: string,
  about: DueReminders['about'],
): Promise<NewPush[]> {
  const withDevices = await tx
    .selectDistinct({
      id: members.id,
      role: members.role,
      followsAllTeams: members.followsAllTeams,
      turnedOff: reminderChoices.kind,
    })
    .from(members)
    .innerJoin(pushDevices, eq(pushDevices.userId, members.userId))
    .leftJoin(reminderChoices, matching(reminderChoices, { userId: members.userId, isOn: false }))
    .where(matching(members, { companyId, isActive: 1 }));
  const people = new Map(withDevices.map((person) => [person.id, person]));
  const unwanted = new Set(withDevices.map(({ id, turnedOff }) => `${id}:${turnedOff}`));

  const pushTo = (memberId: string, topic: ReminderKind, subjectIds = [memberId]): NewPush[] =>
    subjectIds.length > 0 && people.has(memberId) && !unwanted.has(`${memberId}:${topic}`)
      ? [{ companyId, topic, subjectIds, audience: 'member', memberId }]
      : [];
  const supervision = await supervisionOf(
    tx,
    about.notArrivedDigest.map((memberId) => ({ companyId, memberId })),
  );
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
