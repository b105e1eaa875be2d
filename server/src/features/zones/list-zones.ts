import { and, eq, inArray } from 'drizzle-orm';
import { zones, type Queryable, type ZoneRow } from '../../db';
import type { UseCase } from '../../feature';

export const listZones: UseCase<'listZones'> = async ({ db, mapStyleUrl }, { caller }) => ({
  mapStyleUrl,
  items: await zonesInUse(db, [caller.companyId]),
});

export function zonesInUse(db: Queryable, companyIds: string[]): Promise<ZoneRow[]> {
  return db
    .select()
    .from(zones)
    .where(and(inArray(zones.companyId, companyIds), eq(zones.archived, false)))
    .orderBy(zones.companyId, zones.id);
}
