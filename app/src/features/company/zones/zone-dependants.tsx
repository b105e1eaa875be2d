import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, PEOPLE_PAGE, useMembership, useQuery } from '#runtime';
import { Notice, Text } from '#ui';
import { strings } from './strings';

const MOST_NAMED = 5;

/** Who and what would be touched if a zone were deleted now. */
export function ZoneDependants({ zoneId, isLast }: { zoneId: string; isLast: boolean }): ReactNode {
  const t = useStrings(strings);
  const { decimal } = useFormat();
  const { company } = useMembership();
  const presence = useQuery('getPresence', { query: { show: 'in', limit: PEOPLE_PAGE } });
  const displays = useQuery('listDisplays');
  if (!presence.data || !displays.data)
    return <Pending query={presence.data ? displays : presence} />;

  const people = presence.data.zones.find(({ id }) => id === zoneId)?.members ?? [];
  const doors = displays.data.items.filter((display) => display.zoneId === zoneId);
  const onShift = presence.data.page?.groups[zoneId] ?? people.length;

  /** A page may name only some of them, or none. */
  function list(names: string[], count: number = names.length): string {
    const named = names.slice(0, MOST_NAMED);
    if (named.length === 0) return decimal(count);
    return named.join(', ') + (count > named.length ? t.andMore(count - named.length) : '');
  }

  return (
    <>
      <LastUpdated query={presence} />
      {onShift > 0 && (
        <Notice
          title={t.onShiftHere(
            list(
              people.map(({ displayName }) => displayName),
              onShift,
            ),
          )}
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
      {onShift + doors.length === 0 && <Text color="muted">{t.unused}</Text>}
    </>
  );
}
