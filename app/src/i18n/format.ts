import { FORMER_EMPLOYEE, type Company, type Language } from '@attendance/contract';
import { WallClock } from '@attendance/domain/calendar';
import { commonStrings } from './common-strings';
import { createDateFormat, type DateFormat } from './date-format';
import { createNumberFormat, type NumberFormat } from './number-format';

export interface Format extends DateFormat, NumberFormat {
  language: Language;
  /** The company's, never the device's. */
  wallClock: WallClock;
  /** A member's name, with "Former employee" in the reader's language. */
  person(displayName: string): string;
}

const NO_CURRENCY = 'XXX';

export function createFormat(
  language: Language,
  deviceTags: readonly string[],
  company: Pick<Company, 'currency' | 'utcOffsets'> | null,
): Format {
  const locale =
    deviceTags.flatMap((tag) => new RegExp(`^${language}-[A-Z]{2}\\b`).exec(tag) ?? [])[0] ??
    language;
  const wallClock = new WallClock(company?.utcOffsets ?? []);
  return {
    language,
    wallClock,
    person: (name) => (name === FORMER_EMPLOYEE ? commonStrings[language].formerEmployee : name),
    ...createDateFormat(locale, wallClock),
    ...createNumberFormat(language, company?.currency ?? NO_CURRENCY),
  };
}
