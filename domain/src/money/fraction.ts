/** An exact quotient of any size, for sums of rates that have no exact decimal. */
export class Fraction {
  private constructor(
    private readonly numerator: bigint,
    /** Above zero. */
    private readonly denominator: bigint,
  ) {}

  /** Of two whole numbers. */
  static of(numerator: number, denominator = 1): Fraction {
    return new Fraction(BigInt(numerator), BigInt(denominator));
  }

  get isZero(): boolean {
    return this.numerator === 0n;
  }

  plus({ numerator, denominator }: Fraction): Fraction {
    return new Fraction(
      this.numerator * denominator + numerator * this.denominator,
      this.denominator * denominator,
    );
  }

  minus({ numerator, denominator }: Fraction): Fraction {
    return this.plus(new Fraction(-numerator, denominator));
  }

  times(numerator: number, denominator = 1): Fraction {
    return new Fraction(this.numerator * BigInt(numerator), this.denominator * BigInt(denominator));
  }

  /** To a whole number, half away from zero. */
  rounded(): bigint {
    const { numerator, denominator } = this;
    return (2n * numerator + (numerator < 0n ? -denominator : denominator)) / (2n * denominator);
  }
}
