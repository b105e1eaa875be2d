import { SECOND } from '@attendance/domain/calendar';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Tablet from 'lucide-react-native/icons/tablet';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useGo, useQuery, useUpdatedAt } from '#runtime';
import { Button, EmptyState, ListCard, ListRow, ListScreen, Pill } from '#ui';
import { DisplaySheet } from './display-sheet';
import { strings } from './strings';
import { useContact } from './use-contact';

export default function DisplaysScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const query = useQuery('listDisplays', undefined, { everyMs: 30 * SECOND });
  const contactOf = useContact(useUpdatedAt(query));
  const [isAdding, setIsAdding] = useState(false);
  const displays = query.data?.items ?? [];

  return (
    <>
      <ListScreen
        title={t.displays}
        above={<LastUpdated query={query} />}
        items={displays}
        keyOf={({ id }) => id}
        renderItem={(display) => (
          <ListRow
            title={display.name}
            subtitle={`${display.zoneName}${display.kiosk ? ` · ${t.kiosk}` : ''}\n${contactOf(display).lastHeard}`}
            trailing={<Pill {...contactOf(display).status} />}
            onPress={() => go.to('Display', { displayId: display.id })}
          />
        )}
        empty={query.data ? <EmptyState icon={Tablet} {...t.empty} /> : <Pending query={query} />}
        below={
          displays.some(({ kiosk }) => kiosk) && (
            <ListCard>
              <ListRow icon={KeyRound} {...t.pins} onPress={() => go.to('KioskPins')} />
            </ListCard>
          )
        }
        footer={<Button label={t.add} icon={Plus} onPress={() => setIsAdding(true)} />}
      />
      {isAdding && <DisplaySheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
