import type { Amount } from '../money';
import { LineSums, type LineSum, type PayDay, type PayLine } from '../pay';

type Side = Pick<LineSum, 'minutes' | 'amount'>;

export interface LineChange {
  /** One of the lines, which says what they pay for. */
  first: PayLine;
  before: Side;
  after: Side;
}

const NOTHING: Side = { minutes: 0, amount: '0.00' };

const keyOf = ({ item, job }: PayLine): string => (job ? `${item.code} ${job.id}` : item.code);

/** By pay code and job, as payroll takes them. */
export function sumLines(days: readonly PayDay<unknown>[]): LineSum[] {
  const sums = new LineSums();
  for (const { lines } of days) for (const line of lines) sums.add(keyOf(line), line);
  return sums.list();
}

/** How far an amount moved, either way. It is only for putting moves in order. */
export function sizeOfMove(before: Amount | null, after: Amount | null): number {
  return Math.abs(Number(after) - Number(before));
}

/** The sums that differ, the largest move first. */
export function compareLines(before: readonly LineSum[], after: readonly LineSum[]): LineChange[] {
  const changes = new Map<string, LineChange>();
  for (const { first, minutes, amount } of before)
    changes.set(keyOf(first), { first, before: { minutes, amount }, after: NOTHING });
  for (const { first, minutes, amount } of after) {
    const earlier = changes.get(keyOf(first))?.before ?? NOTHING;
    changes.set(keyOf(first), { first, before: earlier, after: { minutes, amount } });
  }
  const sizeOf = (change: LineChange): number =>
    sizeOfMove(change.before.amount, change.after.amount);
  return [...changes.values()]
    .filter(({ before: was, after: is }) => was.minutes !== is.minutes || was.amount !== is.amount)
    .sort((a, b) => sizeOf(b) - sizeOf(a));
}
