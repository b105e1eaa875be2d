import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStrings } from '../i18n';
import { useMembership } from '../runtime';
import { Column, Row, Text, useColors, useIsWide } from '../ui';
import type { ScreenMap } from './screen-map';
import { strings } from './strings';
import { TabLinks, type TabsProps } from './tab-link';

interface BesideSideBarProps {
  screens: ScreenMap;
  stack: NavigationState;
  children: ReactNode;
}

/** On a desk the tabs stand at the side, and stay there while other screens open. */
export function BesideSideBar({
  screens: { home, stacked },
  stack,
  children,
}: BesideSideBarProps): ReactNode {
  const [homeRoute] = stack.routes;
  const top = stacked.find(({ name }) => name === stack.routes[stack.index]?.name);
  const isShown = useIsWide() && home[0]?.tab && !top?.fullScreen;
  return (
    <Row gap={0} align="stretch" grow>
      {isShown && homeRoute && (
        <SideBar tabs={home} current={getFocusedRouteNameFromRoute(homeRoute) ?? home[0]?.name} />
      )}
      <Column grow>{children}</Column>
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
