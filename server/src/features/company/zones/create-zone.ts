import { MAX_ZONES } from '@attendance/contract';
import { lockCompany, newId, stampSharedTerms, zones } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { record, writeOnce } from '../../identity/writes';
import { readZone, zonesInUse } from './list-zones';

export const createZone: UseCase<'createZone'> = async (services, request) => {
  const { body } = request;
  const { companyId } = request.caller;
  const id = await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, companyId);
    if ((await zonesInUse(tx, companyId)).length >= MAX_ZONES) throw new Refusal('too_many_zones');
    const zone = { ...body, companyId, id: newId(services.clock()) };
    await stampSharedTerms(tx, companyId);
    await tx.insert(zones).values(zone);
    record(tx, 'zone', zone);
    return zone.id;
  });
  return readZone(services.db, companyId, id);
};
