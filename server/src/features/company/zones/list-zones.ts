import { and, eq } from 'drizzle-orm';
import {
  companyRead,
  inList,
  matching,
  ofCompany,
  prepared,
  zones,
  type CompanySlots,
  type Queryable,
  type Slots,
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

const readZones = prepared((db, { companyIds }: Slots<'companyIds'>) =>
  db
    .select()
    .from(zones)
    .where(and(inList(zones.companyId, companyIds), eq(zones.archived, false)))
    .orderBy(zones.companyId, zones.id),
);

export const listZones: UseCase<'listZones'> = async ({ db, mapStyleUrl }, { caller }) => ({
  mapStyleUrl,
  items: await zonesInUse(db, [caller.companyId]),
});

export function zonesInUse(db: Queryable, companyIds: string[]): Promise<ZoneRow[]> {
  return readZones(db, { companyIds });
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
