import type { LockChange } from '@attendance/contract';
import { addDays } from '@attendance/domain/calendar';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useFeed } from '#runtime';
import { EmptyState, ListRow, ListScreen } from '#ui';
import { DifferencesSheet } from './closing/differences';
import { strings as closingStrings } from './closing/strings';
import { lockStrings } from './strings';

export default function LockHistoryScreen(): ReactNode {
  const t = useStrings(lockStrings);
  const format = useFormat();
  const { newest, items, loadOlder } = useFeed('listLockChanges', { query: {} });

  const { peopleDiffer } = useStrings(closingStrings);
  const [openId, setOpenId] = useState<string>();

  function describe({ action, through }: LockChange): string {
    if (!through) return t.unlockedAll;
    return action === 'locked'
      ? t.lockedThrough(format.date(through))
      : t.unlockedFrom(format.date(addDays(through, 1)));
  }

  return (
    <ListScreen
      title={t.history}
      above={
        <>
          <LastUpdated query={newest} />
          {openId && <DifferencesSheet id={openId} onClose={() => setOpenId(undefined)} />}
        </>
      }
      items={items}
      keyOf={(change) => change.id}
      renderItem={(change) => (
        <ListRow
          icon={change.action === 'locked' ? Lock : LockOpen}
          title={describe(change)}
          subtitle={[
            format.person(change.by),
            format.dateTime(change.at),
            change.differences && peopleDiffer(change.differences),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={change.differences ? () => setOpenId(change.id) : undefined}
        />
      )}
      onEndReached={loadOlder}
      empty={
        newest.data ? (
          <EmptyState icon={Lock} title={t.emptyTitle} body={t.emptyBody} />
        ) : (
          <Pending query={newest} />
        )
      }
    />
  );
}
