import type { ReminderKind } from '@attendance/contract';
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
import { queuePushes, type NewPush } from '../../messaging/pushes';
import { loadHolidays } from '../../terms/holidays';
import { readCurrentAttendance } from '../attendance';
import { dueReminders, type DueReminders } from './due-reminders';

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
  const { about, nextAt } = await dueReminders(
    people,
    Math.max(doneThrough, now - SHELF_LIFE),
    now,
  );
  const isAnyDue = Object.values(about).some((ids) => ids.length > 0);
  if (isAnyDue && !(await isHoliday(tx, company, now)))
    await queuePushes(tx, await pushesFor(tx, company.id, about, now), now);
  return nextAt;
}

/** Nobody is due on a holiday, but a block can end just as one begins. */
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
  now: Instant,
): Promise<NewPush[]> {
  const withDevices = await tx
    .selectDistinct({ id: members.id, role: members.role, turnedOff: reminderChoices.kind })
    .from(members)
    .innerJoin(pushDevices, eq(pushDevices.userId, members.userId))
    .leftJoin(reminderChoices, matching(reminderChoices, { userId: members.userId, isOn: false }))
    .where(matching(members, { companyId, isActive: 1 }));
  const roles = new Map(withDevices.map(({ id, role }) => [id, role]));
  const unwanted = new Set(withDevices.map(({ id, turnedOff }) => `${id}:${turnedOff}`));

  const pushTo = (memberId: string, topic: ReminderKind, subjectIds = [memberId]): NewPush[] =>
    subjectIds.length > 0 && roles.has(memberId) && !unwanted.has(`${memberId}:${topic}`)
      ? [
          {
            companyId,
            topic,
            subjectIds,
            audience: 'member',
            memberId,
            expiresAt: now + SHELF_LIFE,
          },
        ]
      : [];
  const managerIds = [...roles.keys()].filter((id) => roles.get(id) === 'manager');
  return [
    ...about.notStarted.flatMap((id) => pushTo(id, 'notStarted')),
    ...about.stillOnShift.flatMap((id) => pushTo(id, 'stillOnShift')),
    ...managerIds
      .flatMap((id) => pushTo(id, 'notArrivedDigest', about.notArrivedDigest))
      .map((push) => ({ ...push, audience: 'manager' as const })),
  ];
}
