import { hireDateSchema, type DateOrder } from '@attendance/contract';
import { addDays, type LocalDate } from '@attendance/domain/calendar';
import { foldText, readDate } from '@attendance/domain/typed';
import { USUAL_DAY_ZERO } from '../sheets/number-formats';
import type { Reason } from './problems';

const LONGEST_DATE = 80;
const TIME = /[ ,t]+\d{1,2}:\d\d(:\d\d([.,]\d+)?)? ?([ap]\.?m\.?)? ?(z|utc|[+-]\d\d:?\d\d)?$/;
const NEEDLESS_WORDS =
  /\b((mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?|pazar(tesi)?|sali|carsamba|persembe|cuma(rtesi)?|of)\b/g;
const IN_NUMBERS = /^(\d{1,2}) ?([./ -]) ?(\d{1,2}) ?[./ -] ?(\d\d|\d{4})\.?$/;

function bare(text: string): string {
  return foldText(text.slice(0, LONGEST_DATE).normalize('NFKC'))
    .replace(TIME, '')
    .replace(NEEDLESS_WORDS, '')
    .replace(/^[ ,']+|[ ,]+$/g, '');
}

/** What a column's own dates show: 25/03/2020 settles 03/04/2020, unless another row says otherwise. */
export function dateOrderIn(texts: readonly string[]): DateOrder | undefined {
  const dates = texts.map((text) => IN_NUMBERS.exec(bare(text))).filter((parts) => parts !== null);
  const isDayFirst = dates.some(([, first]) => Number(first) > 12);
  const isMonthFirst = dates.some(([, , , second]) => Number(second) > 12);
  if (isMonthFirst) return isDayFirst ? undefined : 'month_first';
  return isDayFirst || dates.every(([, , mark]) => mark === '.') ? 'day_first' : undefined;
}

export function readHireDate(
  written: string,
  order: DateOrder | undefined,
): { value: LocalDate } | { reason: Reason } {
  const text = bare(written);
  const [, first = '', mark, second = '', year = ''] = IN_NUMBERS.exec(text) ?? [];
  const isEitherWay =
    Number(first) <= 12 && Number(second) <= 12 && Number(first) !== Number(second);
  if (isEitherWay && !order) return { reason: 'date_order_unknown' };
  if (mark === '-' && year.length === 2 && Number(year) <= 31) return { reason: 'year_unclear' };

  const isMonthFirst = isEitherWay ? order === 'month_first' : Number(second) > 12;
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  const reading = readDate(mark ? `${withCentury(year)}-${month}-${day}` : spelledOut(text));
  if ('reason' in reading) return { reason: 'not_a_date' };
  return hireDateSchema.safeParse(reading.value).success
    ? reading
    : { reason: 'hire_date_out_of_range' };
}

/** A spreadsheet's number for a day, "20200315" or "15-Mar-20". */
function spelledOut(text: string): string {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return addDays(USUAL_DAY_ZERO, Number.parseInt(text));
  if (/^\d{8}$/.test(text)) return text.replace(/(\d{4})(\d\d)/, '$1-$2-');
  return /\d{4}/.test(text) ? text : text.replace(/(?<!\d)\d\d$/, withCentury);
}

function withCentury(year: string): string {
  return year.padStart(4, Number(year) < 50 ? '20' : '19');
}
