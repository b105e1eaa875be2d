import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { GoContext, MEMBERS, useDevice, type Audience } from '../runtime';
import { useColors } from '../ui';
import { createGo } from './create-go';
import { features } from './features';
import { linkingFor, type RootParams } from './linking';
import { ScreenBoundary, TabBoundary } from './screen-boundary';
import { HOME, screenMapFor } from './screen-map';
import { BesideSideBar } from './side-bar';
import { TabBar } from './tab-bar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const APP_NAME = 'Shift Attendance';

export const Navigation = memo(function Navigation({
  audience,
}: {
  audience: Audience;
}): ReactNode {
  const { links } = useDevice();
  const { background } = useColors();
  const navigator = useNavigationContainerRef<RootParams>();
  const [isReady, setIsReady] = useState(false);

  const screens = useMemo(() => screenMapFor(audience), [audience]);
  const linking = useMemo(() => linkingFor(screens, links), [screens, links]);
  const go = useMemo(() => createGo(navigator, screens, linking), [navigator, screens, linking]);

  return (
    <GoContext value={go}>
      <NavigationContainer
        ref={navigator}
        linking={linking}
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
        documentTitle={{
          formatter: (options) => [options?.title, APP_NAME].filter(Boolean).join(' · '),
        }}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          layout={({ state, children }) => (
            <BesideSideBar screens={screens} stack={state}>
              {children}
            </BesideSideBar>
          )}
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        >
          <Stack.Screen name={HOME}>
            {() => (
              <Tabs.Navigator
                backBehavior="fullHistory"
                screenOptions={{ headerShown: false }}
                screenLayout={({ children }) => <TabBoundary>{children}</TabBoundary>}
                tabBar={({ state }) => (
                  <TabBar tabs={screens.home} current={state.routes[state.index]?.name} />
                )}
              >
                {screens.home.map(({ name, component }) => (
                  <Tabs.Screen key={name} name={name} component={component} />
                ))}
              </Tabs.Navigator>
            )}
          </Stack.Screen>
          {screens.stacked.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      {isReady &&
        MEMBERS.includes(audience) &&
        features.map(({ Companion }, index) => Companion && <Companion key={index} />)}
    </GoContext>
  );
});
