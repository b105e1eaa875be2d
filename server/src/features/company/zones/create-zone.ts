import { MAX_ZONES } from '@attendance/contract';
import { inTransaction, lockCompany, newId, zones } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { zonesInUse } from './list-zones';

export const createZone: UseCase<'createZone'> = ({ db, clock }, { caller: { companyId }, body }) =>
  inTransaction(db, async (tx) => {
    await lockCompany(tx, companyId);
    if ((await zonesInUse(tx, [companyId])).length >= MAX_ZONES)
      throw new Refusal('too_many_zones');
    const zone = { ...body, companyId, id: newId(clock()) };
    await tx.insert(zones).values(zone);
    return zone;
  });
