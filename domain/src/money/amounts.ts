import Big from 'big.js';

/** A decimal string, never a float. */
export type Amount = string;

/** Two places, and up to two more where the rate has them. */
export function toRate(decimal: string): Amount {
  return new Big(decimal).toFixed(4).replace(/0{1,2}$/, '');
}

/** Null, which stands for a missing rate, makes the whole sum missing. */
export function sumAmounts(amounts: Iterable<Amount | null>): Amount | null {
  let sum = new Big(0);
  for (const amount of amounts) {
    if (amount === null) return null;
    sum = sum.plus(amount);
  }
  return sum.toFixed(2);
}

/** To two places, for display and files. Pay is always worked out from the minutes. */
export function toHours(minutes: number): string {
  // Whole minutes fall on thirds of a hundredth, never near a half, so a float rounds them truly.
  return (minutes / 60).toFixed(2);
}
