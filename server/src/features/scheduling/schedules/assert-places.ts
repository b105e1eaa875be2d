import type { Block } from '@attendance/domain/schedules';
import type { Queryable } from '#db';
import { Refusal } from '../../../refusal';
import { everyZoneOf } from '../../company/zones';
import { loadJobs } from '../../terms/jobs';

/** Archived zones and jobs pass, so that a day which names one can still be changed. */
export async function assertPlaces(
  db: Queryable,
  companyId: string,
  blocks: readonly Block[],
): Promise<void> {
  for (const [field, load] of [
    ['zoneId', everyZoneOf],
    ['jobId', loadJobs],
  ] as const) {
    const named = new Set(blocks.flatMap((block) => block[field] ?? []));
    if (named.size > 0) for (const { id } of await load(db, companyId)) named.delete(id);
    if (named.size > 0)
      throw new Refusal('not_found', { detail: `A block has an unknown ${field}` });
  }
}
