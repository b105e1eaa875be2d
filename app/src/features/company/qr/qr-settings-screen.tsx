import { QR_MODES, type Company, type Input } from '@attendance/contract';
import QrCode from 'lucide-react-native/icons/qr-code';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useClient, useGo, useMembership, useWrite } from '#runtime';
import { Button, CheckRow, Column, ListCard, Notice, Screen, Toggle, useConfirm } from '#ui';
import { StaticCodeCard } from './static-code-card';
import { strings } from './strings';

export default function QrSettingsScreen(): ReactNode {
  const t = useStrings(strings);
  const { qrMode, allowQrWithoutLocation, revision } = useMembership().company;
  const { api } = useClient();
  const write = useWrite();
  const go = useGo();
  const confirm = useConfirm();

  const change = useAction(async (body: Input<'updateCompany'>['body']) => {
    await write('updateCompany', { body, revision });
    await api.refresh('getCurrentQr').catch(() => undefined);
  });

  async function chooseMode(mode: Company['qrMode']): Promise<void> {
    if (mode !== qrMode && (await confirm(t.switchTo[mode]))) await change.run({ qrMode: mode });
  }

  return (
    <Screen
      title={t.qrCode}
      footer={<Button label={t.show} icon={QrCode} onPress={() => go.to('ShowQr')} />}
    >
      <Column role="radiogroup" aria-label={t.qrCode}>
        <ListCard>
          {QR_MODES.map((mode) => (
            <CheckRow
              key={mode}
              role="radio"
              {...t.modes[mode]}
              value={mode === qrMode}
              onChange={() => void chooseMode(mode)}
            />
          ))}
        </ListCard>
      </Column>
      {qrMode === 'static' && <StaticCodeCard />}
      <ListCard>
        <Toggle
          label={t.withoutLocation}
          hint={t.withoutLocationHint}
          value={allowQrWithoutLocation}
          disabled={change.busy}
          onChange={(isAllowed) => void change.run({ allowQrWithoutLocation: isAllowed })}
        />
      </ListCard>
      {qrMode === 'static' && allowQrWithoutLocation && <Notice {...t.photoWorksAnywhere} />}
      {qrMode === 'dynamic' && (
        <Notice tone="primary" icon={Tablet} {...t.useDisplay} onPress={() => go.to('Displays')} />
      )}
    </Screen>
  );
}
