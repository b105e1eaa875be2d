import type { Report } from '@attendance/contract';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo, useMembership } from '#runtime';
import { Notice } from '#ui';
import { strings } from './strings';

export function NoScheduleNotice(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const { isManager } = useMembership();
  return (
    <Notice
      icon={Clock}
      title={t.noSchedule}
      body={isManager ? t.setSchedule : t.awaitSchedule}
      onPress={isManager ? () => go.to('WorkingHours') : undefined}
    />
  );
}

/** Shown when any day of the period is locked. */
export function LockedNotice({
  period: { from, lockedThrough },
}: {
  period: Pick<Report, 'from' | 'lockedThrough'>;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const { isManager } = useMembership();
  if (!lockedThrough || lockedThrough < from) return null;
  return (
    <Notice
      tone="primary"
      icon={Lock}
      title={t.lockedThrough(format.date(lockedThrough))}
      onPress={isManager ? () => go.to('LockHistory') : undefined}
    />
  );
}
