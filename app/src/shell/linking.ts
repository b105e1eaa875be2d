import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { Device } from '../device/ports';
import { stateOf, type OpenScreen, type Place } from './place';
import { HOME, type NamedScreen, type ScreenMap } from './screen-map';

export type RootParams = { [HOME]: NavigatorScreenParams<ParamListBase> };

export interface Linking {
  /** For a phone, where React Navigation opens links by itself. */
  options: LinkingOptions<RootParams>;
  /** The screen at a path inside the app, such as `/team`. */
  screenAt(path: string): OpenScreen | undefined;
  /** The screen at an address with its parents beneath it, or else the first tab. */
  placeAt(address: string): Place;
  addressOf(place: Place): string;
  /** False for a place that was stored for someone with other screens. */
  canOpen(place: Place): boolean;
}

const pathsOf = (screens: NamedScreen[]): Record<string, string> =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export function linkingFor(
  { home, stacked }: ScreenMap,
  { prefixes, basePath }: Device['links'],
): Linking {
  const [tabPaths, stackedPaths] = [pathsOf(home), pathsOf(stacked)];
  const config: LinkingOptions<RootParams>['config'] = {
    initialRouteName: HOME,
    screens: { [HOME]: { screens: tabPaths }, ...stackedPaths },
  };
  const isTab = ({ name }: OpenScreen): boolean => name in tabPaths;

  function screenAt(path: string): OpenScreen | undefined {
    const state = getStateFromPath(path, config);
    const route = state && findFocusedRoute(state);
    return route && route.name !== HOME ? { name: route.name, params: route.params } : undefined;
  }

  /** `/team/7/rates` lies on `/team/7`, which lies on `/team`. */
  function trailTo(path: string): OpenScreen[] {
    if (!path) return home.slice(0, 1).map(({ name }) => ({ name }));
    const screen = screenAt(path);
    if (screen && isTab(screen)) return [screen];
    const parentPath = stacked.find(({ name }) => name === screen?.name)?.parentPath;
    const beneath = trailTo(parentPath ?? path.replace(/\/?[^/?]*\/?(\?.*)?$/, ''));
    return screen ? [...beneath, screen] : beneath;
  }

  function placeAt(address: string): Place {
    try {
      const path = address.slice(basePath.length);
      const trail = trailTo(screenAt(path) ? path : '');
      return { tabs: trail.slice(0, 1), trail };
    } catch {
      // A link that was cut short in the middle of an escape.
      return placeAt('');
    }
  }

  return {
    options: {
      prefixes,
      config,
      getStateFromPath: (path) => screenAt(path) && stateOf(placeAt(path)),
    },
    screenAt,
    placeAt,
    addressOf: (place) => basePath + getPathFromState(stateOf(place), config),
    canOpen: ({ tabs, trail }) =>
      tabs.every(isTab) && trail.slice(1).every(({ name }) => name in stackedPaths),
  };
}
