import type { Block } from '@attendance/domain/schedules';
import { useQuery } from '#runtime';

/** A block's job and site, as "Barista · Pier". It is empty where the block names neither. */
export function usePlaceOf(): (block: Pick<Block, 'jobId' | 'zoneId'>) => string {
  const jobs = useQuery('listJobs').data?.items;
  const zones = useQuery('listZones').data?.items;
  return ({ jobId, zoneId }) =>
    [jobs?.find(({ id }) => id === jobId), zones?.find(({ id }) => id === zoneId)]
      .flatMap((named) => named?.name ?? [])
      .join(' · ');
}
