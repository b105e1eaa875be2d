import { rangeOfMonth } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useParams, useQuery } from '#runtime';
import { MonthPicker } from '#ui';
import { PeriodPicker, usePeriod } from '../periods';
import { strings } from './strings';
import { TimesheetView } from './timesheet-view';

export default function OwnTimesheetScreen(): ReactNode {
  const t = useStrings(strings);
  const [params, setParams] = useParams<'Month'>();
  const period = usePeriod(params, setParams);
  const { query, show } = period;
  return (
    <TimesheetView
      title={t.month}
      actions={
        query.month ? (
          <MonthPicker month={query.month} onChange={(month) => show(rangeOfMonth(month))} />
        ) : (
          <PeriodPicker period={period} />
        )
      }
      query={useQuery('getTimesheet', { query })}
      linkedDate={params.date}
    />
  );
}
