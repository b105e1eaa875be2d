import type { Instant, LocalTime, Span, WallClock } from '../calendar';
import { timeRateOf, toRate, type TimeRate } from '../money';
import type { CalendarDay } from './calendar-day';
import { premiumItemOf, type PayItem } from './pay-item';
import type { Premium } from './rules';

interface PremiumPay {
  item: PayItem;
  /** Null for a percentage of the minute's own rate. */
  rate: TimeRate | null;
}

export type PremiumSpan = Span & PremiumPay;

const payByPremium = new WeakMap<Premium, PremiumPay>();

/** Cuts the day wherever a condition may begin or end, and judges each piece by its first minute. */
export function cutIntoPremiumSpans(
  wallClock: WallClock,
  day: CalendarDay,
  premiums: readonly Premium[],
): PremiumSpan[] {
  const cuts = new Set([day.startAt, day.holidayStartsAt, ...wallClock.changesDuring(day)]);
  for (const { start, end } of premiums)
    for (const time of [start, end])
      if (time) for (const at of wallClock.instantsOf(day.date, time)) cuts.add(at);
  const pieces = [...cuts]
    .filter((at) => at >= day.startAt && at < day.endAt)
    .sort((a, b) => a - b)
    .map((startAt, index, starts) => ({
      startAt,
      endAt: starts[index + 1] ?? day.endAt,
      time: wallClock.timeAt(startAt),
    }));

  const spans: PremiumSpan[] = [];
  for (const premium of premiums) {
    const { group } = premium;
    const rivals = group === undefined ? [premium] : premiums.filter((it) => it.group === group);
    for (const { startAt, endAt, time } of pieces)
      if (rivals.find((rival) => isMet(rival, day, startAt, time)) === premium)
        spans.push({ startAt, endAt, ...payOf(premium) });
  }
  return spans;
}

function isMet(premium: Premium, day: CalendarDay, at: Instant, time: LocalTime): boolean {
  const { start = '00:00', end = '24:00', weekdays, holiday } = premium;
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
