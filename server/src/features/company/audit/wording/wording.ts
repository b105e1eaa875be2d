import type { AuditQuery, Language } from '@attendance/contract';
import type { WallClock } from '@attendance/domain/calendar';
import type { HourCycle } from '@attendance/domain/typed';
import type { AuditStrings } from './audit-strings';
import { en } from './en';
import { tr } from './tr';

export interface Wording {
  strings: AuditStrings;
  wallClock: WallClock;
  hourCycle: HourCycle;
  day: Intl.DateTimeFormat;
  weekday: Intl.DateTimeFormat;
  money: Intl.NumberFormat;
  number: Intl.NumberFormat;
}

const STRINGS: Record<Language, AuditStrings> = { en, tr };

export function wordingFor(
  { language = 'en', hourCycle = 'h23' }: AuditQuery,
  currency: string,
  wallClock: WallClock,
): Wording {
  const strings = STRINGS[language];
  const { locale } = strings;
  return {
    strings,
    wallClock,
    hourCycle,
    day: new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' }),
    weekday: new Intl.DateTimeFormat(locale, { weekday: 'short', timeZone: 'UTC' }),
    money: new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      minimumFractionDigits: 2,
      maximumFractionDigits: 4,
    }),
    number: new Intl.NumberFormat(locale, { maximumFractionDigits: 6 }),
  };
}
