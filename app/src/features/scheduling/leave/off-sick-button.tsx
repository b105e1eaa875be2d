import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Button } from '#ui';
import { useLeaveTypes } from '../../terms/leave-types';
import { strings } from './strings';
import { useMarkAsLeave, type DayToMark } from './use-mark-as-leave';

/** For a sick call: one tap marks the day, and offers to find cover. */
export function OffSickButton(day: DayToMark): ReactNode {
  const t = useStrings(strings);
  const marking = useMarkAsLeave(day);
  const sickness = useLeaveTypes().offered.find(({ kind }) => kind === 'sick');
  return (
    sickness && (
      <Button
        label={t.offSick}
        icon={Thermometer}
        look="soft"
        compact
        busy={marking.busy}
        onPress={() => marking.run(sickness)}
      />
    )
  );
}
