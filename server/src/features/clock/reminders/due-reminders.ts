import {
  MEAL_NOTICE_MINUTES,
  REMINDER_DELAY_MINUTES,
  REMINDER_KINDS,
  type ReminderKind,
  type ScheduleReminderKind,
} from '@attendance/contract';
import { hasArrivedFor, latestStartOf } from '@attendance/domain/attendance';
import { MINUTE, type Instant, type Span } from '@attendance/domain/calendar';
import type { CurrentAttendance } from '../attendance';

export const SCHEDULE_KINDS = REMINDER_KINDS.filter((kind) => kind !== 'mealDue');

export interface DueReminders {
  /** The members whom each kind is about. */
  about: Record<ReminderKind, string[]>;
  /** Those of them whom the rota has at work through a holiday. */
  atWorkOnHoliday: Set<string>;
  /** When the next may fall due, as the schedules stand. */
  nextAt: Instant;
}

/** The reminders whose time came after `since` and by `now`, and whose cause still holds. */
export async function dueReminders(
  people: AsyncIterable<CurrentAttendance>,
  since: Instant,
  now: Instant,
): Promise<DueReminders> {
  const about: DueReminders['about'] = {
    notStarted: [],
    stillOnShift: [],
    mealDue: [],
    notArrivedDigest: [],
  };
  const atWorkOnHoliday = new Set<string>();
  let nextAt = Infinity;

  function hasJustCome(at: Instant): boolean {
    if (at > now) nextAt = Math.min(nextAt, at);
    return since < at && at <= now;
  }

  for await (const person of people) {
    const blocks = person.days.flatMap(({ due, graceMinutes, excusedMinutes }) =>
      due.map((block) => ({ ...block, dueAt: latestStartOf(block, excusedMinutes), graceMinutes })),
    );
    const { nextMeal, shifts } = person;
    const isWorking = shifts.at(-1)?.endAt === null;
    if (nextMeal && isWorking && hasJustCome(nextMeal.dueAt - MEAL_NOTICE_MINUTES * MINUTE))
      about.mealDue.push(person.id);

    for (const kind of SCHEDULE_KINDS) {
      for (const block of blocks) {
        if (!hasJustCome(timeOf(kind, block))) continue;
        const holds =
          kind === 'stillOnShift'
            ? staysOn(person, block, blocks, now)
            : isMissing(person, block, now);
        if (holds) about[kind].push(person.id);
        if (holds && block.worksHoliday) atWorkOnHoliday.add(person.id);
      }
    }
  }
  return { about, atWorkOnHoliday, nextAt };
}

/** Nobody is named to a manager while they could still arrive on time. */
function timeOf(
  kind: ScheduleReminderKind,
  block: Span & { dueAt: Instant; graceMinutes: number },
): Instant {
  const delay = REMINDER_DELAY_MINUTES[kind];
  if (kind === 'stillOnShift') return block.endAt + delay * MINUTE;
  const firstLateMinute = kind === 'notArrivedDigest' ? block.graceMinutes + 1 : 0;
  return block.dueAt + Math.max(delay, firstLateMinute) * MINUTE;
}

function isMissing({ shifts }: CurrentAttendance, block: Span, now: Instant): boolean {
  return now < block.endAt && !hasArrivedFor(block, shifts, now);
}

/** A shift that began after the block, or that has run into the next one, was not forgotten. */
function staysOn(
  { shifts }: CurrentAttendance,
  block: Span,
  blocks: Span[],
  now: Instant,
): boolean {
  return (
    shifts.some(({ startAt, endAt }) => endAt === null && startAt < block.endAt) &&
    !blocks.some(({ startAt, endAt }) => startAt <= now && now < endAt)
  );
}
