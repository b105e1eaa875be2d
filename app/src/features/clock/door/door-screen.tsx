import { SECOND } from '@attendance/domain/calendar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { createFormat, FormatContext, useFormat } from '#i18n';
import { Pending, useClient, useDevice, useQuery, useSignal, useUpdatedAt } from '#runtime';
import { Column, GUTTER } from '#ui';
import { DoorBoard } from './door-board';

/** Often enough that each minute's code is fetched, and then confirmed, before that minute begins. */
const CHECK_IN_EVERY = 20 * SECOND;

export default function DoorScreen(): ReactNode {
  const device = useDevice();
  const { api, connection } = useClient();
  const { language } = useFormat();
  const received = useSignal(api.cached('checkInDisplay', { body: {} }))?.data.issuedAt;
  const query = useQuery('checkInDisplay', { body: { received } }, { everyMs: CHECK_IN_EVERY });
  const isOnline = useSignal(connection) === 'online' && !query.error;
  const door = query.data;
  const updatedAt = useUpdatedAt(query);

  const [needsTap, setNeedsTap] = useState(false);
  useEffect(() => device.keepAwake(setNeedsTap), [device]);
  // Now, while whoever paired it is there to answer, rather than in the middle of an outage.
  useEffect(() => device.storage.askToPersist?.(), [device]);

  const format = useMemo(
    () => createFormat(language, device.locale().languageTags, door?.company ?? null),
    [language, device, door],
  );

  if (!door || updatedAt === undefined)
    return (
      <Column style={{ padding: GUTTER }}>
        <Pending query={query} />
      </Column>
    );
  return (
    <FormatContext value={format}>
      <DoorBoard
        door={door}
        clockErrorMs={updatedAt - Date.parse(door.issuedAt)}
        isOnline={isOnline}
        needsTap={needsTap}
      />
    </FormatContext>
  );
}
