import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useStrings } from '../i18n';
import { useMembership, type ScreenName } from '../runtime';
import { Column, Row, SideBarContext, Text, useColors, useIsWide } from '../ui';
import { HOME, type NamedScreen, type ScreenMap } from './screen-map';
import { strings } from './strings';
import { TabLinks, type TabsProps } from './tab-link';

interface BesideSideBarProps {
  screens: ScreenMap;
  stack: NavigationState;
  children: ReactNode;
}

/** No tabs on a phone, but listed for whoever may open them. Each has a `tab` for its icon and label. */
const DESK_ONLY: string[] = ['Rota', 'Timesheets', 'Review', 'Reports'] satisfies ScreenName[];

/** A tab that is not named here comes first. */
const DESK_ORDER: string[] = [
  'Live',
  'Rota',
  'Timesheets',
  'Review',
  'Team',
  'Reports',
  'Inbox',
  'Messages',
  'Setup',
  'Settings',
] satisfies ScreenName[];

const NO_NAMES: string[] = [];

const sectionsOf = ({ home, stacked }: ScreenMap): NamedScreen[] =>
  [...home, ...stacked.filter(({ name }) => DESK_ONLY.includes(name))].sort(
    (a, b) => DESK_ORDER.indexOf(a.name) - DESK_ORDER.indexOf(b.name),
  );

/** On a desk the sections stand at the side, and stay there while other screens open. */
export function BesideSideBar({ screens, stack, children }: BesideSideBarProps): ReactNode {
  const { home, stacked } = screens;
  const sections = useMemo(() => sectionsOf(screens), [screens]);
  const names = useMemo(() => sections.map(({ name }) => name), [sections]);
  const trail = stack.routes.map((route) =>
    route.name === HOME ? (getFocusedRouteNameFromRoute(route) ?? home[0]?.name) : route.name,
  );
  const top = stacked.find(({ name }) => name === trail.at(-1));
  const isShown = useIsWide() && home[0]?.tab && !top?.fullScreen;

  return (
    <Row gap={0} align="stretch" grow>
      {isShown && (
        <SideBar tabs={sections} current={trail.findLast((name) => name && names.includes(name))} />
      )}
      <Column grow>
        <SideBarContext value={isShown ? names : NO_NAMES}>{children}</SideBarContext>
      </Column>
    </Row>
  );
}

function SideBar(props: TabsProps): ReactNode {
  const t = useStrings(strings);
  const { card, line } = useColors();
  return (
    <Column
      role="navigation"
      aria-label={t.sections}
      style={{
        width: 220,
        padding: 12,
        backgroundColor: card,
        borderRightColor: line,
        borderRightWidth: 1,
      }}
    >
      <Text variant="figure" numberOfLines={3} style={{ margin: 12, fontWeight: '700' }}>
        {useMembership().company.name}
      </Text>
      <Column role="tablist" gap={2}>
        <TabLinks {...props} place="side" />
      </Column>
    </Column>
  );
}
