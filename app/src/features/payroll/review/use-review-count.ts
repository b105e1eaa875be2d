import { MINUTE } from '@attendance/domain/calendar';
import { useQuery } from '#runtime';

export function useReviewCount(teamId?: string): number {
  return useQuery('getReviewCounts', { query: { teamId } }, { everyMs: MINUTE }).data?.total ?? 0;
}
