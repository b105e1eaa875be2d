import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useQuery } from '#runtime';
import { ListCard, ListRow } from '#ui';
import { statusStrings } from '../../../messaging/decisions';
import { requestStrings } from './strings';

/** Leads to the reader's own requests, once they have made any. */
export function RequestsLink(): ReactNode {
  const t = useStrings(requestStrings);
  const statuses = useStrings(statusStrings);
  const go = useGo();
  const requests =
    useQuery('listOwnRequests', { query: {} }).data?.items.map(({ request }) => request) ?? [];
  const [latest] = requests;
  if (!latest) return null;
  const waiting = requests.filter(({ status }) => status === 'open').length;
  return (
    <ListCard>
      <ListRow
        icon={PencilLine}
        title={t.yourRequests}
        subtitle={waiting > 0 ? t.waiting(waiting) : t.latest(statuses[latest.status])}
        onPress={() => go.to('Requests')}
      />
    </ListCard>
  );
}
