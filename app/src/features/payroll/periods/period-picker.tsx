import { addDays, daysBetween, rangeOfMonth } from '@attendance/domain/calendar';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '#i18n';
import { IconButton, MonthPicker, Row, Stepper } from '#ui';
import { RangeSheet } from './range-sheet';
import { strings } from './strings';
import type { ShownPeriod } from './use-period';

/** Steps by a month, or by the length of the range that was chosen. */
export function PeriodPicker({ period }: { period: ShownPeriod }): ReactNode {
  const t = useStrings(strings);
  const [isChoosing, setIsChoosing] = useState(false);
  const { query, from, to, label, show } = period;
  const length = daysBetween(from, to) + 1;

  return (
    <Row gap={0} style={{ maxWidth: '100%' }}>
      <View style={{ flexShrink: 1 }}>
        {query.month ? (
          <MonthPicker month={query.month} onChange={(month) => show(rangeOfMonth(month))} />
        ) : (
          <Stepper
            value={label}
            previousLabel={t.earlier}
            nextLabel={t.later}
            onStep={(step) =>
              show({ from: addDays(from, step * length), to: addDays(to, step * length) })
            }
          />
        )}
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
