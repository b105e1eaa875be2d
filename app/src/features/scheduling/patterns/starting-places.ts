import type { Pattern } from '@attendance/contract';
import { addDays, daysBetween, inForceOn, type LocalDate } from '@attendance/domain/calendar';
import { positionInCycle, type Cycle } from '@attendance/domain/schedules';
import type { Format } from '#i18n';
import type { Option } from '#ui';
import { dayStrings, describeHours, isWholeWeeks, mondayOf } from '../schedules';

/** Its own `days` are those of its last edit, which may still be waiting. */
export function daysOn({ history, days }: Pattern, date: LocalDate): Cycle {
  return inForceOn(history, date)?.days ?? days;
}

/** Where a crew can join a pattern: at any week if it is made of weeks, and otherwise at any day. */
export function startingPlacesOf(format: Format, days: Cycle): Option<number>[] {
  const t = format.strings(dayStrings);
  const [step, name] = isWholeWeeks(days) ? [7, t.week] : [1, t.day];
  return Array.from({ length: days.length / step }, (_, place) => {
    const worked = days.slice(place * step, (place + 1) * step).find((blocks) => blocks.length > 0);
    return { value: place, label: `${name(place + 1)} · ${describeHours(format, worked ?? [])}` };
  });
}

/** The pattern's first day, for someone who is at this place on this date. */
export function firstDayFor(days: Cycle, place: number, date: LocalDate): LocalDate {
  return isWholeWeeks(days) ? addDays(mondayOf(date), -7 * place) : addDays(date, -place);
}

export function placeOn(days: Cycle, firstDay: LocalDate, date: LocalDate): number {
  const position = positionInCycle(days.length, daysBetween(firstDay, date));
  return isWholeWeeks(days) ? Math.floor(position / 7) : position;
}
