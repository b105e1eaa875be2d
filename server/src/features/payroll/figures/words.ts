import { Fault } from '../../../fault';

const SPACE = ' '.charCodeAt(0);
const ZERO = '0'.charCodeAt(0);

/** Reads ASCII words that each end in a space, with no list made for each record. An empty one is null. */
export class Words {
  private readonly whole: string;
  private at = 0;

  constructor(private readonly bytes: Buffer) {
    this.whole = bytes.toString('latin1');
  }

  text(): string | null {
    const start = this.at;
    while (this.nextByte() !== SPACE);
    return this.at - 1 > start ? this.whole.slice(start, this.at - 1) : null;
  }

  /** A whole one, not below zero. */
  number(): number | null {
    const start = this.at;
    let value = 0;
    for (let byte = this.nextByte(); byte !== SPACE; byte = this.nextByte()) {
      if (byte < ZERO || byte > ZERO + 9) throw new Fault('A word is not a whole number');
      value = value * 10 + byte - ZERO;
    }
    return this.at - 1 > start ? value : null;
  }

  private nextByte(): number {
    if (this.at >= this.bytes.length) throw new Fault('MySQL cut a text short');
    return this.bytes[this.at++] as number;
  }
}
