import { MINUTE, type Instant, type Span, type WallClock } from '../../calendar';
import { timeRateOf, toRate, type TimeRate } from '../../money';
import type { CalendarDay } from '../calendar-day';
import type { Ledger } from '../ledger';
import type { PayDay } from '../pay-day';
import { premiumItemOf, type PayItem } from '../pay-item';
import { newLine, priceLine } from '../pay-line';
import type { Premium } from '../rules';
import type { WorkedSpan } from '../time/share-among-days';
import type { Wage } from '../wages';
import { findLine } from './apply-rules';

interface PremiumPay {
  item: PayItem;
  /** Null for a percentage of the minute's own rate. */
  rate: TimeRate | null;
}

type PremiumSpan = Span & PremiumPay;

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
      for (const span of sharedSpansOn(calendar.wallClock, calendar.day(index), premiums)) {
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

const spansByDay = new WeakMap<CalendarDay, Map<readonly Premium[], PremiumSpan[]>>();
const payByPremium = new WeakMap<Premium, PremiumPay>();

/** When each premium pays on a calendar date, worked out once for everyone. */
function sharedSpansOn(
  wallClock: WallClock,
  day: CalendarDay,
  premiums: readonly Premium[],
): PremiumSpan[] {
  let ofDay = spansByDay.get(day);
  if (!ofDay) spansByDay.set(day, (ofDay = new Map()));
  let spans = ofDay.get(premiums);
  if (!spans) ofDay.set(premiums, (spans = spansOn(wallClock, day, premiums)));
  return spans;
}

/** Cuts the day wherever a condition may begin or end, and judges each piece by its first minute. */
function spansOn(
  wallClock: WallClock,
  day: CalendarDay,
  premiums: readonly Premium[],
): PremiumSpan[] {
  const edges = premiums
    .flatMap(({ start, end }) => [start, end])
    .flatMap((time) => (time ? wallClock.instantsOf(day.date, time) : []));
  const cuts = new Set([
    day.startAt,
    day.holidayStartsAt,
    ...edges,
    ...wallClock.changesDuring(day),
  ]);
  const starts = [...cuts]
    .filter((at) => at >= day.startAt && at < day.endAt)
    .sort((a, b) => a - b);

  return premiums.flatMap((premium) => {
    const { group } = premium;
    const rivals = group === undefined ? [premium] : premiums.filter((it) => it.group === group);
    return starts.flatMap((startAt, index) =>
      rivals.find((rival) => isMet(rival, wallClock, day, startAt)) === premium
        ? { startAt, endAt: starts[index + 1] ?? day.endAt, ...payOf(premium) }
        : [],
    );
  });
}

function isMet(premium: Premium, wallClock: WallClock, day: CalendarDay, at: Instant): boolean {
  const { start = '00:00', end = '24:00', weekdays, holiday } = premium;
  const time = wallClock.timeAt(at);
  return (
    (start < end ? time >= start && time < end : time >= start || time < end) &&
    (weekdays?.includes(day.weekday) ?? true) &&
    (!holiday || at >= day.holidayStartsAt)
  );
}

function payOf(premium: Premium): PremiumPay {
  const { perHour } = premium;
  const pay = payByPremium.get(premium) ?? {
    item: premiumItemOf(premium),
    rate: perHour ? timeRateOf(toRate(perHour)) : null,
  };
  payByPremium.set(premium, pay);
  return pay;
}
