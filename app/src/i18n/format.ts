import { FORMER_EMPLOYEE, type Company, type Language } from '@attendance/contract';
import { WallClock } from '@attendance/domain/calendar';
import { regionOf } from '../client';
import { commonStrings } from './common-strings';
import { createDateFormat, type DateFormat } from './date-format';
import { createNumberFormat, type NumberFormat } from './number-format';
import { createStringsReader, type Translated } from './translated';

export interface Format extends DateFormat, NumberFormat {
  language: Language;
  /** The company's, never the device's. */
  wallClock: WallClock;
  /** A member's name, with "Former employee" in the reader's language. */
  person(displayName: string): string;
  /** The reader's side of a table, with its counts written as their region does. */
  strings<Strings>(table: Translated<Strings>): Strings;
}

const NO_CURRENCY = 'XXX';

export function createFormat(
  language: Language,
  deviceTags: readonly string[],
  company: Pick<Company, 'currency' | 'utcOffsets'> | null,
): Format {
  const region = regionOf(language, deviceTags);
  const wallClock = new WallClock(company?.utcOffsets ?? []);
  const numbers = createNumberFormat(language, region, company?.currency ?? NO_CURRENCY);
  return {
    language,
    strings: createStringsReader(language, numbers.decimal),
    wallClock,
    person: (name) => (name === FORMER_EMPLOYEE ? commonStrings[language].formerEmployee : name),
    ...createDateFormat(region, wallClock),
    ...numbers,
  };
}
