import { hash } from 'node:crypto';
import {
  addDays,
  datesIn,
  MINUTE,
  weekdayOf,
  type Instant,
  type LocalDate,
} from '@attendance/domain/calendar';
import type { DemoCalendar } from './calendar';
import { DEMO_EMPLOYEE, DEMO_STAFF, GATE_PATTERN, type DemoPerson } from './staff';

export interface PlannedPunch {
  person: DemoPerson;
  at: Instant;
  kind: 'start' | 'end';
  /** An end by location is a walk out of the zone. */
  by: 'location' | 'qr' | 'kiosk';
}

/** From 0 to 1, and the same on every run. */
function chance(...about: string[]): number {
  return hash('sha256', about.join(), 'buffer').readUInt32BE() / 2 ** 32;
}

function hoursOn(
  { today, holiday }: DemoCalendar,
  person: DemoPerson,
  date: LocalDate,
  dayNumber: number,
): { start: string; end: string } | undefined {
  const { patternDay, absence, staysLate } = person;
  if (patternDay !== undefined)
    return GATE_PATTERN[(dayNumber + patternDay) % GATE_PATTERN.length]?.[0];

  const isAway =
    absence && date >= addDays(today, absence.from) && date <= addDays(today, absence.to);
  const isLeftToPlay = person === DEMO_EMPLOYEE && date === today;
  if (isAway || isLeftToPlay || date === holiday || weekdayOf(date) === 0) return undefined;

  const isSaturday = weekdayOf(date) === 6;
  const comes = chance(person.email, date, 'comes') < (isSaturday ? staysLate / 2 : 0.98);
  return comes ? { start: '09:00', end: isSaturday ? '13:00' : '17:00' } : undefined;
}

function planDay(
  calendar: DemoCalendar,
  person: DemoPerson,
  date: LocalDate,
  dayNumber: number,
): PlannedPunch[] {
  const hours = hoursOn(calendar, person, date, dayNumber);
  if (!hours) return [];
  const luck = (of: string): number => chance(person.email, date, of);
  const after = (day: LocalDate, time: string, minutes: number): Instant =>
    calendar.wallClock.instantOf(day, time) + Math.round(minutes * MINUTE);
  const by = (isByLocation: boolean): PlannedPunch['by'] =>
    person.usesKiosk ? 'kiosk' : isByLocation ? 'location' : 'qr';

  const lateBy = luck('late') < 0.06 ? 10 + luck('start') * 25 : -luck('start') * 3;
  const staysFor = luck('stays') < person.staysLate ? 30 + luck('end') * 110 : luck('end');
  const endDate = hours.end < hours.start ? addDays(date, 1) : date;
  return [
    { person, kind: 'start', at: after(date, hours.start, lateBy), by: by(luck('method') < 0.5) },
    { person, kind: 'end', at: after(endDate, hours.end, staysFor), by: by(luck('walks') < 0.03) },
  ];
}

/** Oldest first. One recent scan is forgotten, and the demo employee's today is left to be played. */
export function planPunches(calendar: DemoCalendar): PlannedPunch[] {
  const { wallClock, firstDay, today, now } = calendar;
  const punches = datesIn({ from: firstDay, to: today })
    .flatMap((date, dayNumber) =>
      DEMO_STAFF.flatMap((person) => planDay(calendar, person, date, dayNumber)),
    )
    .sort((a, b) => a.at - b.at);
  const forgotten = punches.findLast(
    ({ at, kind, person }) =>
      kind === 'end' &&
      person !== DEMO_EMPLOYEE &&
      person.patternDay === undefined &&
      at < wallClock.startOf(addDays(today, -1)),
  );
  return punches.filter((punch) => punch !== forgotten && punch.at < now);
}
