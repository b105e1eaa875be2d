import { CentSum, type Amount, type Cents } from '../money';
import type { PayDay } from './pay-day';

export interface Totals {
  workedMinutes: number;
  overtimeMinutes: number;
  /** The sum of the overtime lines, base hour included. Null where one of them has no rate. */
  pay: Amount | null;
  /** The same for all lines, before tax. */
  gross: Amount | null;
  /** A shift that runs over several days is counted on the first of them in the range. */
  shiftsToReview: number;
}

/** The totals of a day, or of anything else too small to pass what a number holds. */
export interface CentTotals extends Omit<Totals, 'pay' | 'gross'> {
  payCents: Cents | null;
  grossCents: Cents | null;
}

/** A day, or the totals of some. */
export type Summable = Totals | CentTotals | PayDay<unknown>;

/** A running sum, for parts too many to keep. */
export class Tally {
  private workedMinutes = 0;
  private overtimeMinutes = 0;
  private shiftsToReview = 0;
  private readonly pay = new CentSum();
  private readonly gross = new CentSum();

  add(part: Summable): void {
    this.workedMinutes += part.workedMinutes;
    this.overtimeMinutes += part.overtimeMinutes;
    this.shiftsToReview += part.shiftsToReview;
    if ('lines' in part) {
      for (const { item, cents, unpriced } of part.lines) {
        if (unpriced) continue;
        this.gross.add(cents);
        if (item.isOvertime) this.pay.add(cents);
      }
    } else if ('payCents' in part) {
      this.pay.add(part.payCents);
      this.gross.add(part.grossCents);
    } else {
      this.pay.addAmount(part.pay);
      this.gross.addAmount(part.gross);
    }
  }

  cents(): CentTotals {
    const { workedMinutes, overtimeMinutes, shiftsToReview, pay, gross } = this;
    return {
      workedMinutes,
      overtimeMinutes,
      shiftsToReview,
      payCents: pay.total(),
      grossCents: gross.total(),
    };
  }

  totals(): Totals {
    const { workedMinutes, overtimeMinutes, shiftsToReview, pay, gross } = this;
    return {
      workedMinutes,
      overtimeMinutes,
      pay: pay.amount(),
      gross: gross.amount(),
      shiftsToReview,
    };
  }
}

export function sumTotals(parts: readonly Summable[]): Totals {
  const tally = new Tally();
  for (const part of parts) tally.add(part);
  return tally.totals();
}
