import {
  addDays,
  isDuring,
  MINUTE,
  type Instant,
  type LocalDate,
  type Span,
  type WallClock,
} from '../calendar';
import type { PayDay } from '../pay';
import { placeBlock, worksOnHoliday } from '../schedules';

/** These wait in Review, and a day with one cannot be approved. */
export const REVIEW_CHECKS = ['flagged', 'request', 'refused_punch'] as const;

/** Why a day needs a look. Approving the day settles any that is not in Review. */
export const DAY_CHECKS = [
  ...REVIEW_CHECKS,
  'changed',
  'no_show',
  'missed_meal',
  'off_rota',
  'past_limit',
] as const;

export type DayCheck = (typeof DAY_CHECKS)[number];

export function isInReview(check: DayCheck): boolean {
  return (REVIEW_CHECKS as readonly DayCheck[]).includes(check);
}

export const OFF_ROTA_MINUTES = 90;

/** Leave makes up for time that was not worked. */
export function minutesOverRota(
  day: Pick<PayDay, 'workedMinutes' | 'scheduledMinutes'> & { leave: { minutes: number } | null },
): number {
  return day.workedMinutes + (day.leave?.minutes ?? 0) - day.scheduledMinutes;
}

/** Holds days against their rota. One serves everyone. */
export class RotaCheck {
  private readonly today: LocalDate;
  private readonly yesterday: LocalDate;

  constructor(
    private readonly wallClock: WallClock,
    private readonly now: Instant,
  ) {
    this.today = wallClock.dateAt(now);
    this.yesterday = addDays(this.today, -1);
  }

  /** Today is over for someone who has worked, has left, and is not due again. */
  isOver({ date, shifts, blocks }: PayDay): boolean {
    if (date > this.today || shifts.some(({ endAt }) => endAt === null)) return false;
    if (date < this.yesterday) return true;
    if (date === this.today && shifts.length === 0) return false;
    return blocks.every((block) => placeBlock(this.wallClock, date, block).endAt <= this.now);
  }

  /** For a day that is over. Someone with no rota at all cannot be far from it. */
  checkOf(
    day: PayDay,
    person: { hasRota: boolean; wasThereDuring: (span: Span) => boolean },
  ): 'no_show' | 'off_rota' | null {
    const { date, blocks, shifts, leave } = day;
    const hasDueTime = day.dueMinutes > 0 || worksOnHoliday(blocks);
    const due = blocks[0] && hasDueTime && !leave && placeBlock(this.wallClock, date, blocks[0]);
    if (due) {
      const arrival =
        shifts.find((shift) => isDuring(due, shift)) ??
        shifts.find(({ startAt }) => startAt >= this.wallClock.startOf(date));
      if (!arrival)
        return person.wasThereDuring({ startAt: due.startAt, endAt: due.startAt + 1 })
          ? 'no_show'
          : null;
      if (Math.abs(arrival.startAt - due.startAt) > OFF_ROTA_MINUTES * MINUTE) return 'off_rota';
    }
    if (!person.hasRota || shifts.length === 0 || (day.holiday && blocks.length > 0)) return null;
    return Math.abs(minutesOverRota(day)) > OFF_ROTA_MINUTES ? 'off_rota' : null;
  }
}
