import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../ports';

export function locale(): DeviceLocale {
  const locales = getLocales();
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    timeZone: getCalendars()[0].timeZone,
    currency: locales[0].currencyCode,
  };
}
