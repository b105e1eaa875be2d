import { fromCents, toCents, type Amount } from '../money';

export interface Totals {
  workedMinutes: number;
  overtimeMinutes: number;
  /** The whole pay for the overtime minutes. Null where any of them has no rate. */
  pay: Amount | null;
  /** A shift that runs over several days is counted on the first of them in the range. */
  shiftsToReview: number;
}

/** A running sum, for parts too many to keep. */
export class Tally {
  private workedMinutes = 0;
  private overtimeMinutes = 0;
  private shiftsToReview = 0;
  private cents = 0n;
  private lacksRate = false;

  add({ workedMinutes, overtimeMinutes, shiftsToReview, pay }: Totals): void {
    this.workedMinutes += workedMinutes;
    this.overtimeMinutes += overtimeMinutes;
    this.shiftsToReview += shiftsToReview;
    if (pay === null) this.lacksRate = true;
    else if (overtimeMinutes > 0) this.cents += toCents(pay);
  }

  totals(): Totals {
    const { workedMinutes, overtimeMinutes, shiftsToReview } = this;
    const pay = this.lacksRate ? null : fromCents(this.cents);
    return { workedMinutes, overtimeMinutes, pay, shiftsToReview };
  }
}

export function sumTotals(parts: readonly Totals[]): Totals {
  const tally = new Tally();
  for (const part of parts) tally.add(part);
  return tally.totals();
}
