import { field } from '@attendance/contract';
import type Holidays from 'date-holidays';
import type { UseCase } from '../../../feature';
import { loadAlmanac, regionsOf } from './almanac';

/** What people type that neither the library nor `Intl` knows. */
const COMMON_NAMES: Record<string, string[]> = {
  AE: ['UAE', 'BAE'],
  CI: ['Ivory Coast'],
  GB: ['Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland', 'İngiltere'],
  NL: ['Holland'],
  US: ['USA'],
};

export const listHolidayPlaces: UseCase<'listHolidayPlaces'> = async (_, { query }) => {
  const { country, language } = query;
  const almanac = await loadAlmanac();
  const places = country
    ? Object.entries(regionsOf(almanac, country, language)).map(([code, name]) => ({ code, name }))
    : countriesOf(almanac, language);
  return { items: places.sort((a, b) => a.name.localeCompare(b.name, language)) };
};

/** A country is found by its own name, a former or short one, or its name in any of our languages. */
function countriesOf(
  almanac: Holidays,
  language: string,
): { code: string; name: string; otherNames: string[] }[] {
  const namesIn = (locale: string, style: 'long' | 'short'): Intl.DisplayNames =>
    new Intl.DisplayNames(locale, { type: 'region', style });
  const shown = namesIn(language, 'long');
  const others = field.language.options.flatMap((locale) => [
    namesIn(locale, 'long'),
    namesIn(locale, 'short'),
  ]);
  const english = almanac.getCountries('en');
  return Object.entries(almanac.getCountries()).map(([code, ownName]) => {
    const name = shown.of(code) ?? code;
    const known = [
      ownName,
      english[code],
      ...others.map((names) => names.of(code)),
      ...(COMMON_NAMES[code] ?? []),
    ];
    return {
      code,
      name,
      otherNames: [...new Set(known)].flatMap((other) => (other && other !== name ? other : [])),
    };
  });
}
