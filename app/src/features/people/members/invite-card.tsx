import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useDevice, useMembership, useQuery, useWrite } from '#runtime';
import { Button, Card, Column, IconButton, Row, Text, useConfirm, useToast } from '#ui';
import { strings } from './strings';

export function InviteCard(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const { files, apiUrl } = useDevice();
  const { company } = useMembership();
  const confirm = useConfirm();
  const toast = useToast();
  const { data: invite } = useQuery('getInvite');

  const share = useAction(async (code: string) => {
    const outcome = await files.shareText(t.invitation(company.name, `${apiUrl}/app/`, code));
    if (outcome === 'copied') toast(t.copied);
  });
  const renew = useAction(async () => {
    if (await confirm({ title: t.renewTitle, body: t.renewBody, action: t.renew }))
      await write('renewInvite', {});
  });
  if (!invite) return null;

  return (
    <Card>
      <Row wrap justify="space-between" gap={8}>
        <Column gap={0}>
          <Text variant="caption">{t.inviteCode}</Text>
          <Text variant="title" selectable style={{ letterSpacing: 2 }}>
            {invite.code}
          </Text>
          <Text variant="tiny">{t.validUntil(format.dateTime(invite.expiresAt))}</Text>
        </Column>
        <Row gap={0}>
          <Button label={t.share} icon={Share} compact onPress={() => share.run(invite.code)} />
          <IconButton label={t.renew} icon={RefreshCw} color="primary" onPress={renew.run} />
        </Row>
      </Row>
    </Card>
  );
}
