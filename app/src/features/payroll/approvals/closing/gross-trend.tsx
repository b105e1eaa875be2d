import { periodOf, type TimesheetRow } from '@attendance/contract';
import { stepPeriod, type DateRange } from '@attendance/domain/calendar';
import { sumTotals } from '@attendance/domain/pay';
import { useMemo, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useMembership, useQuery, useToday } from '#runtime';
import { Text, useIsWide } from '#ui';
import { strings } from '../strings';

interface GrossTrendProps {
  period: DateRange;
  teamId: string | undefined;
  rows: readonly TimesheetRow[];
}

/** Shown once the period has ended, since a part of one says nothing against a whole. */
export function GrossTrend({ period, teamId, rows }: GrossTrendProps): ReactNode {
  const t = useStrings(strings);
  const isWide = useIsWide();
  const today = useToday();
  const { company, may } = useMembership();
  const { gross } = useMemo(() => sumTotals(rows), [rows]);
  const query = { ...periodOf(stepPeriod(company.payCycles, period, -1)), teamId };
  const enabled = may('payroll.read') && period.to < today && Number(gross) > 0;
  const before = Number(useQuery('getReport', { query }, { enabled }).data?.gross ?? 0);
  if (before <= 0) return null;
  return (
    <Text
      variant="caption"
      align={isWide ? 'right' : undefined}
      style={{ flexGrow: 1, paddingVertical: 9 }}
    >
      {t.trend(Math.round(100 * (Number(gross) / before - 1)))}
    </Text>
  );
}
