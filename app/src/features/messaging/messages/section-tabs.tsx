import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '#i18n';
import { Row, Text, TOUCH_SIZE, Touchable, useColors } from '#ui';
import { strings } from './strings';
import { UnreadDot } from './unread-dot';
import { useUnreadCounts, type Section } from './use-unread-counts';

interface SectionTabsProps {
  sections: readonly Section[];
  current: Section;
  onChoose: (section: Section) => void;
}

export function SectionTabs({ sections, current, onChoose }: SectionTabsProps): ReactNode {
  const t = useStrings(strings);
  const { primary, line } = useColors();
  const counts = useUnreadCounts();

  return (
    <Row role="tablist" wrap gap={0}>
      {sections.map((section) => {
        const isCurrent = section === current;
        return (
          <Touchable
            key={section}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => onChoose(section)}
            style={[styles.tab, { borderColor: isCurrent ? primary : line }]}
          >
            <Text variant="strong" color={isCurrent ? 'primary' : 'muted'}>
              {t.sections[section]}
            </Text>
            {counts[section] > 0 && <UnreadDot />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 4,
    borderBottomWidth: 2,
  },
});
