import type { Pattern } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import type { Format } from '#i18n';
import { daysOn, placeOn, startingPlacesOf } from './starting-places';
import { patternStrings } from './strings';

interface Crew {
  /** Where they are in the pattern today, or will join it. */
  label: string;
  members: Pattern['members'];
}

/** A pattern's followers, grouped by those who move through it together. */
export function crewsOf(format: Format, pattern: Pattern, today: LocalDate): Crew[] {
  const t = format.strings(patternStrings);
  function labelOf(place: number, date: LocalDate): string {
    const where = startingPlacesOf(format, daysOn(pattern, date))[place]?.label ?? '';
    return date === today ? t.now(where) : t.fromDate(format.dayOfMonth(date), where);
  }

  const crews = new Map<string, Crew & { place: number }>();
  for (const member of pattern.members) {
    const date = member.from > today ? member.from : today;
    const place = placeOn(pattern.days, member.firstDay, date);
    const crew = crews.get(date + place) ?? {
      place,
      label: labelOf(place, date),
      members: [],
    };
    crew.members.push(member);
    crews.set(date + place, crew);
  }
  return [...crews.values()].sort((a, b) => a.place - b.place);
}

/** Where those of these people who follow the pattern are on a date, if they are in step. Otherwise its beginning. */
export function keptPlaceOf(
  { days, members }: Pattern,
  ids: ReadonlySet<string>,
  date: LocalDate,
): number {
  const followers = members.filter(({ id }) => ids.has(id));
  const [place = 0, ...others] = new Set(
    followers.map(({ firstDay }) => placeOn(days, firstDay, date)),
  );
  return others.length === 0 ? place : 0;
}
