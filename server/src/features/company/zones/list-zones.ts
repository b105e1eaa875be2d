import { and, eq } from 'drizzle-orm';
import { inList, matching, prepared, zones, type Queryable, type Slots, type ZoneRow } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';

const readZones = prepared((db, { companyIds, archived }: Slots<'companyIds', 'archived'>) =>
  db
    .select()
    .from(zones)
    .where(and(inList(zones.companyId, companyIds), archived && eq(zones.archived, archived)))
    .orderBy(zones.companyId, zones.id),
);

export const listZones: UseCase<'listZones'> = async ({ db, mapStyleUrl }, { caller }) => ({
  mapStyleUrl,
  items: await zonesInUse(db, [caller.companyId]),
});

export function zonesInUse(db: Queryable, companyIds: string[]): Promise<ZoneRow[]> {
  return readZones(db, { companyIds, archived: false });
}

/** Archived ones too, since past shifts still name them. */
export function everyZoneOf(db: Queryable, companyId: string): Promise<ZoneRow[]> {
  return readZones(db, { companyIds: [companyId] });
}

export async function zoneNamesOf(
  db: Queryable,
  companyId: string,
): Promise<Map<string | null, string>> {
  return new Map((await everyZoneOf(db, companyId)).map(({ id, name }) => [id, name]));
}

export async function readZone(db: Queryable, companyId: string, id: string): Promise<ZoneRow> {
  return found(await db.select().from(zones).where(matching(zones, { companyId, id })));
}
