import type { Cycle } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '#i18n';
import {
  Column,
  FieldFrame,
  RADIUS,
  Row,
  Text,
  TOUCH_SIZE,
  Touchable,
  useColors,
  type FieldProps,
} from '#ui';
import { nameDay } from './describe-days';

interface DayChipsProps extends FieldProps<number[]> {
  days: Cycle;
  /** The day being edited, which is always chosen. */
  fixed?: number;
}

export function DayChips({ days, fixed, value, onChange, label, error }: DayChipsProps): ReactNode {
  const format = useFormat();
  const colors = useColors();
  return (
    <FieldFrame label={label} error={error}>
      <Row role="group" aria-label={label} wrap gap={0} style={styles.grid}>
        {days.map((_, index) => {
          const { short, full } = nameDay(format, days, index);
          const isChosen = index === fixed || value.includes(index);
          const surface = isChosen
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: colors.outline };
          return (
            <Touchable
              key={index}
              role="checkbox"
              aria-label={full}
              aria-checked={isChosen}
              disabled={index === fixed}
              onPress={() =>
                onChange(isChosen ? value.filter((other) => other !== index) : [...value, index])
              }
              style={styles.cell}
            >
              <Column justify="center" style={[styles.chip, surface]}>
                <Text
                  variant="label"
                  maxFontSizeMultiplier={1.15}
                  align="center"
                  color={isChosen ? 'onPrimary' : 'text'}
                >
                  {short}
                </Text>
              </Column>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -2 },
  cell: { width: '14.28%', padding: 2 },
  chip: { minHeight: TOUCH_SIZE - 4, borderWidth: 1, borderRadius: RADIUS.control },
});
