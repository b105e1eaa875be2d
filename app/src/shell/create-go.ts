import {
  CommonActions,
  findFocusedRoute,
  getStateFromPath,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { Go } from '../runtime';
import type { Linking, RootParams } from './linking';
import { HOME, type ScreenMap } from './screen-map';

export function createGo(
  navigator: NavigationContainerRef<RootParams>,
  { home }: ScreenMap,
  linking: Linking,
): Go {
  const isHome = (name: string | undefined): boolean => home.some((screen) => screen.name === name);
  const isAtHome = (): boolean => isHome(navigator.getCurrentRoute()?.name);

  function to(name: string, params?: object): void {
    // From tab to tab the stack is left out, which saves drawing it twice.
    // `pop` returns to a screen that is open already, rather than piling up a second.
    const action =
      isHome(name) && !isAtHome()
        ? CommonActions.navigate(HOME, { screen: name, params }, { pop: true })
        : CommonActions.navigate(name, params, { pop: true });
    navigator.dispatch(action);
  }

  return {
    to,
    instead(name: string, params?: object) {
      if (isHome(name) || isAtHome()) to(name, params);
      else navigator.dispatch(StackActions.popTo(name, params));
    },
    toPath(path) {
      const state = getStateFromPath(path, linking.config);
      const route = state && findFocusedRoute(state);
      if (route) to(route.name, route.params);
    },
    back() {
      if (navigator.canGoBack()) navigator.goBack();
    },
  };
}
