import { addDays, type LocalDate } from '../calendar';
import { foldText } from './fold-text';
import type { Reading } from './reading';

const MONTH_NAMES = [
  'jan feb mar apr may jun jul aug sep oct nov dec',
  'oca sub mar nis may haz tem agu eyl eki kas ara',
].flatMap((names) => names.split(' '));

const NOT_A_DATE = { reason: 'not_a_date' };

export function readDate(typed: string): Reading<LocalDate> {
  const [first = '', second = '', third = '', ...rest] =
    foldText(typed)
      .replace(/(\d)(st|nd|rd|th)\b/, '$1')
      .match(/\d+|[a-z]+/g) ?? [];
  if (rest.length > 0) return NOT_A_DATE;
  if (/^\d{4}$/.test(first)) return dateOf(first, second, third);
  if (/^[a-z]/.test(first) || Number(second) > 12) return dateOf(third, first, second);

  // With dots the day comes first everywhere; with slashes or dashes it depends on the country.
  const eitherWay = Number(first) <= 12 && Number(second) <= 12 && Number(first) !== Number(second);
  if (eitherWay && third && !typed.includes('.')) return { reason: 'ambiguous_date' };
  return dateOf(third, second, first);
}

function dateOf(year: string, month: string, day: string): Reading<LocalDate> {
  const monthNumber = Number(month) || (MONTH_NAMES.indexOf(month.slice(0, 3)) % 12) + 1;
  const date = `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const exists =
    /^\d{4}-\d\d-\d\d$/.test(date) && !Number.isNaN(Date.parse(date)) && addDays(date, 0) === date;
  return exists ? { value: date } : NOT_A_DATE;
}
