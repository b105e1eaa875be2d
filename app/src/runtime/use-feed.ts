import type { Input, Reply } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import { useEffect, useState } from 'react';
import useSWRInfinite from 'swr/infinite';
import type { InputArgs } from '../client';
import { useClient } from './app-context';
import { useQuery, type Query } from './use-query';

type FeedName =
  | 'listAnnouncements'
  | 'listIssues'
  | 'listAlerts'
  | 'listAuditEntries'
  | 'listLockChanges'
  | 'listOwnRequests';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Feed<Item> {
  /** The newest page, which is the one that is kept for offline use. */
  newest: Query<Page<Item>>;
  items: Item[];
  /** Undefined at the end of the list. */
  loadOlder: (() => void) | undefined;
  isLoadingOlder: boolean;
}

/** A paged list, newest first, that stays fresh however far it has been scrolled. */
export function useFeed<Name extends FeedName>(
  name: Name,
  { query }: Input<Name> & { query: object },
): Feed<Reply<Name>['items'][number]> {
  type FeedPage = Page<Reply<Name>['items'][number]>;
  const { api } = useClient();
  const inputAt = (cursor?: string) => [{ query: { ...query, cursor } }] as InputArgs<FeedName>;
  const newest = useQuery<FeedName>(name, ...inputAt(), {
    everyMs: 30 * SECOND,
  }) as Query<FeedPage>;

  const [wantsOlder, setWantsOlder] = useState(false);
  const {
    data = [],
    setSize,
    mutate,
    isValidating,
  } = useSWRInfinite(
    (_, previous: FeedPage | null) => {
      const cursor = (previous ?? newest.data)?.nextCursor;
      return wantsOlder && cursor ? { name, query, cursor } : null;
    },
    ({ cursor }) => api.call<FeedName>(name, ...inputAt(cursor)) as Promise<FeedPage>,
    { keepPreviousData: true, persistSize: true, revalidateFirstPage: false },
  );
  // Older pages are refreshed along with the newest, so a change far down the list shows too.
  useEffect(() => newest.cached.subscribe(() => void mutate()), [mutate, newest.cached]);

  const pages = newest.data?.nextCursor ? [newest.data, ...data] : [newest.data ?? []].flat();
  // While they are, an item may be on two pages at once.
  const byId = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));

  function loadOlder(): void {
    if (wantsOlder) void setSize(data.length + 1);
    setWantsOlder(true);
  }

  return {
    newest,
    items: [...byId.values()],
    loadOlder: pages.at(-1)?.nextCursor ? loadOlder : undefined,
    isLoadingOlder: isValidating,
  };
}
