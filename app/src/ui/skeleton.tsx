import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { Card } from './layout';
import { RADIUS, useColors } from './theme';

const BAR_WIDTHS: DimensionValue[] = ['40%', '85%', '65%'];

export function Skeleton(): ReactNode {
  const { line } = useColors();
  return (
    <Card
      role="progressbar"
      aria-label={useStrings(commonStrings).loading}
      gap={16}
      style={{ paddingVertical: 24 }}
    >
      {BAR_WIDTHS.map((width, index) => (
        <View
          key={index}
          style={{ width, height: 16, borderRadius: RADIUS.round, backgroundColor: line }}
        />
      ))}
    </Card>
  );
}
