import { and, eq } from 'drizzle-orm';
import { inList, prepared, zones, type Queryable, type ZoneRow } from '../../db';
import type { UseCase } from '../../feature';

const readZones = prepared((db) =>
  db
    .select()
    .from(zones)
    .where(and(inList(zones.companyId, 'companyIds'), eq(zones.archived, false)))
    .orderBy(zones.companyId, zones.id),
);

export const listZones: UseCase<'listZones'> = async ({ db, mapStyleUrl }, { caller }) => ({
  mapStyleUrl,
  items: await zonesInUse(db, [caller.companyId]),
});

export function zonesInUse(db: Queryable, companyIds: string[]): Promise<ZoneRow[]> {
  return readZones(db, { companyIds });
}
