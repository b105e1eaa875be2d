import { periodOf, shortPeriod } from '@attendance/contract';
import {
  addDays,
  isPayPeriod,
  payPeriodOn,
  stepPeriod,
  weekOf,
  daysBetween,
  type DateRange,
} from '@attendance/domain/calendar';
import { includesDate } from '@attendance/domain/leave';
import { policyOn } from '@attendance/domain/pay';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useMembership, useParams, useQuery, useToday } from '#runtime';
import { Choice } from '#ui';
import { usePeriod, type ShownPeriod } from '../periods';
import { strings } from './strings';

export interface GridPeriod extends ShownPeriod {
  /** The pay period that it is in or ends in, if it is neither one itself nor a calendar month. */
  partOf: DateRange | null;
  /** A week, or the period. */
  field: ReactNode;
}

/** Unless its address has a period of up to a month, it opens on the one that is next to be locked, or today's. */
export function useGridPeriod(): GridPeriod {
  const t = useStrings(strings);
  const today = useToday();
  const { payCycles, lockedThrough } = useMembership().company;
  const [params, setParams] = useParams<'Timesheets'>();
  const { weekStart } = policyOn(useQuery('listPayRules').data?.items ?? [], today);

  const current = payPeriodOn(payCycles, today);
  const last = stepPeriod(payCycles, current, -1);
  const isPayday = lockedThrough && includesDate(last, addDays(lockedThrough, 1));
  const linked = shortPeriod.safeParse(params).data;
  const period = usePeriod(linked ?? periodOf(isPayday ? last : current), setParams);

  // In the address it is handed on to other screens, and stays once it is locked.
  const needsWriting = !linked && Boolean(isPayday);
  const write = useEffectEvent(() => period.show(last));
  useEffect(() => {
    if (needsWriting) write();
  }, [needsWriting]);

  const hasToday = includesDate(period, today);
  const spans = {
    week: weekOf(hasToday ? today : period.from, weekStart),
    period: payPeriodOn(payCycles, hasToday ? today : period.to),
  };
  const isWhole = isPayPeriod(payCycles, period);
  const isWeek = daysBetween(period.from, period.to) === 6;
  const shown = isWhole ? 'period' : isWeek && 'week';

  return {
    ...period,
    partOf: isWhole || period.query.month ? null : spans.period,
    field: !(isWhole && isWeek) && (
      <Choice<typeof shown>
        label={t.span}
        hideLabel
        options={(['week', 'period'] as const).map((value) => ({ value, label: t[value] }))}
        value={shown}
        onChange={(span) => span && span !== shown && period.show(spans[span])}
      />
    ),
  };
}
