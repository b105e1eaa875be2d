import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  memo,
  startTransition,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useClient } from '../runtime';
import { ScreenBoundary } from './screen-boundary';
import type { NamedScreen } from './screen-map';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator();

/** How long the tab in view has the device to itself, before the others are drawn behind it. */
const HEAD_START_MS = 500;

export const HomeTabs = memo(function HomeTabs({ tabs }: { tabs: NamedScreen[] }): ReactNode {
  const lazy = useHeadStart();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false, lazy }}
      screenLayout={layOutTab}
      tabBar={({ state }) => <TabBar tabs={tabs} current={state.routes[state.index]?.name} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
});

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

function layOutTab({ children }: { children: ReactNode }): ReactElement {
  return (
    <HiddenUnlessFocused>
      <ScreenBoundary>{children}</ScreenBoundary>
    </HiddenUnlessFocused>
  );
}

/** A browser keeps the other tabs on the page, where the keyboard would still reach them. */
function HiddenUnlessFocused({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.tab, !useIsFocused() && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  // Unlike `display`, this keeps a tab's layout, so coming back to it measures nothing again.
  hidden: Platform.select<object>({ web: { contentVisibility: 'hidden' }, default: {} }),
});
