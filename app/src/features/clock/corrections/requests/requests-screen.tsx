import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useFeed, useGo } from '#runtime';
import { EmptyState, ListScreen } from '#ui';
import { LeaveRow } from '../../../scheduling/leave';
import { CoverRequestRow } from '../../../scheduling/swaps';
import { RequestRow } from './request-row';
import { requestStrings } from './strings';

export default function RequestsScreen(): ReactNode {
  const t = useStrings(requestStrings);
  const go = useGo();
  const { newest, items, loadOlder } = useFeed('listOwnRequests', { query: {} });

  return (
    <ListScreen
      title={t.yourRequests}
      above={<LastUpdated query={newest} />}
      items={items}
      keyOf={({ id }) => id}
      renderItem={({ subject, request }) =>
        subject === 'leave' ? (
          <LeaveRow leave={request} />
        ) : subject === 'cover' ? (
          <CoverRequestRow request={request} />
        ) : (
          <RequestRow request={request} linksToShift />
        )
      }
      empty={
        newest.data ? (
          <EmptyState
            icon={PencilLine}
            title={t.emptyTitle}
            body={t.emptyBody}
            action={{ label: t.openMonth, onPress: () => go.to('Month') }}
          />
        ) : (
          <Pending query={newest} />
        )
      }
      onEndReached={loadOlder}
    />
  );
}
