import { payCycleOn } from '@attendance/domain/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useMembership, useToday } from '#runtime';
import { ListRow } from '#ui';
import { cycleStrings } from './cycle-strings';

export function PayPeriodsRow(): ReactNode {
  const t = useStrings(cycleStrings);
  const go = useGo();
  const { frequency } = payCycleOn(useMembership().company.payCycles, useToday());
  return (
    <ListRow
      icon={CalendarRange}
      title={t.title}
      subtitle={t.frequencies[frequency]}
      onPress={() => go.to('PayPeriods')}
    />
  );
}
