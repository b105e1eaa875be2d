import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { MissingScreen, useParams, useQuery } from '#runtime';
import { HolidayForm } from './holiday-form';
import { strings } from './strings';

export default function HolidayScreen(): ReactNode {
  const t = useStrings(strings);
  const [{ date }] = useParams<'Holiday'>();
  const query = useQuery('listHolidays', { query: {} });
  const holidays = query.data?.items;
  const holiday = holidays?.find((other) => other.date === date);

  if (!holidays || (date && !holiday))
    return <MissingScreen title={date ? t.edit : t.add} query={query} />;
  return (
    <HolidayForm
      key={date}
      holiday={holiday}
      holidays={holidays}
      revision={query.data?.revision ?? 0}
    />
  );
}
