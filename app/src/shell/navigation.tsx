import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { admits, GoContext, useDevice, type Audience } from '../runtime';
import { useColors } from '../ui';
import { createGo } from './create-go';
import * as features from './features';
import { HomeTabs } from './home-tabs';
import { linkingFor, type RootParams } from './linking';
import { ScreenBoundary } from './screen-boundary';
import { HOME, screenMapFor, type ScreenMap } from './screen-map';
import { BesideSideBar } from './side-bar';

const Stack = createNativeStackNavigator();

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
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <GoContext value={go}>
      <NavigationContainer
        ref={navigator}
        linking={linking}
        theme={theme}
        documentTitle={{
          formatter: (options) => [options?.title, APP_NAME].filter(Boolean).join(' · '),
        }}
        onReady={() => setIsReady(true)}
      >
        <ScreenStack screens={screens} />
      </NavigationContainer>
      {isReady &&
        admits('member', audience) &&
        Object.values(features).map(
          ({ Companion }, index) => Companion && <Companion key={index} />,
        )}
    </GoContext>
  );
});

const ScreenStack = memo(function ScreenStack({ screens }: { screens: ScreenMap }): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <BesideSideBar screens={screens} stack={state}>
          {children}
        </BesideSideBar>
      )}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      <Stack.Screen name={HOME}>{() => <HomeTabs tabs={screens.home} />}</Stack.Screen>
      {screens.stacked.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
});
