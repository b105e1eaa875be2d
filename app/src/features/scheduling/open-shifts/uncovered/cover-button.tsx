import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useMembership, useQuery, useToday } from '#runtime';
import { Button } from '#ui';
import { strings } from '../strings';
import { canBeCovered, offerCover, type DaysOff } from './offer-cover';

/** It shows only while leave on those days, or leaving, uncovers a shift that someone could take. */
export function CoverButton({
  memberId,
  from,
  to,
  onPress,
}: DaysOff & { onPress?: () => void }): ReactNode {
  const t = useStrings(strings);
  const today = useToday();
  const enabled = useMembership().may('rota.change', memberId) && to >= today;
  const query = { memberId, from, to };
  const shifts = useQuery('listUncoveredShifts', { query }, { enabled }).data?.items ?? [];

  function offer(): void {
    onPress?.();
    offerCover(query);
  }
  return (
    canBeCovered(shifts) && (
      <Button label={t.findCover} icon={UserPlus} look="soft" compact onPress={offer} />
    )
  );
}
