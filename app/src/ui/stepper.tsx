import { addMonths, type Month } from '@attendance/domain/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { commonStrings, useFormat, useStrings } from '../i18n';
import { IconButton } from './button';
import { Card } from './layout';
import { Text } from './text';
import { RADIUS } from './theme';

interface StepperProps {
  value: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
  /** Room for the longest value, so that the arrows stay under the thumb. */
  valueWidth?: number;
}

export function Stepper({
  value,
  previousLabel,
  nextLabel,
  onStep,
  valueWidth,
}: StepperProps): ReactNode {
  return (
    <Card
      gap={0}
      align="center"
      justify="space-between"
      style={{ flexDirection: 'row', padding: 0, borderRadius: RADIUS.control, maxWidth: '100%' }}
    >
      <IconButton label={previousLabel} icon={ChevronLeft} onPress={() => onStep(-1)} />
      <Text variant="strong" align="center" aria-live="polite" style={{ minWidth: valueWidth }}>
        {value}
      </Text>
      <IconButton label={nextLabel} icon={ChevronRight} onPress={() => onStep(1)} />
    </Card>
  );
}

export function MonthPicker({
  month,
  onChange,
}: {
  month: Month;
  onChange: (month: Month) => void;
}): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Stepper
      value={useFormat().month(month)}
      valueWidth={132}
      previousLabel={t.previousMonth}
      nextLabel={t.nextMonth}
      onStep={(step) => onChange(addMonths(month, step))}
    />
  );
}
