import { field, MAX_HOLIDAY_NAME } from '@attendance/contract';
import { addDays, datesIn, HOUR, toIso } from '@attendance/domain/calendar';
import type { Holiday } from '@attendance/domain/pay';
import type { HolidaysTypes } from 'date-holidays';
import type { UseCase } from '../../../feature';
import { invalidInput } from '../../../refusal';
import { loadAlmanac, regionsOf } from './almanac';

/** The library files it as an observance, or leaves it out, even where it is statutory. */
const TRUTH_AND_RECONCILIATION = {
  name: 'National Day for Truth and Reconciliation',
  firstYear: new Map(
    Object.entries({ BC: 2023, MB: 2024, NT: 2022, NU: 2022, PE: 2022, YT: 2023 }),
  ),
};

export const proposeHolidays: UseCase<'proposeHolidays'> = async (_, { query }) => {
  const { country, region, year, language } = query;
  const almanac = await loadAlmanac();
  const regions = regionsOf(almanac, country, language);
  if (region && !Object.hasOwn(regions, region))
    throw invalidInput({ field: 'region', message: 'That country has no such region' });

  // In UTC, its instants read as the place's own wall clock.
  almanac.init({ country, state: region }, { timezone: 'UTC' });
  const { firstYear, name: inCanada } = TRUTH_AND_RECONCILIATION;
  if (country === 'CA' && year >= (firstYear.get(region ?? '') ?? Infinity))
    almanac.setHoliday('09-30', { name: inCanada, type: 'public' });
  const known = almanac.getHolidays(year, language).filter(({ type }) => type !== 'school');
  const publicNames = known.filter(({ type }) => type === 'public').map(({ name }) => name);
  const isPublic = ({ type, name, substitute }: HolidaysTypes.Holiday): boolean =>
    type === 'public' ||
    // The weekday on which a public holiday is observed is sometimes filed under another type.
    (substitute === true && publicNames.some((original) => name.startsWith(original)));

  const days = known.filter(isPublic).flatMap(daysOf);
  const items = onePerDate(country === 'TR' ? days.flatMap(withTurkishEve) : days);
  const taken = new Set(items.map(({ date }) => date));
  const others = onePerDate(known.filter((day) => !isPublic(day)).flatMap(daysOf));
  return { items, others: others.filter(({ date }) => !taken.has(date)) };
};

/** Earliest first. A whole day wins over a half day. */
function onePerDate(days: readonly Holiday[]): Holiday[] {
  const byDate = new Map<string, Holiday>();
  for (const day of days) if (byDate.get(day.date)?.startsAt !== null) byDate.set(day.date, day);
  return [...byDate.values()].filter(isWithinCalendar).sort((a, b) => a.date.localeCompare(b.date));
}

/** A feast is one entry, from its eve's sunset to its last day's sunset or the noon after it. */
function daysOf({ name, start, end }: HolidaysTypes.Holiday): Holiday[] {
  const [from, time] = [start.toISOString().slice(0, 10), start.toISOString().slice(11, 16)];
  const lastAfternoon = toIso(end.getTime() - 12 * HOUR - 1).slice(0, 10);
  return datesIn({ from, to: lastAfternoon > from ? lastAfternoon : from }).map((date) => ({
    date,
    name: name.slice(0, MAX_HOLIDAY_NAME),
    startsAt: date === from && time !== '00:00' ? time : null,
  }));
}

/** Türkiye's eves are off from 13:00. The library starts the feasts' at sunset and lacks 28 October. */
function withTurkishEve(day: Holiday): Holiday[] {
  const startsAt = '13:00';
  if (day.date.endsWith('-10-29')) return [{ ...day, date: addDays(day.date, -1), startsAt }, day];
  return [day.startsAt ? { ...day, startsAt } : day];
}

function isWithinCalendar({ date }: Holiday): boolean {
  return field.date.safeParse(date).success;
}
