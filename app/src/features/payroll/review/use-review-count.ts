import { MINUTE } from '@attendance/domain/calendar';
import { useQuery } from '#runtime';

export function useReviewCount(): number {
  return useQuery('getReviewCounts', undefined, { everyMs: MINUTE }).data?.total ?? 0;
}
