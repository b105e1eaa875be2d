import { MINUTE } from '../../calendar';
import type { CalendarDay } from '../calendar-day';
import type { Ledger } from '../ledger';
import type { PayDay } from '../pay-day';
import { newLine, priceLine } from '../pay-line';
import type { WorkedSpan } from '../time/share-among-days';
import type { Wage } from '../wages';
import { findLine } from './apply-rules';

/** The premiums are those of the day that the work counts for, met by each minute's own time and date. */
export function addPremiumLines(
  { calendar, wages }: Ledger,
  day: CalendarDay,
  { lines }: PayDay,
  wage: Wage,
  worked: readonly WorkedSpan[],
): void {
  const { premiums } = day.policy;
  if (premiums.length === 0) return;
  for (const { startAt, endAt, job } of worked) {
    const last = calendar.dayAt(endAt - 1).index;
    for (let index = calendar.dayAt(startAt).index; index <= last; index++) {
      for (const span of calendar.premiumSpansOn(index, premiums)) {
        const length = Math.min(endAt, span.endAt) - Math.max(startAt, span.startAt);
        if (length <= 0) continue;
        let line = findLine(lines, span.item, job);
        if (!line) {
          line = newLine(span.item, 0, span.rate ?? wages.rateFor(job, day.date, wage), job);
          lines.push(line);
        }
        line.minutes += length / MINUTE;
        priceLine(line);
      }
    }
  }
}
