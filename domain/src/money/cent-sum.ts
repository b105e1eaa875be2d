import { fromCents, toCents, type Amount, type Cents } from './amounts';

const CARRY_ABOVE = 2 ** 52;

/** An exact running sum of any size. Null, which stands for a missing rate, makes it all missing. */
export class CentSum {
  private cents = 0;
  private carried = 0n;
  private lacksRate = false;

  add(cents: Cents | null): void {
    if (cents === null) this.lacksRate = true;
    else if (Math.abs((this.cents += cents)) > CARRY_ABOVE) {
      this.carried += BigInt(this.cents);
      this.cents = 0;
    }
  }

  addAmount(amount: Amount | null): void {
    if (amount === null) this.lacksRate = true;
    else this.carried += toCents(amount);
  }

  /** Only for a sum that a number holds, such as one person's month. */
  total(): Cents | null {
    return this.lacksRate ? null : Number(this.carried) + this.cents;
  }

  amount(): Amount | null {
    return this.lacksRate ? null : fromCents(this.carried + BigInt(this.cents));
  }
}
