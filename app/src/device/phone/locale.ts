import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../ports';

export function locale(): DeviceLocale {
  const locales = getLocales();

  const [{ timeZone, uses24hourClock }] = getCalendars();
  const clock =
    typeof uses24hourClock === 'boolean' ? `-u-hc-${uses24hourClock ? 'h23' : 'h12'}` : '';
  return {
    languageTags: locales.map(({ languageTag }) => languageTag.replace(/-u-.*/, '') + clock),
    timeZone,
    currency: locales[0].currencyCode,
  };
}
