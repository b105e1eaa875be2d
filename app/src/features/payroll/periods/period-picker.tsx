import { stepPeriod } from '@attendance/domain/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings, useStrings } from '#i18n';
import { useMembership } from '#runtime';
import { IconButton, Row, Stepper } from '#ui';
import { RangeSheet } from './range-sheet';
import { strings } from './strings';
import type { ShownPeriod } from './use-period';

export function PeriodStepper({ period }: { period: ShownPeriod }): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const { payCycles } = useMembership().company;
  const { month } = period.query;
  return (
    <Stepper
      value={period.label}
      valueWidth={132}
      previousLabel={month ? t.previousMonth : t.earlier}
      nextLabel={month ? t.nextMonth : t.later}
      onStep={(step) => period.show(stepPeriod(payCycles, period, step))}
    />
  );
}

export function PeriodPicker({ period }: { period: ShownPeriod }): ReactNode {
  const t = useStrings(strings);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Row gap={0} style={{ maxWidth: '100%' }}>
      <View style={{ flexShrink: 1 }}>
        <PeriodStepper period={period} />
      </View>
      <IconButton
        label={t.chooseDates}
        icon={CalendarRange}
        color="primary"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <RangeSheet period={period} onClose={() => setIsChoosing(false)} />}
    </Row>
  );
}
