import { field, periodOf, periodQuery, rangeOf, type Period } from '@attendance/contract';
import { payPeriodOn, type DateRange } from '@attendance/domain/calendar';
import { useEffect, useEffectEvent } from 'react';
import { useFormat } from '#i18n';
import { useMembership, useToday } from '#runtime';

export interface ShownPeriod extends DateRange {
  query: Period;
  label: string;
  show: (range: DateRange) => void;
}

/** "March 2026", or "9 Mar – 15 Mar" */
export function usePeriodLabel(): (range: DateRange) => string {
  const format = useFormat();
  const thisYear = useToday().slice(0, 4);
  return ({ from, to }) => {
    const { month } = periodOf({ from, to });
    if (month) return format.month(month);
    const isThisYear = [from, to].every((date) => date.startsWith(thisYear));
    return [from, to].map(isThisYear ? format.dayOfMonth : format.date).join(' – ');
  };
}

/** The period in a screen's link. Failing that, the pay period of its `date`, or today's. */
export function usePeriod(
  params: Period & { date?: string },
  setParams: (period: Period) => void,
): ShownPeriod {
  const { payCycles } = useMembership().company;
  const today = useToday();
  const linked = periodQuery.safeParse(params).data;
  const date = field.date.safeParse(params.date).data;
  const range = linked ? rangeOf(linked) : payPeriodOn(payCycles, date ?? today);
  const query = periodOf(range);
  const show = (chosen: DateRange): void =>
    setParams({ month: undefined, from: undefined, to: undefined, ...periodOf(chosen) });

  // From a date alone, the next screen would be handed its calendar month.
  const needsWriting = !linked && date !== undefined && !query.month;
  const write = useEffectEvent(() => show(range));
  useEffect(() => {
    if (needsWriting) write();
  }, [needsWriting]);

  return { ...range, query, label: usePeriodLabel()(range), show };
}
