import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useMembership, useQuery } from '#runtime';
import { Notice, Text } from '#ui';
import { strings } from './strings';

const MOST_NAMED = 5;

/** Who and what would be touched if a zone were deleted now. */
export function ZoneDependants({ zoneId, isLast }: { zoneId: string; isLast: boolean }): ReactNode {
  const t = useStrings(strings);
  const { company } = useMembership();
  const presence = useQuery('getPresence');
  const displays = useQuery('listDisplays');
  if (!presence.data || !displays.data)
    return <Pending query={presence.data ? displays : presence} />;

  const people = presence.data.zones.find(({ id }) => id === zoneId)?.members ?? [];
  const doors = displays.data.items.filter((display) => display.zoneId === zoneId);
  const list = (names: string[]): string =>
    names.slice(0, MOST_NAMED).join(', ') +
    (names.length > MOST_NAMED ? t.andMore(names.length - MOST_NAMED) : '');

  return (
    <>
      <LastUpdated query={presence} />
      {people.length > 0 && (
        <Notice
          title={t.onShiftHere(list(people.map(({ displayName }) => displayName)))}
          body={t.shiftsGoOn}
        />
      )}
      {doors.length > 0 && (
        <Notice
          title={t.displaysHere(list(doors.map(({ name }) => name)))}
          body={t.displaysHereBody}
        />
      )}
      {isLast && (
        <Notice
          tone={company.allowQrWithoutLocation ? 'attention' : 'error'}
          title={t.lastZone}
          body={company.allowQrWithoutLocation ? t.onlyQrLeft : t.noStartLeft}
        />
      )}
      {people.length + doors.length === 0 && <Text color="muted">{t.unused}</Text>}
    </>
  );
}
