import { useNavigation, useRoute } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings, useStrings } from '../i18n';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { GUTTER, useIsWide } from './theme';

const MAX_WIDTHS = { narrow: 480, reading: 720, full: 1200, desk: undefined };

/** The names of the screens that the side bar lists, while there is one. They need no Back. */
export const SideBarContext = createContext<readonly string[]>([]);

export interface ScreenFrameProps {
  title: string;
  /** A short line above the title. */
  eyebrow?: string;
  /** What narrows a screen at a desk, straight after its title. */
  tools?: ReactNode;
  /** Beside the title, or under it where there is no room. */
  actions?: ReactNode;
  /** The main actions, which stay under the thumb. */
  footer?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
}

export function usePageStyle(width: ScreenFrameProps['width'] = 'reading'): ViewStyle {
  return {
    width: '100%',
    maxWidth: MAX_WIDTHS[width],
    alignSelf: 'center',
    paddingHorizontal: useIsWide() && width !== 'desk' ? 2 * GUTTER : GUTTER,
  };
}

/** The header, with Back where there is somewhere to go back to, and the footer. */
export function ScreenFrame({
  title,
  eyebrow,
  tools,
  actions,
  footer,
  width,
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactNode {
  const t = useStrings(commonStrings);
  const page = usePageStyle(width);
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const isInSideBar = useContext(SideBarContext).includes(name);
  const siblings = navigation.getState();
  const isTab = siblings?.type === 'tab';
  const hasBack = !isTab && !isInSideBar && siblings?.routes[0]?.key !== key;

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View role="main" style={[styles.screen, !isTab && { paddingBottom: bottom }]}>
      <Row
        wrap
        justify="space-between"
        style={[
          page,
          styles.header,
          isWide && (width === 'desk' ? styles.deskHeader : styles.wideHeader),
        ]}
      >
        <Row gap={0} style={[styles.titles, hasBack && styles.withBack]}>
          {hasBack && <IconButton label={t.back} icon={ArrowLeft} onPress={navigation.goBack} />}
          <Column gap={0} style={styles.shrink}>
            {eyebrow ? <Text variant="caption">{eyebrow}</Text> : null}
            <Text
              variant={hasBack && !isWide ? 'figure' : 'title'}
              role="heading"
              maxFontSizeMultiplier={1.6}
            >
              {title}
            </Text>
          </Column>
        </Row>
        {tools && (
          <Row wrap gap={8} style={styles.tools}>
            {tools}
          </Row>
        )}
        {actions}
      </Row>
      {children}
      {footer && <Column style={[page, styles.footer]}>{footer}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingTop: 16, paddingBottom: 8, rowGap: 8 },
  wideHeader: { paddingTop: 28, paddingBottom: 12 },
  deskHeader: { paddingTop: 10, paddingBottom: 8 },
  tools: { flex: 1, minWidth: 280 },
  titles: { minHeight: 48, maxWidth: '100%' },
  withBack: { marginLeft: -12 },
  shrink: { flexShrink: 1 },
  footer: { paddingVertical: 12 },
});
