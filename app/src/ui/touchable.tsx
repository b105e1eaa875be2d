import { useId, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { admitPress, noteTouch } from './double-tap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shows the press, and is a button unless given another role. */
export function Touchable({
  style,
  onPress,
  disabled,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  // A button whose words have changed, as from Start to End, is another control.
  const control = `${useId()} ${props['aria-label']}`;
  // In a browser only buttons answer the space bar by themselves.
  const keyboard = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault(): void }): void {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...keyboard}
      role={role}
      disabled={disabled}
      onTouchStart={noteTouch}
      onPress={(event) => {
        if (admitPress(control, event)) onPress();
      }}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
