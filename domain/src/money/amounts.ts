import Big from 'big.js';

/** A decimal string, never a float. */
export type Amount = string;

/** A whole number. The limits on rates keep a line far below 2^53, where a number is exact. */
export type Cents = number;

/** Two places, and up to two more where the rate has them. */
export function toRate(decimal: string): Amount {
  return new Big(decimal).toFixed(4).replace(/0{1,2}$/, '');
}

export function toAmount(decimal: string): Amount {
  return new Big(decimal).toFixed(2);
}

/** For an amount with two places. */
export function toCents(amount: Amount): bigint {
  return BigInt(amount.slice(0, -3) + amount.slice(-2));
}

export function fromCents(cents: bigint | Cents): Amount {
  if (cents < 0) return `-${fromCents(-cents)}`;
  const digits = cents.toString().padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Null, which stands for a missing rate, makes the whole sum missing. */
export function sumAmounts(amounts: Iterable<Amount | null>): Amount | null {
  let cents = 0n;
  for (const amount of amounts) {
    if (amount === null) return null;
    cents += toCents(amount);
  }
  return fromCents(cents);
}

export function amountGained(before: Amount, after: Amount): Amount {
  return fromCents(toCents(after) - toCents(before));
}

/** To two places, for display and files. Pay is always worked out from the minutes. */
export function toHours(minutes: number): string {
  // Whole minutes fall on thirds of a hundredth, never near a half, so a float rounds them truly.
  return (minutes / 60).toFixed(2);
}
