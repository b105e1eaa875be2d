// Money here is a pair of whole numbers, the one over the other. Null, a missing rate, stays null.

const gcd = (a, b) => (b === 0n ? (a < 0n ? -a : a) : gcd(b, a % b));
const lowest = (over, under) => [over / gcd(over, under), under / gcd(over, under)];

export function exact(decimal) {
  const [whole, places = ''] = String(decimal).split('.');
  return lowest(BigInt(whole + places), 10n ** BigInt(places.length));
}

export const plus = (a, b) =>
  a && b && (a[1] === b[1] ? [a[0] + b[0], a[1]] : lowest(a[0] * b[1] + b[0] * a[1], a[1] * b[1]));
export const times = (a, b) => a && b && [a[0] * b[0], a[1] * b[1]];
export const over = (a, b) => times(a, [b[1], b[0]]);
export const minus = (a, b) => plus(a, times(b, [-1n, 1n]));

export function toCents(amount) {
  if (!amount) return null;
  const size = (200n * (amount[0] < 0n ? -amount[0] : amount[0]) + amount[1]) / (2n * amount[1]);
  return Number(amount[0] < 0n ? -size : size);
}

export const forMinutes = (minutes, hourly) => times(hourly, [BigInt(minutes), 60n]);
