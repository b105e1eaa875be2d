import type { Pattern } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import type { Format } from '#i18n';
import { placeOn, startingPlacesOf } from './starting-places';
import { patternStrings } from './strings';

interface Crew {
  /** Where they are in the pattern today, or will join it. */
  label: string;
  members: Pattern['members'];
}

/** A pattern's followers, grouped by those who move through it together. */
export function crewsOf(format: Format, { days, members }: Pattern, today: LocalDate): Crew[] {
  const t = patternStrings[format.language];
  const places = startingPlacesOf(format, days);
  const crews = new Map<string, Crew & { place: number }>();
  for (const member of members) {
    const date = member.from > today ? member.from : today;
    const place = placeOn(days, member.firstDay, date);
    const where = places[place]?.label ?? '';
    const crew = crews.get(date + place) ?? {
      place,
      label: date === today ? t.now(where) : t.fromDate(format.dayOfMonth(date), where),
      members: [],
    };
    crew.members.push(member);
    crews.set(date + place, crew);
  }
  return [...crews.values()].sort((a, b) => a.place - b.place);
}
