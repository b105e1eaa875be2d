import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useClient } from '../runtime';
import { ScreenBoundary } from './screen-boundary';
import type { NamedScreen } from './screen-map';
import { TabBar } from './tab-bar';

/** How long the tab in view has the device to itself, before the others are drawn behind it. */
const HEAD_START_MS = 500;

export const HomeTabs = memo(function HomeTabs({ tabs }: { tabs: NamedScreen[] }): ReactNode {
  return (
    <Tabs.Navigator tabs={tabs}>
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
});

/** The library's bottom tabs would bring a bar, headers and animation, all unused, to the first page. */
function TabNavigator({ tabs, children }: { tabs: NamedScreen[]; children: ReactNode }): ReactNode {
  const { state, descriptors, render } = useNavigationBuilder(TabRouter, {
    children,
    backBehavior: 'fullHistory',
    screenLayout: ({ children: screen }) => <ScreenBoundary>{screen}</ScreenBoundary>,
  });
  const hasHeadStart = useHeadStart();
  return render(
    <View style={styles.tabs}>
      <View style={styles.tabs}>
        {state.routes.map(({ key }, index) => (
          <Tab key={key} isInView={index === state.index} isWanted={!hasHeadStart}>
            {descriptors[key]?.render()}
          </Tab>
        ))}
      </View>
      <TabBar tabs={tabs} current={state.routes[state.index]?.name} />
    </View>,
  );
}

const Tabs = createNavigatorFactory(TabNavigator)();

function useHeadStart(): boolean {
  const { connection } = useClient();
  const [isOn, setIsOn] = useState(true);
  useEffect(() => {
    if (!isOn) return undefined;
    // Not offline, since a browser may never ask again for code that it once failed to load.
    const timer = setInterval(
      () => connection.get() === 'online' && startTransition(() => setIsOn(false)),
      HEAD_START_MS,
    );
    return () => clearInterval(timer);
  }, [connection, isOn]);
  return isOn;
}

interface TabProps {
  isInView: boolean;
  isWanted: boolean;
  children: ReactNode;
}

/** Once drawn it stays, out of reach of touch, the keyboard and a screen reader while another is in view. */
function Tab({ isInView, isWanted, children }: TabProps): ReactNode {
  const [isDrawn, setIsDrawn] = useState(false);
  if (!isDrawn && (isInView || isWanted)) setIsDrawn(true);
  return (
    <View aria-hidden={!isInView} style={[StyleSheet.absoluteFill, !isInView && styles.hidden]}>
      {isDrawn && children}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  hidden: Platform.select<object>({
    // Unlike `display`, this keeps a tab's layout, so coming back to it measures nothing again.
    web: { contentVisibility: 'hidden', pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
