import type { ReactNode } from 'react';
import { describeReason, useFormat, useStrings } from '../../i18n';
import { Pending, useParams, useQuery } from '../../runtime';
import { Notice, Screen } from '../../ui';
import { strings } from './strings';
import { ZoneForm } from './zone-form';

export default function ZoneScreen(): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const [{ zoneId }] = useParams<'Zone'>();
  const zones = useQuery('listZones');
  const zone = zones.data?.items.find(({ id }) => id === zoneId);

  if (zones.data && (zone || !zoneId)) {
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
  return (
    <Screen title={zoneId ? t.edit : t.add}>
      {zones.data ? (
        <Notice title={describeReason(language, 'not_found')} />
      ) : (
        <Pending query={zones} />
      )}
    </Screen>
  );
}
