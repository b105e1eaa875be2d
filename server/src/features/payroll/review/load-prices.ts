import type { PayEffect } from '@attendance/contract';
import { addDays } from '@attendance/domain/calendar';
import type { SuggestedFix } from '@attendance/domain/corrections';
import { amountGained } from '@attendance/domain/money';
import type { PayShift, Totals } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import type { MemberEvent } from '../../clock/corrections';
import { previewShifts } from '../figures';

export interface Prices {
  /** What a stored shift adds to the person's totals. */
  ofShift(memberId: string, shiftId: string): PayEffect;
  /** @param jobId That of a new shift. A stored one keeps its own. */
  ofFix(memberId: string, fix: SuggestedFix, jobId: string | null): PayEffect;
}

/** Under a weekly rule, Monday's hours decide what Sunday's earn. */
const DAYS_REACHED = 7;

/** @param touched The times of every shift and fix that will be priced. */
export async function loadPrices(
  db: Queryable,
  company: CompanyRow,
  events: readonly MemberEvent[],
  touched: readonly Pick<SuggestedFix, 'startAt' | 'endAt'>[],
): Promise<Prices> {
  const wallClock = wallClockOf(company.timeZone);
  const instants = [
    ...events.map(({ at }) => at),
    ...touched.flatMap(({ startAt, endAt }) => [startAt, endAt ?? startAt]),
  ];
  const range = {
    // A night kept whole may belong to the day before its start.
    from: addDays(wallClock.dateAt(Math.min(...instants)), -1),
    to: addDays(wallClock.dateAt(Math.max(...instants)), DAYS_REACHED),
  };
  const memberIds = [...new Set(events.map(({ memberId }) => memberId))];
  const totalsIf = await previewShifts(db, company, range, memberIds);
  const asStored = (memberId: string): Totals => totalsIf(memberId, (stored) => stored);

  return {
    ofShift: (memberId, shiftId) =>
      difference(
        totalsIf(memberId, (stored) => stored.filter(({ id }) => id !== shiftId)),
        asStored(memberId),
      ),
    ofFix: (memberId, fix, jobId) =>
      difference(
        asStored(memberId),
        totalsIf(memberId, (stored) => withFixMade(stored, fix, jobId)),
      ),
  };
}

function withFixMade(
  stored: readonly PayShift[],
  { shiftId, startAt, endAt, resumedAt }: SuggestedFix,
  jobId: string | null,
): PayShift[] {
  const target = stored.find(({ id }) => id === shiftId);
  return [
    ...stored.filter((shift) => shift !== target),
    { id: 'fixed', startAt, endAt, needsReview: false, jobId: shiftId ? target?.jobId : jobId },
    ...(target && resumedAt ? [{ ...target, startAt: resumedAt }] : []),
  ];
}

function difference(before: Totals, after: Totals): PayEffect {
  const overtimeMinutes = after.overtimeMinutes - before.overtimeMinutes;
  const withoutRate = overtimeMinutes === 0 ? '0.00' : null;
  return {
    workedMinutes: after.workedMinutes - before.workedMinutes,
    overtimeMinutes,
    pay: before.pay && after.pay ? amountGained(before.pay, after.pay) : withoutRate,
    gross: before.gross && after.gross && amountGained(before.gross, after.gross),
  };
}
