import { field, MAX_HOLIDAY_NAME } from '@attendance/contract';
import { addDays, datesIn, HOUR, toIso } from '@attendance/domain/calendar';
import type { Holiday } from '@attendance/domain/pay';
import type { default as Holidays, HolidaysTypes } from 'date-holidays';
import type { UseCase } from '../../../feature';
import { invalidInput } from '../../../refusal';

/** Loaded at first use, since its data takes tens of megabytes and most servers never need it. */
async function loadAlmanac(): Promise<Holidays> {
  const { default: Almanac } = await import('date-holidays');
  return new Almanac();
}

export const listHolidayPlaces: UseCase<'listHolidayPlaces'> = async (_, { query }) => {
  const { country, language } = query;
  const almanac = await loadAlmanac();
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  const places = country
    ? Object.entries(regionsOf(almanac, country, language)).map(([code, name]) => ({ code, name }))
    : Object.keys(almanac.getCountries()).map((code) => ({
        code,
        name: countryNames.of(code) ?? code,
      }));
  return { items: places.sort((a, b) => a.name.localeCompare(b.name, language)) };
};

export const proposeHolidays: UseCase<'proposeHolidays'> = async (_, { query }) => {
  const { country, region, year, language } = query;
  const almanac = await loadAlmanac();
  const regions = regionsOf(almanac, country, language);
  if (region && !Object.hasOwn(regions, region))
    throw invalidInput({ field: 'region', message: 'That country has no such region' });

  // In UTC, its instants read as the place's own wall clock.
  almanac.init({ country, state: region }, { timezone: 'UTC', types: ['public'] });
  const days = almanac.getHolidays(year, language).flatMap(daysOf);
  const byDate = new Map<string, Holiday>();
  for (const day of country === 'TR' ? days.flatMap(withTurkishEve) : days) {
    if (byDate.get(day.date)?.startsAt !== null) byDate.set(day.date, day);
  }
  return {
    items: [...byDate.values()]
      .filter(isWithinCalendar)
      .sort((a, b) => a.date.localeCompare(b.date)),
  };
};

function regionsOf(almanac: Holidays, country: string, language: string): Record<string, string> {
  if (!Object.hasOwn(almanac.getCountries(), country))
    throw invalidInput({ field: 'country', message: 'No holidays are known for that country' });
  return almanac.getStates(country, language) ?? {};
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
