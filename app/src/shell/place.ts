import type { NavigationState, PartialState } from '@react-navigation/native';
import { HOME } from './screen-map';

export interface OpenScreen {
  key?: string;
  name: string;
  params?: object;
}

/** Where someone is in the app, as plain data that a browser can store. */
export interface Place {
  homeKey?: string;
  tabs: OpenScreen[];
  /** The tab in view, and then each screen that is open on top of it. */
  trail: OpenScreen[];
}

export function placeOf(state: NavigationState | undefined): Place {
  const [home, ...stacked] = state?.routes ?? [];
  const bare = ({ key, name, params }: OpenScreen): OpenScreen => ({ key, name, params });
  const tabs = home?.state?.routes.map(bare) ?? [];
  const index = home?.state?.index ?? 0;
  return {
    homeKey: home?.key,
    tabs,
    trail: [...tabs.slice(index, index + 1), ...stacked.map(bare)],
  };
}

/** A screen whose key is in the place stays as it is, with its scroll and its text. */
export function stateOf({
  homeKey,
  tabs,
  trail: [tab, ...stacked],
}: Place): PartialState<NavigationState> {
  const index = tabs.findIndex(({ name }) => name === tab?.name);
  return {
    index: stacked.length,
    routes: [{ key: homeKey, name: HOME, state: { index, routes: tabs } }, ...stacked],
  };
}
