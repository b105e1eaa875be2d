import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useParams, useQuery } from '#runtime';
import { PeriodPicker, usePeriod } from '../periods';
import { strings } from './strings';
import { TimesheetView } from './timesheet-view';

export default function TimesheetScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [params, setParams] = useParams<'Timesheet'>();
  const period = usePeriod(params, setParams);
  const query = useQuery('getTimesheet', { query: { ...period.query, memberId: params.memberId } });
  return (
    <TimesheetView
      title={query.data ? format.person(query.data.employee) : t.timesheet}
      actions={<PeriodPicker period={period} />}
      query={query}
      linkedDate={params.date}
    />
  );
}
