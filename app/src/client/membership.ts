import type { Me } from '@attendance/contract';
import type { Device } from '../device/ports';
import { cacheKeyOf, type Api } from './api';
import type { ReplyCache } from './reply-cache';

/** Changes whenever what the person may see does. */
export function membershipKeyOf({ company, membership }: Me): string {
  return [company?.id, membership?.id, membership?.role].join(' ');
}

/** What was fetched in one company or role is erased before the next one is shown or stored. */
export function bindCacheToMembership({ files }: Device, api: Api, cache: ReplyCache): void {
  const cachedMe = api.cached('getMe');
  let known: string | undefined;
  cachedMe.subscribe(() => {
    const before = known;
    const me = cachedMe.get()?.data;
    known = me && membershipKeyOf(me);
    if (!me || before === undefined || before === known) return;
    void Promise.allSettled([
      cache.keepOnly(cacheKeyOf('getMe')),
      files.eraseCopies?.(),
      me.membership && api.refresh('getToday'),
    ]);
  });
}
