import type { TimesheetLine } from '@attendance/contract';
import { fromCents } from '@attendance/domain/money';
import { amountOf, roundingOf, type PayLine } from '@attendance/domain/pay';

/** @param reasons Those of adjustments, by id. No line holds one, so that it can be erased. */
export function presentLine(
  line: PayLine,
  reasons: ReadonlyMap<string | undefined, string | null>,
): TimesheetLine {
  const { item, job, rate, cents, basis } = line;
  return {
    ...line,
    ...item,
    ...basis,
    jobId: job?.id ?? null,
    jobName: job?.name ?? null,
    rate: rate?.amount ?? null,
    rateHours: rate?.hours ?? null,
    factor: item.factor.decimal,
    amount: amountOf(line),
    rounding: cents === null ? null : fromCents(roundingOf(line)),
    reason: reasons.get(basis?.adjustmentId),
  };
}
