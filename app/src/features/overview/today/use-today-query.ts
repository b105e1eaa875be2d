import { MINUTE } from '@attendance/domain/calendar';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { refreshWork } from '#client';
import { useClient, useQuery, type Query } from '#runtime';

const PUNCHING_TABS = ['Today', 'Scan'];

/** Whether the screen last in view was one of them. It is undefined until one has been in view. */
let isHandedOver: boolean | undefined;

/** Read again on coming into view, but not on the way from Today to Scan and back, which is one visit. */
export function useTodayQuery(): Query<unknown> {
  const query = useQuery('getToday', undefined, { everyMs: MINUTE, isReadOnEntry: false });
  const navigation = useNavigation();
  const [wasMountedInView] = useState(() => navigation.isFocused());
  const { api } = useClient();

  useFocusEffect(
    useCallback(() => {
      // Opening the app has read it.
      if (!(isHandedOver ?? wasMountedInView)) void refreshWork(api);
      return () => {
        const tabs = navigation.getState();
        const next = navigation.getParent()?.isFocused() ? tabs?.routes[tabs.index]?.name : null;
        isHandedOver = PUNCHING_TABS.includes(next ?? '');
      };
    }, [api, navigation, wasMountedInView]),
  );
  return query;
}
