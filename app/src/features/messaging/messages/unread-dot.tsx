import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '#i18n';
import { RADIUS, useColors } from '#ui';
import { strings } from './strings';

export function UnreadDot(): ReactNode {
  const t = useStrings(strings);
  const backgroundColor = useColors().attention;
  return (
    <View
      accessible
      role="img"
      aria-label={t.unread}
      style={{ width: 10, height: 10, borderRadius: RADIUS.round, backgroundColor }}
    />
  );
}
