import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { ListCard, ListRow } from '#ui';
import { strings } from './strings';

/** For a new company whose people do not all work the same week. */
export function OtherHours(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  return (
    <ListCard>
      <ListRow icon={Repeat} title={t.crewsRotate} onPress={() => go.to('Patterns')} />
      <ListRow icon={CalendarDays} title={t.hoursDiffer} onPress={() => go.to('Rota')} />
    </ListCard>
  );
}
