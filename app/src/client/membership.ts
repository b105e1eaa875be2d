import type { Me } from '@attendance/contract';
import { cacheKeyOf, type Api } from './api';
import type { Connection } from './connection';
import type { ReplyCache } from './reply-cache';

/** Changes whenever what the person may see does. */
export function membershipKeyOf({ company, membership }: Me): string {
  return [company?.id, membership?.id, membership?.role].join(' ');
}

/** What was fetched in one company or role is erased before the next one is shown or stored. */
export function bindCacheToMembership(
  api: Api,
  cache: ReplyCache,
  eraseCopies?: () => Promise<void>,
): void {
  const cachedMe = api.cached('getMe');
  let known: string | undefined;
  cachedMe.subscribe(() => {
    const before = known;
    const me = cachedMe.get()?.data;
    known = me && membershipKeyOf(me);
    if (!me || before === undefined || before === known) return;
    void Promise.allSettled([
      cache.keepOnly(cacheKeyOf('getMe')),
      eraseCopies?.(),
      me.membership && api.refresh('getToday'),
    ]);
  });
}

/** A change of role, or a removal, shows at the next request. */
export function followRole({ admitted }: Connection, api: Api): void {
  let isAsking = false;
  admitted.subscribe(() => {
    const known = api.cached('getMe').get()?.data.membership?.role;
    if (isAsking || !known || known === admitted.get().role) return;
    isAsking = true;
    void Promise.allSettled([api.refresh('getMe')]).then(() => (isAsking = false));
  });
}
