import { inTransaction, matching, zones, type Database, type ZoneRow } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';

export const updateZone: UseCase<'updateZone'> = ({ db }, { caller, params, body }) =>
  changeZone(db, caller.companyId, params.id, body);

export const archiveZone: UseCase<'archiveZone'> = async ({ db }, { caller, params }) => {
  await changeZone(db, caller.companyId, params.id, { archived: true });
};

function changeZone(
  db: Database,
  companyId: string,
  id: string,
  changes: Partial<ZoneRow>,
): Promise<ZoneRow> {
  const isZone = matching(zones, { companyId, id, archived: false });
  return inTransaction(db, async (tx) => {
    const zone = {
      ...found(await tx.select().from(zones).where(isZone).for('update')),
      ...changes,
    };
    await tx.update(zones).set(zone).where(isZone);
    return zone;
  });
}
