import type { Reply } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import { useQuery } from '#runtime';

type UnreadCounts = Reply<'getUnreadCounts'>;

export type Section = keyof UnreadCounts;

const NONE: UnreadCounts = { announcements: 0, issues: 0, alerts: 0 };

export function useUnreadCounts({ isReadOnEntry = true } = {}): UnreadCounts {
  return useQuery('getUnreadCounts', undefined, { everyMs: MINUTE, isReadOnEntry }).data ?? NONE;
}

/** For a tab's badge, which is drawn just after opening the app has read the counts. */
export function useUnreadTotal(): number {
  const { announcements, issues, alerts } = useUnreadCounts({ isReadOnEntry: false });
  return announcements + issues + alerts;
}
