import type { Language } from '@attendance/contract';
import { toHours, type Amount } from '@attendance/domain/money';
import Big from 'big.js';
import type { Region } from '../client';
import { commonStrings } from './common-strings';
import { moneyPrefixOf } from './currency-signs';

export interface NumberFormat {
  /** "1.5", or with `places` "1.50". Digits are never dropped. */
  decimal(value: string | number, places?: number): string;
  /** As a form's field should show it, so that it reads back the same. */
  decimalToEdit(value: string): string;
  /** "₺1,325.00"; a rate keeps its further places. */
  money(amount: Amount): string;
  /** "7.50" */
  hourCount(minutes: number): string;
  /** "7.50 h" */
  hours(minutes: number): string;
  /** "7 h 30 min" */
  duration(minutes: number): string;
}

export function createNumberFormat(
  language: Language,
  region: Region,
  currency: string,
): NumberFormat {
  const [group, point] = region.hasDecimalComma ? ['.', ','] : [',', '.'];
  const { hourUnit, minuteUnit } = commonStrings[language];
  const prefix = moneyPrefixOf(currency);

  function decimal(value: string | number, places = 0): string {
    const [whole = '', fraction = ''] = new Big(value).toFixed().split('.');
    return [whole.replace(/\B(?=(\d{3})+$)/g, group), fraction.padEnd(places, '0')]
      .filter(Boolean)
      .join(point);
  }

  const hourCount = (minutes: number): string => decimal(toHours(minutes), 2);

  return {
    decimal,
    // Exactly three places would read as a thousands mark.
    decimalToEdit: (value) =>
      new Big(value)
        .toFixed()
        .replace(/\.\d{3}$/, '$&0')
        .replace('.', point),
    money: (amount) =>
      (amount.startsWith('-') ? '−' : '') + prefix + decimal(amount.replace('-', ''), 2),
    hourCount,
    hours: (minutes) => `${hourCount(minutes)} ${hourUnit}`,
    duration(total) {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      if (hours === 0) return `${minutes} ${minuteUnit}`;
      return minutes === 0
        ? `${hours} ${hourUnit}`
        : `${hours} ${hourUnit} ${minutes} ${minuteUnit}`;
    },
  };
}
