import type { Display } from '@attendance/contract';
import { SECOND, type Instant } from '@attendance/domain/calendar';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import {
  Loaded,
  RemoveButton,
  useAction,
  useGo,
  useParams,
  useQuery,
  useUpdatedAt,
  useWrite,
} from '#runtime';
import { Card, ListCard, ListRow, Notice, Pill, Screen, Text, Toggle } from '#ui';
import { DisplaySheet } from './display-sheet';
import { PairingCard } from './pairing-card';
import { strings } from './strings';
import { useContact } from './use-contact';

export default function DisplayScreen(): ReactNode {
  const t = useStrings(strings);
  const [{ displayId }] = useParams<'Display'>();
  const query = useQuery('listDisplays', undefined, { everyMs: 3 * SECOND });
  const fetchedAt = useUpdatedAt(query);
  const display = query.data?.items.find(({ id }) => id === displayId);

  return (
    <Screen title={display?.name ?? t.displays}>
      <Loaded query={query}>
        {() =>
          display ? (
            <Details display={display} fetchedAt={fetchedAt} />
          ) : (
            <Notice tone="neutral" title={t.revoked} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Details({ display, fetchedAt }: { display: Display; fetchedAt?: Instant }): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const go = useGo();
  const { status, lastHeard } = useContact(fetchedAt)(display);
  const [isEditing, setIsEditing] = useState(false);
  // The code shows until `pairedAt` moves on from this, which for a new display is null.
  const [pairingToReplace, setPairingToReplace] = useState<Display['pairedAt']>(null);
  const isPairing = display.pairedAt === pairingToReplace;
  const params = { id: display.id };

  const setKiosk = useAction((kiosk: boolean) =>
    write('updateDisplay', { params, body: { kiosk }, revision: display.revision }),
  );

  return (
    <>
      {isPairing ? (
        <PairingCard displayId={display.id} />
      ) : (
        <Card align="flex-start" gap={8}>
          <Pill {...status} dot />
          <Text variant="figure">{lastHeard}</Text>
        </Card>
      )}
      <ListCard>
        <Toggle
          label={t.kiosk}
          hint={t.kioskHint}
          value={display.kiosk}
          disabled={setKiosk.busy}
          onChange={setKiosk.run}
        />
        {display.kiosk && (
          <ListRow icon={KeyRound} {...t.pins} onPress={() => go.to('KioskPins')} />
        )}
      </ListCard>
      <ListCard>
        <ListRow
          icon={MapPin}
          title={t.nameAndZone}
          subtitle={`${display.name} · ${display.zoneName}`}
          onPress={() => setIsEditing(true)}
        />
        {!isPairing && (
          <ListRow
            icon={Link}
            {...t.pairAnother}
            onPress={() => setPairingToReplace(display.pairedAt)}
          />
        )}
      </ListCard>
      <RemoveButton
        label={t.revoke}
        question={t.revokeTitle(display.name)}
        consequence={t.revokeBody}
        remove={() => write('revokeDisplay', { params, revision: display.revision })}
      />
      {isEditing && <DisplaySheet display={display} onClose={() => setIsEditing(false)} />}
    </>
  );
}
