import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../i18n';
import { Row, useColors, useIsWide } from '../ui';
import { strings } from './strings';
import { TabLinks, type TabsProps } from './tab-link';
import { useIsKeyboardOpen } from './use-is-keyboard-open';

export function TabBar({ tabs, current }: TabsProps): ReactNode {
  const t = useStrings(strings);
  const { card, line } = useColors();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  // It would ride on top of the keyboard, and take a small phone's last rows from the list.
  if (useIsKeyboardOpen()) return null;
  if (isWide || !tabs[0]?.tab) return <View style={{ height: bottom }} />;

  return (
    <View
      role="navigation"
      aria-label={t.sections}
      style={{
        backgroundColor: card,
        borderTopColor: line,
        borderTopWidth: 1,
        paddingBottom: bottom,
      }}
    >
      <Row role="tablist" gap={0}>
        <TabLinks tabs={tabs} current={current} place="bar" />
      </Row>
    </View>
  );
}
