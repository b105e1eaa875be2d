import { PAGE_SIZE, type AuditEntry } from '@attendance/contract';
import FileClock from 'lucide-react-native/icons/file-clock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  LastUpdated,
  Pending,
  useAction,
  useClient,
  useDevice,
  useFeed,
  useMembership,
} from '#runtime';
import { Button, EmptyState, ListScreen } from '#ui';
import { EntryRow } from './entry-row';
import { strings } from './strings';
import { useAuditFilter } from './use-audit-filter';

const renderEntry = (entry: AuditEntry): ReactNode => <EntryRow {...entry} />;

export default function AuditScreen(): ReactNode {
  const t = useStrings(strings);
  const { language, hourCycle } = useFormat();
  const { api } = useClient();
  const { files } = useDevice();
  const seesAll = useMembership().may('payroll.read');
  const { filter, fields } = useAuditFilter();
  const query = { ...filter, language, hourCycle };
  const { newest, items, loadOlder } = useFeed('listAuditEntries', {
    query: { ...query, limit: PAGE_SIZE },
  });
  const share = useAction(async () => files.share(await api.call('getAuditCsv', { query })));
  const isNarrowed = Object.values(filter).some(Boolean);

  return (
    <ListScreen
      title={seesAll ? t.log : t.ownLog}
      width="full"
      actions={
        seesAll && (
          <Button
            label={t.share}
            icon={Share}
            look="soft"
            compact
            busy={share.busy}
            onPress={share.run}
          />
        )
      }
      above={
        <>
          {fields}
          <LastUpdated query={newest} />
        </>
      }
      items={items}
      keyOf={({ id }) => id}
      renderItem={renderEntry}
      onEndReached={loadOlder}
      empty={
        newest.data ? (
          <EmptyState
            icon={FileClock}
            title={t.emptyTitle}
            body={isNarrowed ? t.noMatchBody : t.emptyBody}
          />
        ) : (
          <Pending query={newest} />
        )
      }
    />
  );
}
