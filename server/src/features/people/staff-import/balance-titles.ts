import { unitOf } from '@attendance/domain/leave';
import type { AccruingType } from '../../terms/leave-types';
import { wordsOf } from './words';

const BALANCE = /^(balances?|remaining|left|unused|kalan|bakiye(si)?)$/;
const UNITS = { days: /^(days?|gunu?)$/, minutes: /^(hours?|hrs|saati?)$/ };
const FILLER = /^(opening|current|in|of|acilis)$/;
const ANY_LEAVE = /^((annual)?(leave|holidays?|vacation)|pto|(yillik)?(izin|izni))$/;

/**
 * The type whose balances a column holds. "Annual leave" alone may be an entitlement or days taken,
 * so its title must say that it is a balance, unless a manager has.
 */
export function typeTitled(
  title: string,
  types: readonly AccruingType[],
  isChosen = false,
): AccruingType | undefined {
  const words = wordsOf(title);
  if (!isChosen && !words.some((word) => BALANCE.test(word))) return undefined;
  const stemOf = (text: string): string =>
    wordsOf(text)
      .filter((word) => ![BALANCE, FILLER, ...Object.values(UNITS)].some((kind) => kind.test(word)))
      .join('');
  const [usual, another] = types.filter(
    ({ kind, accrual }) => kind === 'leave' && accrual.kind !== 'time_account',
  );
  const type =
    types.find(({ name }) => stemOf(name) === stemOf(title)) ??
    (ANY_LEAVE.test(stemOf(title)) && !another ? usual : undefined) ??
    (isChosen && types.length === 1 ? types[0] : undefined);
  const otherUnit = type && unitOf(type.accrual) === 'days' ? UNITS.minutes : UNITS.days;
  return words.some((word) => otherUnit.test(word)) ? undefined : type;
}
