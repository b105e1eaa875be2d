import { CentSum, type Amount } from '../money';
import { byKind, newLine, type PayLine } from './pay-line';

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

  /** Lines that add up as all of them did, in the order that their keys first came. */
  joined(): PayLine[] {
    return [...this.sums.values()].map(({ first, minutes, workedMinutes, cents }) => {
      const line = newLine(first.item, minutes, null, first.job);
      line.workedMinutes = workedMinutes;
      line.cents = cents.total();
      return line;
    });
  }

  /** In the order of their kinds. */
  list(): LineSum[] {
    return [...this.sums.values()]
      .map(({ cents, ...sum }) => ({ ...sum, amount: cents.amount() }))
      .sort((a, b) => byKind(a.first, b.first));
  }
}

/** Sums for each code within each job. */
export class JobSums {
  private readonly byJob = new Map<string | undefined, LineSums>();

  add(lines: readonly PayLine[]): void {
    for (const line of lines) {
      let byCode = this.byJob.get(line.job?.id);
      if (!byCode) this.byJob.set(line.job?.id, (byCode = new LineSums()));
      byCode.add(line.item.code, line);
    }
  }

  ofEachJob(): LineSums[] {
    return [...this.byJob.values()];
  }
}
