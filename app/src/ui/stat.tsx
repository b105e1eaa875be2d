import type { ReactNode } from 'react';
import { Card } from './layout';
import { Text } from './text';
import { useTextScale, type ColorName } from './theme';

interface StatProps {
  label: string;
  value: string;
  color?: ColorName;
}

/** One figure in a card. Several share a `<Row wrap>`. */
export function Stat({ label, value, color }: StatProps): ReactNode {
  const scale = useTextScale();
  return (
    <Card
      gap={0}
      justify="space-between"
      style={{
        flexGrow: 1,
        flexBasis: Math.max(136, 13 * value.length * scale + 34),
        maxWidth: '100%',
        alignSelf: 'stretch',
      }}
    >
      <Text variant="caption">{label}</Text>
      <Text variant="figure" color={color}>
        {value}
      </Text>
    </Card>
  );
}
