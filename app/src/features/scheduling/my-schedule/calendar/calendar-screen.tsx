import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Pending, useAction, useClient, useDevice, useQuery } from '#runtime';
import { Button, Card, Notice, Screen, Text, useConfirm, useToast } from '#ui';
import { strings } from './strings';

export default function CalendarAddressScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { api } = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const { apiUrl, files } = useDevice();
  const stored = useQuery('getCalendarAddress');
  const createdAt = stored.data?.createdAt;
  // Only in memory, since the device's storage would outlive the screen.
  const [address, setAddress] = useState<string>();

  const mayEnd = (action: string): Promise<boolean> =>
    confirm({ title: action, body: t.endsBody, action, destructive: true });
  const issuing = useAction(async () => {
    if (createdAt && !(await mayEnd(t.renew))) return;
    setAddress(apiUrl + (await api.call('issueCalendarAddress')).path);
  });
  const revoking = useAction(async () => {
    if (!(await mayEnd(t.revoke))) return;
    await api.call('revokeCalendarAddress');
    setAddress(undefined);
  });
  const copying = useAction(async (text: string) => {
    if ((await files.shareText(text)) === 'copied') toast(t.copied);
  });

  const mainButton = address ? (
    <Button label={t.copy} icon={Copy} onPress={() => copying.run(address)} />
  ) : (
    <Button label={createdAt ? t.renew : t.make} busy={issuing.busy} onPress={issuing.run} />
  );
  return (
    <Screen title={t.title} width="narrow" footer={stored.data && mainButton}>
      <Text>{t.what}</Text>
      {!stored.data && <Pending query={stored} />}
      {address && (
        <>
          <Card>
            <Text variant="strong" selectable>
              {address}
            </Text>
            <Text variant="caption">{t.how}</Text>
          </Card>
          <Notice title={t.shownOnce} body={t.shownOnceBody} />
        </>
      )}
      {createdAt && !address && (
        <Notice tone="neutral" title={t.inUse(format.fullDateTime(createdAt))} body={t.inUseBody} />
      )}
      {createdAt && (
        <Button
          label={t.revoke}
          look="danger"
          compact
          busy={revoking.busy}
          onPress={revoking.run}
        />
      )}
    </Screen>
  );
}
