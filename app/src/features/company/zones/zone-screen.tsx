import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { MissingScreen, useParams, useQuery } from '#runtime';
import { strings } from './strings';
import { ZoneForm } from './zone-form';

export default function ZoneScreen(): ReactNode {
  const t = useStrings(strings);
  const [{ zoneId }] = useParams<'Zone'>();
  const zones = useQuery('listZones');
  const zone = zones.data?.items.find(({ id }) => id === zoneId);

  if (!zones.data || (zoneId && !zone))
    return <MissingScreen title={zoneId ? t.edit : t.add} query={zones} />;

  const { items, mapStyleUrl } = zones.data;
  return (
    <ZoneForm
      key={zoneId}
      zone={zone}
      otherZones={items.filter((other) => other !== zone)}
      mapStyleUrl={mapStyleUrl}
    />
  );
}
