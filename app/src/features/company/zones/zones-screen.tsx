import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useGo, useQuery } from '#runtime';
import { Button, EmptyState, ListRow, ListScreen } from '#ui';
import { strings } from './strings';

export default function ZonesScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const zones = useQuery('listZones');

  return (
    <ListScreen
      title={t.zones}
      above={<LastUpdated query={zones} />}
      items={zones.data?.items ?? []}
      keyOf={(zone) => zone.id}
      renderItem={(zone) => (
        <ListRow
          icon={MapPin}
          title={zone.name}
          subtitle={t.radiusOf(zone.radiusM)}
          onPress={() => go.to('Zone', { zoneId: zone.id })}
        />
      )}
      empty={
        zones.data ? (
          <EmptyState icon={MapPin} title={t.emptyTitle} body={t.emptyBody} />
        ) : (
          <Pending query={zones} />
        )
      }
      footer={<Button label={t.add} icon={Plus} onPress={() => go.to('Zone')} />}
    />
  );
}
