import { hash } from 'node:crypto';
import {
  addDays,
  datesIn,
  MINUTE,
  weekdayOf,
  type DateRange,
  type Instant,
  type LocalDate,
  type WallClock,
} from '@attendance/domain/calendar';
import { DEMO_EMPLOYEE, DEMO_STAFF, type DemoPerson } from './staff';

export interface PlannedPunch {
  person: DemoPerson;
  at: Instant;
  how: 'start by location' | 'start by qr' | 'end by qr' | 'walk out';
}

/** From 0 to 1, and the same on every run. */
function chance(...about: string[]): number {
  return hash('sha256', about.join(), 'buffer').readUInt32BE() / 2 ** 32;
}

function planDay(wallClock: WallClock, person: DemoPerson, date: LocalDate): PlannedPunch[] {
  const luck = (of: string): number => chance(person.email, date, of);
  const isSaturday = weekdayOf(date) === 6;
  const turnout = weekdayOf(date) === 0 ? 0 : isSaturday ? person.staysLate / 2 : 0.97;
  if (luck('comes') >= turnout) return [];

  const startMinutes = luck('late') < 0.08 ? 10 + luck('start') * 25 : -luck('start') * 6;
  const endMinutes = luck('stays') < person.staysLate ? 30 + luck('end') * 110 : luck('end') * 3;
  return [
    {
      person,
      at: wallClock.instantOf(date, '09:00') + Math.round(startMinutes * MINUTE),
      how: luck('method') < 0.5 ? 'start by qr' : 'start by location',
    },
    {
      person,
      at:
        wallClock.instantOf(date, isSaturday ? '13:00' : '17:00') + Math.round(endMinutes * MINUTE),
      how: luck('walks') < 0.03 ? 'walk out' : 'end by qr',
    },
  ];
}

/** Oldest first. One recent scan is forgotten, and the demo employee's today is left to be played. */
export function planPunches(
  wallClock: WallClock,
  range: DateRange,
  holiday: LocalDate,
): PlannedPunch[] {
  const workdays = datesIn(range).filter((date) => date !== holiday);
  const punches = workdays
    .flatMap((date) =>
      DEMO_STAFF.filter((person) => person !== DEMO_EMPLOYEE || date < range.to).flatMap((person) =>
        planDay(wallClock, person, date),
      ),
    )
    .sort((a, b) => a.at - b.at);
  const forgotten = punches.findLast(
    ({ at, how, person }) =>
      how === 'end by qr' &&
      person !== DEMO_EMPLOYEE &&
      at < wallClock.startOf(addDays(range.to, -1)),
  );
  return punches.filter((punch) => punch !== forgotten);
}
