import type { PayPolicy } from '@attendance/domain/pay';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useGo, useQuery } from '#runtime';
import { Button, EmptyState, ListRow, ListScreen, Notice, Pill } from '#ui';
import { useIsLocked, usePolicy } from '../dated-terms';
import { strings } from './strings';
import { useHolidayDate } from './use-holiday-date';
import { useYear, YearPicker } from './year-picker';

export default function HolidaysScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const year = useYear();
  const when = useHolidayDate();
  const isLocked = useIsLocked();
  const policy = usePolicy();
  const holidays = useQuery('listHolidays', { query: {} });

  return (
    <ListScreen
      title={t.holidays}
      actions={<YearPicker />}
      above={
        <>
          <LastUpdated query={holidays} />
          {policy && !paysHolidayWork(policy) && (
            <Notice
              tone="neutral"
              title={t.noRule}
              body={t.noRuleBody}
              onPress={() => go.to('PayRules')}
            />
          )}
        </>
      }
      items={holidays.data?.items.filter(({ date }) => date.startsWith(String(year))) ?? []}
      keyOf={(holiday) => holiday.date}
      renderItem={(holiday) => (
        <ListRow
          title={holiday.name}
          subtitle={when(holiday)}
          trailing={isLocked(holiday.date) && <Pill label={t.locked} tone="neutral" />}
          onPress={
            isLocked(holiday.date) ? undefined : () => go.to('Holiday', { date: holiday.date })
          }
        />
      )}
      empty={
        holidays.data ? (
          <EmptyState icon={CalendarHeart} title={t.emptyTitle(String(year))} body={t.emptyBody} />
        ) : (
          <Pending query={holidays} />
        )
      }
      footer={
        <>
          <Button
            label={t.pick}
            icon={Globe}
            look="soft"
            onPress={() => go.to('PublicHolidays', { year: String(year) })}
          />
          <Button label={t.add} icon={Plus} onPress={() => go.to('Holiday')} />
        </>
      }
    />
  );
}

function paysHolidayWork({ rules, premiums }: PayPolicy): boolean {
  return rules.some(({ kind }) => kind === 'holiday') || premiums.some(({ holiday }) => holiday);
}
