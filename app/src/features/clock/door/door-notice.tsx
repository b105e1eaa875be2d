import type { Instant } from '@attendance/domain/calendar';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useClient, useSignal } from '#runtime';
import { Notice } from '#ui';
import { strings } from './strings';

interface DoorNoticeProps {
  isOnline: boolean;
  codesUntil: Instant | null;
  waiting: number;
}

export function DoorNotice({ isOnline, codesUntil, waiting }: DoorNoticeProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const isOutdated = useSignal(useClient().connection) === 'update_required';
  if (isOnline) return waiting > 0 && <Notice icon={CloudUpload} title={t.waiting(waiting)} />;

  const facts = [
    codesUntil && t.codesUntil(format.time(codesUntil)),
    waiting && t.waiting(waiting),
  ];
  return (
    <Notice
      icon={WifiOff}
      title={isOutdated ? t.outdated : t.offline}
      body={facts.filter(Boolean).join('\n')}
    />
  );
}
