import type { UnavailableTime } from '@attendance/contract';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  LastUpdated,
  Pending,
  useAction,
  useGo,
  useMembership,
  useQuery,
  useToday,
  useWrite,
} from '#runtime';
import { Button, EmptyState, IconButton, ListRow, ListScreen, Text } from '#ui';
import { strings } from './strings';

export default function UnavailabilityScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const { memberId } = useMembership();
  const list = useQuery('listUnavailability', { query: { memberId } });
  const items = list.data?.items ?? [];
  return (
    <ListScreen
      title={t.title}
      width="narrow"
      above={<LastUpdated query={list} />}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(time) => <UnavailableRow time={time} />}
      empty={
        list.data ? (
          <EmptyState icon={CalendarOff} title={t.emptyTitle} body={t.explanation} />
        ) : (
          <Pending query={list} />
        )
      }
      below={items.length > 0 && <Text variant="caption">{t.explanation}</Text>}
      footer={<Button label={t.add} icon={Plus} onPress={() => go.to('NewUnavailability')} />}
    />
  );
}

function UnavailableRow({ time }: { time: UnavailableTime }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const today = useToday();
  const write = useWrite();
  const { id, weekdays, from, to, start, end, note } = time;
  const removing = useAction(() => write('removeUnavailability', { params: { id } }));

  const names = [1, 2, 3, 4, 5, 6, 0].flatMap((weekday) =>
    weekdays?.includes(weekday)
      ? format.weekday(weekday, weekdays.length > 2 ? 'short' : 'long')
      : [],
  );
  const title = weekdays
    ? t.every(names.join(', '))
    : [...new Set([from, to ?? from])].map((date) => format.date(date)).join(' – ');
  const details = [
    start && end ? format.timeSpan(start, end) : t.allDay,
    weekdays && from > today && t.from(format.date(from)),
    weekdays && to && t.until(format.date(to)),
    note,
  ];
  return (
    <ListRow
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <IconButton
          label={t.remove(title)}
          icon={Trash}
          color="muted"
          disabled={removing.busy}
          onPress={removing.run}
        />
      }
    />
  );
}
