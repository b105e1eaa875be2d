import { toIso, type Instant } from '@attendance/domain/calendar';

/** Starts as the real clock. */
export class AdjustableClock {
  private ahead = 0;
  private stoppedAt: Instant | null = null;

  readonly now = (): Instant => (this.stoppedAt ?? Date.now()) + this.ahead;

  iso(): string {
    return toIso(this.now());
  }

  set(time: Instant | string): void {
    this.advance(new Date(time).getTime() - this.now());
  }

  advance(milliseconds: number): void {
    this.ahead += milliseconds;
  }

  /** From now on it moves only when told to. */
  stop(): void {
    this.stoppedAt ??= Date.now();
  }
}
