import { readDecimal } from './read-decimal';
import type { Reading } from './reading';

/** Days, or for minutes hours as "7.5" or "7:30". It may be negative. */
export function readQuantity(typed: string, unit: 'days' | 'minutes'): Reading<number> {
  const size = typed.trim().replace(/^[-−–]\s*/, '');
  const signed = (value: number): Reading<number> => ({
    value: size === typed.trim() ? value : 0 - value,
  });
  const [, hours, minutes] = (unit === 'minutes' && /^(\d+):([0-5]\d)$/.exec(size)) || [];
  if (hours) return signed(Number(hours) * 60 + Number(minutes));
  const decimal = readDecimal(size);
  if (!('value' in decimal)) return decimal;
  return signed(unit === 'days' ? Number(decimal.value) : Math.round(Number(decimal.value) * 60));
}
