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
  const maySetHours = useMembership().may('hours.manage');
  return (
    <Notice
      icon={Clock}
      title={t.noSchedule}
      body={maySetHours ? t.setSchedule : t.awaitSchedule}
      onPress={maySetHours ? () => go.to('WorkingHours') : undefined}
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
  const maySeeLocks = useMembership().may('payroll.read');
  if (!lockedThrough || lockedThrough < from) return null;
  return (
    <Notice
      tone="primary"
      icon={Lock}
      title={t.lockedThrough(format.date(lockedThrough))}
      onPress={maySeeLocks ? () => go.to('LockHistory') : undefined}
    />
  );
}
