import { matching, stampSharedTerms, zones, type ZoneRow } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase, WriteRequest } from '../../../feature';
import { found } from '../../../refusal';
import type { Services } from '../../../services';
import { nextRevision, watch, writeOnce } from '../../identity/writes';
import { readZone } from './list-zones';

export const updateZone: UseCase<'updateZone'> = async (services, request) => {
  await changeZone(services, request, request.params.id, request.body);
  return readZone(services.db, request.caller.companyId, request.params.id);
};

export const archiveZone: UseCase<'archiveZone'> = (services, request) =>
  changeZone(services, request, request.params.id, { archived: true });

function changeZone(
  services: Services,
  request: WriteRequest<MemberCaller>,
  id: string,
  changes: Partial<ZoneRow>,
): Promise<void> {
  const isZone = matching(zones, { companyId: request.caller.companyId, id, archived: false });
  return writeOnce(services, request, async (tx) => {
    await stampSharedTerms(tx, request.caller.companyId);
    const zone = found(await tx.select().from(zones).where(isZone).for('update'));
    await watch(tx, 'zone', zones, matching(zones, { companyId: zone.companyId, id }));
    await tx
      .update(zones)
      .set({ ...changes, revision: nextRevision(zone, request) })
      .where(isZone);
  });
}
