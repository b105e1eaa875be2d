import { weekdayOf } from '@attendance/domain/calendar';
import { filterByText } from '@attendance/domain/typed';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Loaded, useGo, useQuery } from '#runtime';
import { Button, EmptyState, ListRow, ListScreen, NothingFound, Pill, Text, useSearch } from '#ui';
import { useTeamFilter } from '../../company/teams';
import { strings } from './strings';

export default function WeeklyForecastScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const { teamId } = useTeamFilter();
  const forecast = useQuery('getWeeklyForecast', { query: { teamId } });
  const nearing = forecast.data?.items ?? [];
  const search = useSearch(nearing.length);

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
                {search.field}
              </>
            )
          }
        </Loaded>
      }
      items={filterByText(nearing, search.sought, ({ displayName }) => displayName)}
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
      empty={nearing.length > 0 && <NothingFound />}
      footer={<Button label={t.openRota} icon={CalendarDays} onPress={() => go.to('Rota')} />}
    />
  );
}
