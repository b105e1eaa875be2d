import { memo, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../i18n';
import { nextPaint, useGo, type ScreenDefinition } from '../runtime';
import { Icon, NARROW_TEXT_SCALE, RADIUS, Text, Touchable, TOUCH_SIZE, useColors } from '../ui';
import type { NamedScreen } from './screen-map';
import { strings } from './strings';

export interface TabsProps {
  tabs: NamedScreen[];
  current: string | undefined;
}

type TabPlace = 'bar' | 'side';

export function TabLinks({ tabs, current, place }: TabsProps & { place: TabPlace }): ReactNode {
  const go = useGo();
  const [tapped, setTapped] = useState<string>();

  // Drawing a screen can take a slow phone several frames, so the tab lights up in one of its own.
  const open = useCallback(
    async (screen: string) => {
      setTapped(screen);
      await nextPaint();
      go.toSection(screen);
      setTapped(undefined);
    },
    [go],
  );

  return tabs.map(
    ({ name, tab }) =>
      tab && (
        <TabLink
          key={name}
          {...tab}
          screen={name}
          onOpen={open}
          isCurrent={name === (tapped ?? current)}
          place={place}
        />
      ),
  );
}

type TabLinkProps = NonNullable<ScreenDefinition['tab']> & {
  screen: string;
  onOpen: (screen: string) => unknown;
  isCurrent: boolean;
  place: TabPlace;
};

const useNoBadge = (): number => 0;

const TabLink = memo(function TabLink({
  icon,
  label,
  useBadge = useNoBadge,
  screen,
  onOpen,
  isCurrent,
  place,
}: TabLinkProps): ReactNode {
  const t = useStrings(strings);
  const name = useStrings(label);
  const colors = useColors();
  const count = useBadge();
  const ink = isCurrent ? 'primary' : 'muted';
  const isInBar = place === 'bar';

  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      aria-label={count > 0 ? t.withNew(name, count) : name}
      onPress={() => onOpen(screen)}
      style={[styles[place], isCurrent && !isInBar && { backgroundColor: colors.primarySoft }]}
    >
      <Icon glyph={icon} color={ink} size={isInBar ? 24 : 20} />
      <Text
        variant={isInBar ? 'tiny' : 'body'}
        color={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isInBar ? NARROW_TEXT_SCALE : undefined}
        style={[isCurrent && styles.current, !isInBar && styles.sideLabel]}
      >
        {name}
      </Text>
      {count > 0 && (
        <View
          style={[styles.badge, isInBar && styles.overIcon, { backgroundColor: colors.attention }]}
        >
          <Text
            variant="tiny"
            color="onPrimary"
            maxFontSizeMultiplier={NARROW_TEXT_SCALE}
            style={styles.current}
          >
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexGrow: 1,
    flexBasis: TOUCH_SIZE,
    alignItems: 'center',
    gap: 3,
    paddingTop: 9,
    paddingBottom: 11,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  sideLabel: { flex: 1 },
  current: { fontWeight: '600' },
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
  },
  overIcon: { position: 'absolute', top: 4, left: '56%' },
});
