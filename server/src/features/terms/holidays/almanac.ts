import type Holidays from 'date-holidays';
import { invalidInput } from '../../../refusal';

/** Loaded at first use, since its data takes tens of megabytes and most servers never need it. */
export async function loadAlmanac(): Promise<Holidays> {
  const { default: Almanac } = await import('date-holidays');
  return new Almanac();
}

export function regionsOf(
  almanac: Holidays,
  country: string,
  language: string,
): Record<string, string> {
  if (!Object.hasOwn(almanac.getCountries(), country))
    throw invalidInput({ field: 'country', message: 'No holidays are known for that country' });
  return almanac.getStates(country, language) ?? {};
}
