import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, TOUCH_SIZE, useColors } from './theme';

export interface FieldProps<Value> {
  label: string;
  /** For a field whose place says what it is. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  value: Value;
  onChange: (value: Value) => void;
}

type FieldFrameProps = Omit<FieldProps<never>, 'value' | 'onChange'> & { children: ReactNode };

export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <Column gap={6}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? (
        <Text variant="caption" color="error" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

export function useFieldBox(error: string | undefined): ViewStyle {
  const colors = useColors();
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE + 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: error ? colors.error : colors.outline,
    backgroundColor: colors.card,
  };
}
