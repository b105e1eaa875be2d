import { monthOf, rangeOfMonth } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useParams, useQuery } from '#runtime';
import { MonthPicker } from '#ui';
import { usePeriod } from '../periods';
import { strings } from './strings';
import { TimesheetView } from './timesheet-view';

export default function OwnTimesheetScreen(): ReactNode {
  const t = useStrings(strings);
  const [params, setParams] = useParams<'Month'>();
  const { query, from, show } = usePeriod(params, setParams);
  return (
    <TimesheetView
      title={t.month}
      actions={
        <MonthPicker month={monthOf(from)} onChange={(month) => show(rangeOfMonth(month))} />
      }
      query={useQuery('getTimesheet', { query })}
      linkedDate={params.date}
    />
  );
}
