import {
  companyRead,
  matching,
  ofCompany,
  zones,
  type CompanySlots,
  type Queryable,
  type ZoneRow,
} from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';

const readZonesOf = companyRead((db, which: CompanySlots) =>
  db
    .select()
    .from(zones)
    .where(ofCompany(which, zones.companyId))
    .orderBy(zones.companyId, zones.id),
);

export const listZones: UseCase<'listZones'> = async ({ db, mapStyleUrl }, { caller }) => ({
  mapStyleUrl,
  items: await zonesInUse(db, caller.companyId),
});

export async function zonesInUse(db: Queryable, companyId: string): Promise<ZoneRow[]> {
  return (await everyZoneOf(db, companyId)).filter(({ archived }) => !archived);
}

/** Archived ones too, since past shifts still name them. */
export function everyZoneOf(db: Queryable, companyId: string): Promise<ZoneRow[]> {
  return readZonesOf(db, { companyId });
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
