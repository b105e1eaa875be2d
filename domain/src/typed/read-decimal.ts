import Big from 'big.js';
import type { Reading } from './reading';

const CURRENCY_MARK = /^(?:[$€£¥₺₹]|TL|[A-Z]{3})|(?:[$€£¥₺₹]|TL|tl|[A-Z]{3})$/;
/** "1,250" and "1.250" are each a thousand times more in one country than in the next. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([.,'’ ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/** A number that is not negative, with either decimal mark, as a decimal string. */
export function readDecimal(typed: string): Reading<string> {
  const text = typed.trim().replace(CURRENCY_MARK, '').trim().replace(/\s/g, ' ');
  if (AMBIGUOUS.test(text)) return { reason: 'ambiguous_number' };
  const groupMark = GROUPED.exec(text)?.[1];
  const plain = groupMark ? text.replaceAll(groupMark, '') : text;
  if (!PLAIN.test(plain)) return { reason: 'not_a_number' };
  return { value: new Big(plain.replace(',', '.')).toFixed() };
}
