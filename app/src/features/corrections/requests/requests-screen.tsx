import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../../i18n';
import { LastUpdated, Pending, useGo, useQuery } from '../../../runtime';
import { Button, EmptyState, ListScreen } from '../../../ui';
import { RequestRow } from './request-row';
import { requestStrings } from './strings';

export default function RequestsScreen(): ReactNode {
  const t = useStrings(requestStrings);
  const go = useGo();
  const [cursor, setCursor] = useState<string>();
  const page = useQuery('listRequests', { query: { cursor } });
  const nextCursor = page.data?.nextCursor;

  return (
    <ListScreen
      key={cursor}
      title={t.yourRequests}
      above={<LastUpdated query={page} />}
      items={page.data?.items ?? []}
      keyOf={({ id }) => id}
      renderItem={(request) => <RequestRow request={request} linksToShift />}
      empty={
        page.data ? (
          <EmptyState
            icon={PencilLine}
            title={t.emptyTitle}
            body={t.emptyBody}
            action={{ label: t.openMonth, onPress: () => go.to('Month') }}
          />
        ) : (
          <Pending query={page} />
        )
      }
      below={
        <>
          {nextCursor ? (
            <Button label={t.older} look="soft" compact onPress={() => setCursor(nextCursor)} />
          ) : null}
          {cursor ? (
            <Button label={t.newest} look="plain" compact onPress={() => setCursor(undefined)} />
          ) : null}
        </>
      }
    />
  );
}
