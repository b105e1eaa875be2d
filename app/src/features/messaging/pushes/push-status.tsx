import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { EmptyState, Skeleton } from '#ui';
import { usePushHelp } from './use-push-help';

export function PushStatus(): ReactNode {
  const help = usePushHelp();
  if (!help) return <Skeleton />;
  const { isOn, ...words } = help;
  return isOn ? (
    <EmptyState icon={BellRing} {...words} />
  ) : (
    <EmptyState icon={BellOff} tone="attention" {...words} />
  );
}
