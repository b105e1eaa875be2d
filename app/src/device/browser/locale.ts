import type { DeviceLocale } from '../ports';

export function locale(): DeviceLocale {
  // A browser does not say which currency its owner uses.
  return {
    languageTags: navigator.languages,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    currency: null,
  };
}
