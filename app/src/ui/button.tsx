import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { RADIUS, TOUCH_SIZE, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

const LOOKS = {
  primary: { ink: 'onPrimary', ground: 'primary' },
  soft: { ink: 'primary', ground: 'primarySoft' },
  plain: { ink: 'primary', ground: null },
  danger: { ink: 'error', ground: 'errorSoft' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: Glyph;
  look?: keyof typeof LOOKS;
  /** For a button in a row or a card, rather than a screen's main one. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  look = 'primary',
  compact,
  busy,
  disabled,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ink, ground } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        ground && { backgroundColor: colors[ground] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={compact ? 20 : 22} />
      )}
      <Text variant={compact ? 'strong' : 'heading'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: Glyph;
  color?: ColorName;
}

export function IconButton({ label, icon, color, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={styles.square}>
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    maxWidth: '100%',
  },
  compact: { minHeight: TOUCH_SIZE, gap: 8, borderRadius: RADIUS.control },
  square: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
