import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { Device } from '../device/ports';
import { HOME, type NamedScreen, type ScreenMap } from './screen-map';

export type RootParams = { [HOME]: NavigatorScreenParams<ParamListBase> };
export type Linking = LinkingOptions<RootParams>;

const pathsOf = (screens: NamedScreen[]): Record<string, string> =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

export function linkingFor(
  { home, stacked }: ScreenMap,
  { prefixes, basePath }: Device['links'],
): Linking {
  return {
    prefixes,
    // With home beneath it, a screen opened by its link has somewhere to go back to.
    config: {
      initialRouteName: HOME,
      screens: { [HOME]: { screens: pathsOf(home) }, ...pathsOf(stacked) },
    },
    getStateFromPath: (path, config) => getStateFromPath(path.slice(basePath.length), config),
    getPathFromState: (state, config) => basePath + getPathFromState(state, config),
  };
}
