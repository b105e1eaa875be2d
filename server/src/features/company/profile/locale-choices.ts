import { timeZoneNamed } from '@attendance/domain/time-zones';
import type { UseCase } from '../../../feature';
import { invalidInput } from '../../../refusal';

const currencies = Intl.supportedValuesOf('currency');

/** Intl lists some zones only under a name that their people no longer search for. */
const CURRENT_NAMES: Record<string, string | undefined> = {
  'Africa/Asmera': 'Africa/Asmara',
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Atlantic/Faeroe': 'Atlantic/Faroe',
  'Europe/Kiev': 'Europe/Kyiv',
};

export const getCompanyChoices: UseCase<'getCompanyChoices'> = async (_, { query }) => {
  const names = new Intl.DisplayNames(query.language, { type: 'currency' });
  return {
    timeZones: [
      ...Intl.supportedValuesOf('timeZone').map((name) => CURRENT_NAMES[name] ?? name),
      'UTC',
    ].sort(),
    currencies: currencies.map((code) => ({ code, name: names.of(code) ?? code })),
  };
};

export function knownTimeZone(name: string): string {
  const timeZone = timeZoneNamed(name);
  if (timeZone) return timeZone;
  throw invalidInput({
    field: 'timeZone',
    reason: 'unknown_time_zone',
    message: 'Use a zone name such as Europe/Istanbul',
  });
}

export function knownCurrency(code: string): string {
  if (currencies.includes(code)) return code;
  throw invalidInput({
    field: 'currency',
    reason: 'unknown_currency',
    message: 'Use an ISO 4217 code such as TRY',
  });
}
