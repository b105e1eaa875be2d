import { weekdayOf } from '@attendance/domain/calendar';
import { filterByText } from '@attendance/domain/typed';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '../../i18n';
import { Loaded, useGo, useQuery } from '../../runtime';
import { Button, EmptyState, ListRow, ListScreen, Pill, SearchField, Text } from '../../ui';
import { strings } from './strings';

export default function WeeklyForecastScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const forecast = useQuery('getWeeklyForecast');
  const [search, setSearch] = useState('');

  return (
    <ListScreen
      title={t.forecast}
      above={
        <Loaded query={forecast}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState icon={TrendingUp} title={t.noneNearTitle} body={t.noneNearBody} />
            ) : (
              <>
                <Text color="muted">{t.forecastHint}</Text>
                <SearchField value={search} onChange={setSearch} />
              </>
            )
          }
        </Loaded>
      }
      items={filterByText(forecast.data?.items ?? [], search, ({ displayName }) => displayName)}
      keyOf={({ memberId }) => memberId}
      renderItem={({ displayName, thresholdMinutes, minutesSoFar, minutesExpected, passesOn }) => (
        <ListRow
          title={displayName}
          subtitle={`${t.passes(format.duration(thresholdMinutes), format.weekday(weekdayOf(passesOn)))}\n${t.soFar(format.duration(minutesSoFar))}`}
          trailing={
            <Pill
              tone="attention"
              label={`+${format.duration(minutesExpected - thresholdMinutes)}`}
            />
          }
        />
      )}
      footer={<Button label={t.openRota} icon={CalendarDays} onPress={() => go.to('Rota')} />}
    />
  );
}
