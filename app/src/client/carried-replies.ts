import type { Me, RouteName, Today } from '@attendance/contract';
import { isRefusal } from './api-error';

/** The routes whose replies come inside Today's, and the field of each. */
const CARRIED = { getMe: 'me', getUnreadCounts: 'unread', getWebPushKey: 'webPush' } as const;

type Call = (name: RouteName) => Promise<unknown>;
type Refresh = (name: RouteName, fetch: () => Promise<unknown>) => Promise<unknown>;

/** The route to fetch for a reply. A member needs Today anyway, so it serves for all that it carries. */
export function sourceOf(name: RouteName, me: Me | undefined): RouteName {
  return name in CARRIED && me?.membership ? 'getToday' : name;
}

/** Keeps each part of Today's reply under its own route. */
export async function refreshToday(call: Call, refresh: Refresh): Promise<unknown> {
  const callToday = (): Promise<Today> => call('getToday') as Promise<Today>;
  const reply = callToday();

  /** The cache fetches again if the membership changed meanwhile, and must then get a newer reply. */
  function fetcher(take: (today: Promise<Today>) => Promise<unknown>): () => Promise<unknown> {
    const unused = [reply];
    return () => take(unused.pop() ?? callToday());
  }

  const carried = (Object.keys(CARRIED) as (keyof typeof CARRIED)[]).map((name) =>
    refresh(
      name,
      fetcher((today) =>
        today.then(
          (whole) => whole[CARRIED[name]] ?? call(name),
          // Someone who has left or moved is refused Today, and only their account says why.
          (error: unknown) =>
            name === 'getMe' && isRefusal(error) ? call(name) : Promise.reject(error),
        ),
      ),
    ),
  );
  const own = refresh(
    'getToday',
    fetcher(async (today) => ({
      ...(await today),
      me: undefined,
      unread: undefined,
      webPush: undefined,
    })),
  );
  await Promise.allSettled([...carried, own]);
  return own;
}
