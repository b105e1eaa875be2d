import { CentSum, type Amount } from '../money';
import { byKind, type PayLine } from './pay-line';

/** Of lines that have something in common. */
export interface LineSum {
  /** The first of them, which says what that is. */
  first: PayLine;
  minutes: number;
  workedMinutes: number;
  /** Null where one lacks a rate. Those with no amount of their own add nothing. */
  amount: Amount | null;
}

/** Running sums of lines, one for each key, for lines too many to keep. */
export class LineSums {
  private readonly sums = new Map<unknown, Omit<LineSum, 'amount'> & { cents: CentSum }>();

  add(key: unknown, line: PayLine): void {
    let sum = this.sums.get(key);
    if (!sum)
      this.sums.set(
        key,
        (sum = { first: line, minutes: 0, workedMinutes: 0, cents: new CentSum() }),
      );
    sum.minutes += line.minutes;
    sum.workedMinutes += line.workedMinutes;
    if (!line.unpriced) sum.cents.add(line.cents);
  }

  /** In the order of their kinds. */
  list(): LineSum[] {
    return [...this.sums.values()]
      .map(({ cents, ...sum }) => ({ ...sum, amount: cents.amount() }))
      .sort((a, b) => byKind(a.first, b.first));
  }
}
