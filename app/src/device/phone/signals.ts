import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from '../../client';
import type { Signal } from '../ports';

/** iOS calls an app inactive while one of its own prompts covers it. */
const isInView = (state: AppStateStatus): boolean => state === 'active' || state === 'inactive';

export function followForeground(): Signal<boolean> {
  const foreground = createStore(isInView(AppState.currentState));
  AppState.addEventListener('change', (state) => foreground.set(isInView(state)));
  return foreground;
}

export function followNetwork(foreground: Signal<boolean>): Signal<boolean> {
  const online = createStore(true);
  // Left alone, NetInfo polls a Google address. The API's own replies say whether it is in reach.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.set(isConnected !== false));
  // iOS tells a suspended app of no change.
  foreground.subscribe(() => foreground.get() && void NetInfo.refresh());
  return online;
}
