import { scheduledMinutesOf, type Block, type Cycle } from '@attendance/domain/schedules';
import type { Format } from '#i18n';
import { dayStrings } from './strings';

/** "10:00–14:00, 18:00–22:00", or "Day off". */
export function describeHours({ language, timeSpan }: Format, blocks: readonly Block[]): string {
  return (
    blocks.map(({ start, end }) => timeSpan(start, end)).join(', ') || dayStrings[language].off
  );
}

export function describeBreaks(
  { language, timeSpan }: Format,
  blocks: readonly Block[],
): string | undefined {
  const times = blocks.flatMap(({ breakStart, breakEnd }) =>
    breakStart && breakEnd ? timeSpan(breakStart, breakEnd) : [],
  );
  return times.length > 0 ? dayStrings[language].breakOf(times.join(', ')) : undefined;
}

export function describeWeeklyHours(format: Format, days: Cycle): string {
  const t = format.strings(dayStrings);
  const hours = format.duration(Math.round((scheduledMinutesOf(days.flat()) * 7) / days.length));
  return days.length === 7 ? t.aWeek(hours) : t.onAverage(hours);
}

const SPANS_NAMED = 3;

/** Enough to tell one entry of a history from another. */
export function summariseDays(format: Format, days: Cycle): string {
  const spans = [...new Set(days.flat().map((block) => describeHours(format, [block])))];
  const named = spans.slice(0, SPANS_NAMED).join(', ') + (spans.length > SPANS_NAMED ? ', …' : '');
  return [named, describeWeeklyHours(format, days)].filter(Boolean).join(' · ');
}

/** On screen, anything made of whole weeks starts on a Monday. */
export function isWholeWeeks(days: Cycle): boolean {
  return days.length % 7 === 0;
}

export function nameDay(
  format: Format,
  days: Cycle,
  index: number,
): { short: string; long: string; full: string } {
  const t = format.strings(dayStrings);
  if (!isWholeWeeks(days))
    return { short: String(index + 1), long: t.day(index + 1), full: t.day(index + 1) };
  const weekday = (index + 1) % 7;
  const long = format.weekday(weekday);
  const full = days.length > 7 ? `${t.week(Math.floor(index / 7) + 1)}, ${long}` : long;
  return { short: format.weekday(weekday, 'short'), long, full };
}

/** The days' places, seven to a row. */
export function inRowsOfSeven(days: Cycle): number[][] {
  const places = [...days.keys()];
  return places.filter((place) => place % 7 === 0).map((first) => places.slice(first, first + 7));
}

export function describeEachDay(format: Format, days: Cycle): string[] {
  return days.map(
    (blocks, index) => `${nameDay(format, days, index).full} ${describeHours(format, blocks)}`,
  );
}
