import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, TONES, useColors, type Tone } from './theme';

interface PillProps {
  label: string;
  tone?: Tone;
  /** Marks something that is going on now. */
  dot?: boolean;
}

export function Pill({ label, tone = 'primary', dot }: PillProps): ReactNode {
  const colors = useColors();
  const { ink, ground } = TONES[tone];
  return (
    <Row
      gap={6}
      style={{
        backgroundColor: colors[ground],
        borderRadius: RADIUS.round,
        paddingHorizontal: 10,
        paddingVertical: 3,
        flexShrink: 1,
      }}
    >
      {dot && (
        <View
          style={{ width: 9, height: 9, borderRadius: RADIUS.round, backgroundColor: colors[ink] }}
        />
      )}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Row>
  );
}
