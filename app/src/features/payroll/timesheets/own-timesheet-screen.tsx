import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useMembership, useParams, useQuery } from '#runtime';
import { PeriodPicker, PeriodStepper, usePeriod } from '../periods';
import { strings } from './strings';
import { TimesheetView } from './timesheet-view';

export default function OwnTimesheetScreen(): ReactNode {
  const t = useStrings(strings);
  const [params, setParams] = useParams<'Month'>();
  const period = usePeriod(params, setParams);
  const { query } = period;
  const knowsOnlyMonths = useMembership().company.payCycles.length === 0 && query.month;

  return (
    <TimesheetView
      title={t.month}
      actions={
        knowsOnlyMonths ? <PeriodStepper period={period} /> : <PeriodPicker period={period} />
      }
      query={useQuery('getTimesheet', { query })}
      linkedDate={params.date}
    />
  );
}
