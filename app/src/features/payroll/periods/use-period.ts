import { periodOf, periodQuery, rangeOf, type Period } from '@attendance/contract';
import { monthOf, type DateRange } from '@attendance/domain/calendar';
import { useFormat } from '#i18n';
import { useToday } from '#runtime';

export interface ShownPeriod extends DateRange {
  query: Period;
  /** "March 2026", or "9 Mar – 15 Mar" */
  label: string;
  show: (range: DateRange) => void;
}

/** The period in a screen's link. Failing that, the month of its `date`, or this month. */
export function usePeriod(
  params: Period & { date?: string },
  setParams: (period: Period) => void,
): ShownPeriod {
  const format = useFormat();
  const today = useToday();
  const query = periodQuery.safeParse(params).data ??
    periodQuery.safeParse({ month: monthOf(params.date ?? today) }).data ?? {
      month: monthOf(today),
    };
  const { from, to } = rangeOf(query);
  const isThisYear = [from, to].every((date) => date.startsWith(today.slice(0, 4)));

  return {
    query,
    from,
    to,
    label: query.month
      ? format.month(query.month)
      : [from, to].map(isThisYear ? format.dayOfMonth : format.date).join(' – '),
    show: (range) =>
      setParams({ month: undefined, from: undefined, to: undefined, ...periodOf(range) }),
  };
}
