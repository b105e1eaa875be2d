import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame, type FieldProps } from './field-frame';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, TOUCH_SIZE, useColors } from './theme';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  /** Not shown, but found by a search. */
  keywords?: readonly string[];
}

export interface ChoiceProps<Value> extends FieldProps<Value> {
  options: readonly Option<Value>[];
}

/** One of a few short options, all in sight. For many or long ones, use `Select`. */
export function Choice<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <FieldFrame {...frame}>
      <Row role="radiogroup" aria-label={frame.label} wrap gap={8}>
        {options.map((option) => {
          const isChosen = option.value === value;
          const surface = {
            backgroundColor: isChosen ? colors.primary : colors.card,
            borderColor: isChosen ? colors.primary : colors.line,
          };
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.chip, surface]}
            >
              <Text variant="strong" color={isChosen ? 'onPrimary' : 'text'} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
