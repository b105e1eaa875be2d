import type { Reply } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import { useQuery } from '#runtime';

type UnreadCounts = Reply<'getUnreadCounts'>;

export type Section = keyof UnreadCounts;

const NONE: UnreadCounts = { announcements: 0, issues: 0, alerts: 0 };

export function useUnreadCounts(): UnreadCounts {
  return useQuery('getUnreadCounts', undefined, { everyMs: MINUTE }).data ?? NONE;
}

export function useUnreadTotal(): number {
  const { announcements, issues, alerts } = useUnreadCounts();
  return announcements + issues + alerts;
}
