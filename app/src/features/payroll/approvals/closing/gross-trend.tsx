import { periodOf } from '@attendance/contract';
import { stepPeriod, type DateRange } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useMembership, useQuery, useToday } from '#runtime';
import { Text, useIsWide } from '#ui';
import { strings } from '../strings';

interface GrossTrendProps {
  period: DateRange;
  teamId: string | undefined;
  gross: string | null;
}

/** Shown once the period has ended, since a part of one says nothing against a whole. */
export function GrossTrend({ period, teamId, gross }: GrossTrendProps): ReactNode {
  const t = useStrings(strings);
  const isWide = useIsWide();
  const today = useToday();
  const { company, may } = useMembership();
  const query = { ...periodOf(stepPeriod(company.payCycles, period, -1)), teamId, limit: 1 };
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
