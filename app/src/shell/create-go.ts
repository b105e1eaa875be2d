import { CommonActions, StackActions, type NavigationContainerRef } from '@react-navigation/native';
import type { Go } from '../runtime';
import type { CarriedFilters } from './carry-filters';
import type { Linking, RootParams } from './linking';
import { HOME, type ScreenMap } from './screen-map';

interface GoParts {
  screens: ScreenMap;
  linking: Linking;
  filters: CarriedFilters;
  /** Told of each step that a browser's Back should undo. */
  onVisit: (name: string) => void;
}

export function createGo(
  navigator: NavigationContainerRef<RootParams>,
  { screens: { home }, linking, filters, onVisit }: GoParts,
): Go {
  const isHome = (name: string | undefined): boolean => home.some((screen) => screen.name === name);
  const isAtHome = (): boolean => isHome(navigator.getCurrentRoute()?.name);

  function open(name: string, given?: object): void {
    const params = filters.fill({ name, params: given });
    // From tab to tab the stack is left out, which saves drawing it twice.
    // `pop` returns to a screen that is open already, rather than piling up a second.
    const action =
      isHome(name) && !isAtHome()
        ? CommonActions.navigate(HOME, { screen: name, params }, { pop: true })
        : CommonActions.navigate(name, params, { pop: true });
    navigator.dispatch(action);
  }

  function to(name: string, params?: object): void {
    onVisit(name);
    open(name, params);
  }

  return {
    to,
    instead(name: string, params?: object) {
      if (isHome(name) || isAtHome()) open(name, params);
      else navigator.dispatch(StackActions.popTo(name, filters.fill({ name, params })));
    },
    toSection(name) {
      const state = navigator.getRootState();
      if (isHome(name) || !state) return to(name);
      onVisit(name);
      const section = state.routes.find((route) => route.name === name);
      const routes = [
        ...state.routes.slice(0, 1),
        { ...section, name, params: filters.fill({ name }) },
      ];
      navigator.dispatch({
        ...CommonActions.reset({ ...state, index: 1, routes }),
        target: state.key,
      });
    },
    toPath(path) {
      const screen = linking.screenAt(path);
      if (screen) to(screen.name, screen.params);
    },
    back() {
      if (navigator.canGoBack()) navigator.goBack();
    },
  };
}
