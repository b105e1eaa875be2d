import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Hand from 'lucide-react-native/icons/hand';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { canLocate } from '#client';
import { useStrings } from '#i18n';
import { useAction, useClient, useDevice, useGo, useMe } from '#runtime';
import { Button, EmptyState, ListCard, ListRow, Screen, Text } from '#ui';
import { disclosureStrings } from './disclosure-strings';
import { useConsent } from './use-consent';
import { useLocationHelp } from './use-location-help';
import { useWithdrawal } from './use-withdrawal';

export default function ConsentScreen(): ReactNode {
  const t = useStrings(disclosureStrings);
  const go = useGo();
  const client = useClient();
  const { location } = useDevice();
  const { company } = useMe();
  const help = useLocationHelp();
  const withdrawal = useWithdrawal();

  const agreement = useAction(async () => {
    await client.setConsent(true);
    const access = await location.requestAccess('background');
    await client.watch.reconcile();
    if (canLocate(access)) go.back();
  });
  const hasAgreed = useConsent() && !agreement.busy;

  const footer = hasAgreed ? (
    <Button label={t.withdraw} look="danger" onPress={withdrawal.run} />
  ) : (
    <>
      <Button label={t.agree} busy={agreement.busy} onPress={agreement.run} />
      <Button label={t.notNow} look="soft" disabled={agreement.busy} onPress={go.back} />
    </>
  );

  return (
    <Screen title={t.title} footer={footer}>
      {hasAgreed && help && <EmptyState icon={MapPinOff} tone="attention" {...help} />}
      <Text variant="heading">{t.lead}</Text>
      <ListCard>
        <ListRow icon={Clock} {...t.when} />
        <ListRow icon={ShieldCheck} {...t.kept} />
        <ListRow icon={Eye} {...t.seen} />
        <ListRow icon={Hand} {...t.choice} />
      </ListCard>
      {company && (
        <Text variant="caption">
          {company.allowQrWithoutLocation ? t.qrWorksWithout : t.qrNeedsIt}
        </Text>
      )}
    </Screen>
  );
}
