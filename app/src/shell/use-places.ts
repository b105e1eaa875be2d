import { useNavigationContainerRef, type NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ComponentProps } from 'react';
import { createStore } from '../client';
import { useDevice, type Go } from '../runtime';
import { carryFilters } from './carry-filters';
import { createGo } from './create-go';
import { entryOf, followHistory, placeInHistory } from './follow-history';
import { linkingFor, type RootParams } from './linking';
import { placeOf, stateOf } from './place';
import type { ScreenMap } from './screen-map';

interface Places {
  go: Go;
  isReady: boolean;
  container: Omit<ComponentProps<typeof NavigationContainer<RootParams>>, 'children'>;
}

/** Ties the screens to links and, in a browser, to its address and history. */
export function usePlaces(screens: ScreenMap): Places {
  const { links, history } = useDevice();
  const navigator = useNavigationContainerRef<RootParams>();
  const [isReady, setIsReady] = useState(false);

  const { go, linking, filters, visited, openedAt, initialState } = useMemo(() => {
    const parts = {
      screens,
      linking: linkingFor(screens, links),
      filters: carryFilters(screens),
      visited: createStore<string | undefined>(undefined),
    };
    return {
      ...parts,
      go: createGo(navigator, { ...parts, onVisit: parts.visited.set }),
      openedAt: history && entryOf(history),
      initialState: history && stateOf(placeInHistory(history, parts.linking)),
    };
  }, [navigator, screens, links, history]);

  useEffect(() => {
    if (!isReady || !history || !openedAt) return undefined;
    return followHistory(history, navigator, linking, visited, openedAt);
  }, [isReady, history, navigator, linking, visited, openedAt]);

  const followFilters = (): void => filters.follow(placeOf(navigator.getRootState()));

  return {
    go,
    isReady,
    container: {
      ref: navigator,
      initialState,
      linking: history ? undefined : linking.options,
      onStateChange: followFilters,
      onReady() {
        followFilters();
        setIsReady(true);
      },
    },
  };
}
