import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FieldProps } from './field-frame';
import type { Glyph } from './icon';
import { ListRow } from './list-row';
import { RADIUS, useColors } from './theme';
import { Touchable } from './touchable';

interface ToggleProps extends FieldProps<boolean> {
  icon?: Glyph;
  disabled?: boolean;
}

/** A whole row that switches something on or off. */
export function Toggle({ label, hint, icon, value, onChange, disabled }: ToggleProps): ReactNode {
  const colors = useColors();
  const track = (
    <View
      style={[
        styles.track,
        {
          backgroundColor: value ? colors.primary : colors.outline,
          alignItems: value ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} subtitle={hint} icon={icon} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.round },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.round },
});
