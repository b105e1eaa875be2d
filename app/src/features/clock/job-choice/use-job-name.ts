import { useCallback } from 'react';
import { useQuery } from '#runtime';

/** Names a shift's job, archived or not. */
export function useJobName(): (jobId: string | null | undefined) => string | undefined {
  const jobs = useQuery('listJobs').data?.items;
  return useCallback((jobId) => jobs?.find(({ id }) => id === jobId)?.name, [jobs]);
}
