import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { RADIUS, TONES, type Tone } from './theme';
import { useGrounds } from './themed-styles';

interface PillProps {
  label: string;
  tone?: Tone;
  /** Marks something that is going on now. */
  dot?: boolean;
}

export function Pill({ label, tone = 'primary', dot }: PillProps): ReactNode {
  const grounds = useGrounds();
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.pill, grounds[ground]]}>
      {dot && <View style={[styles.dot, grounds[ink]]} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    borderRadius: RADIUS.round,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  dot: { width: 9, height: 9, borderRadius: RADIUS.round },
});
