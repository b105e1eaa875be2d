import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { Button, IconButton, ListRow, useIsWide } from '#ui';
import { strings } from './strings';

/** For a member's page. */
export function LeaveLink({ memberId }: { memberId: string }): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  return (
    <ListRow
      icon={TreePalm}
      title={t.leave}
      subtitle={t.leaveHint}
      onPress={() => go.to('PersonsLeave', { memberId })}
    />
  );
}

export function LeaveCalendarButton(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const button = { label: t.calendar, icon: TreePalm, onPress: () => go.to('LeaveCalendar') };
  return useIsWide() ? (
    <Button look="soft" compact {...button} />
  ) : (
    <IconButton color="primary" {...button} />
  );
}
