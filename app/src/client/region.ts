import type { Language } from '@attendance/contract';
import type { HourCycle } from '@attendance/domain/typed';

/** How a reader expects dates, times and numbers to be written. */
export interface Region {
  dateLocale: string;
  hourCycle: HourCycle;
  hasDecimalComma: boolean;
}

const TURKISH: Region = { dateLocale: 'tr', hourCycle: 'h23', hasDecimalComma: true };

const TAG = /^([a-z]{2,3})\b(?:-[A-Z][a-z]{3})?(?:-([A-Z]{2}|\d{3})\b)?/;

/** English is read all over the world, so its words take the habits of the device's own region. */
export function regionOf(language: Language, deviceTags: readonly string[]): Region {
  if (language === 'tr') return TURKISH;
  const tags = deviceTags.map((tag) => TAG.exec(tag) ?? []);
  const spoken = tags[0]?.[1] ?? language;
  const country = tags.find((tag) => tag[1] === spoken && tag[2])?.[2];
  const home = country ? `${spoken}-${country}` : spoken;

  // Where Intl knows no English of a country it falls back on America's, whose dates few others write.
  const isKnownEnglish =
    spoken === 'en' && new Intl.DateTimeFormat(home).resolvedOptions().locale.startsWith(home);
  const nearestEnglish = country === 'US' ? 'en-US' : 'en-GB';
  return {
    dateLocale: isKnownEnglish ? home : nearestEnglish,
    hourCycle: (/-hc-(h12|h23)/.exec(deviceTags[0] ?? '')?.[1] as HourCycle) ?? usualClockOf(home),
    hasDecimalComma: (0.5).toLocaleString(home).includes(','),
  };
}

function usualClockOf(locale: string): HourCycle {
  const hours = new Intl.DateTimeFormat(locale, { hour: 'numeric', timeZone: 'UTC' });
  return hours.format(Date.UTC(2000, 0, 1, 13)).includes((13).toLocaleString(locale))
    ? 'h23'
    : 'h12';
}
