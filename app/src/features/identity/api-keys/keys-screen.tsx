import type { ApiKey } from '@attendance/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useAction, useGo, useQuery, useWrite } from '#runtime';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListScreen,
  Pill,
  Row,
  Text,
  useConfirm,
  useToast,
} from '#ui';
import { strings } from './strings';

const renderKey = (key: ApiKey): ReactNode => <KeyRow {...key} />;

export default function ApiKeysScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const query = useQuery('listApiKeys');
  const keys = query.data?.items ?? [];

  return (
    <ListScreen
      title={t.keys}
      above={<LastUpdated query={query} />}
      items={keys}
      keyOf={({ id }) => id}
      renderItem={renderKey}
      empty={
        query.data ? (
          <EmptyState icon={KeyRound} title={t.emptyTitle} body={t.emptyBody} />
        ) : (
          <Pending query={query} />
        )
      }
      below={keys.length > 0 && <Text variant="caption">{t.lifetime}</Text>}
      footer={<Button label={t.add} icon={Plus} onPress={() => go.to('NewApiKey')} />}
    />
  );
}

function KeyRow({ id, name, role, makerName, createdAt, lastUsedAt }: ApiKey): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const revoke = useAction(async () => {
    const question = { title: t.revokeKey(name), body: t.revokeBody, action: t.revoke };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await write('revokeApiKey', { params: { id } });
    toast(t.revoked);
  });

  return (
    <Row style={{ paddingVertical: 12 }}>
      <Column gap={2} grow>
        <Row wrap gap={8}>
          <Text variant="strong">{name}</Text>
          <Pill label={t.roles[role]} tone={role === 'manager' ? 'attention' : 'primary'} />
        </Row>
        <Text>{lastUsedAt ? t.lastUsed(format.fullDateTime(lastUsedAt)) : t.neverUsed}</Text>
        <Text variant="caption">{t.madeBy(makerName, format.fullDateTime(createdAt))}</Text>
      </Column>
      <IconButton label={t.revokeKey(name)} icon={Trash} color="error" onPress={revoke.run} />
    </Row>
  );
}
