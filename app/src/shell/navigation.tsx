import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { memo, useMemo, type ReactNode } from 'react';
import { admits, GoContext, useDevice, type Audience } from '../runtime';
import { useColors } from '../ui';
import * as features from './features';
import { HomeTabs } from './home-tabs';
import { ScreenBoundary } from './screen-boundary';
import { HOME, screenMapFor, type ScreenMap } from './screen-map';
import { BesideSideBar } from './side-bar';
import { usePlaces } from './use-places';

const APP_NAME = 'Shift Attendance';

export const Navigation = memo(function Navigation({
  audience,
}: {
  audience: Audience;
}): ReactNode {
  const { background } = useColors();

  const screens = useMemo(() => screenMapFor(audience), [audience]);
  const { go, isReady, container } = usePlaces(screens);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <GoContext value={go}>
      <NavigationContainer
        {...container}
        theme={theme}
        documentTitle={{
          formatter: (options) => [options?.title, APP_NAME].filter(Boolean).join(' · '),
        }}
      >
        <Screens screens={screens} />
      </NavigationContainer>
      {isReady &&
        admits('member', audience) &&
        Object.values(features).map(
          ({ Companion }, index) => Companion && <Companion key={index} />,
        )}
    </GoContext>
  );
});

const Screens = memo(function Screens({ screens }: { screens: ScreenMap }): ReactNode {
  const { Stack } = useDevice();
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
