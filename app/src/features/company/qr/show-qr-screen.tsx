import { MINUTE, SECOND } from '@attendance/domain/calendar';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  LastUpdated,
  Pending,
  useDevice,
  useMembership,
  useQuery,
  useSecond,
  useUpdatedAt,
} from '#runtime';
import { Column, GUTTER, ScreenFrame, usePageStyle } from '#ui';
import { QrStage } from './qr-stage';

/** The server still takes the last minute's code, so it may stay while the next is on its way. */
const HANDOVER = 5 * SECOND;

export default function ShowQrScreen(): ReactNode {
  const device = useDevice();
  const { company } = useMembership();
  const now = useSecond();
  const query = useQuery('getCurrentQr');
  const code = query.data;
  const updatedAt = useUpdatedAt(query);
  const refreshInMs = code?.refreshInMs ?? null;

  useEffect(() => device.keepAwake(), [device]);

  // A static code is asked for again too, since another manager may replace it.
  const reload = useEffectEvent(query.reload);
  useEffect(() => {
    const timer = setTimeout(() => void reload(), refreshInMs ?? MINUTE);
    return () => clearTimeout(timer);
  }, [updatedAt, refreshInMs]);

  const changesInMs = refreshInMs === null ? null : (updatedAt ?? now) + refreshInMs - now;
  const isCurrent = changesInMs === null || (changesInMs > -HANDOVER && changesInMs <= MINUTE);

  return (
    <ScreenFrame title={company.name} width="full">
      <Column grow style={[usePageStyle('full'), { paddingBottom: GUTTER }]}>
        {code && isCurrent ? (
          <>
            {changesInMs === null && <LastUpdated query={query} />}
            <QrStage payload={code.payload} changesInMs={changesInMs} />
          </>
        ) : (
          <Pending query={query} />
        )}
      </Column>
    </ScreenFrame>
  );
}
