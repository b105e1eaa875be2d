import { MAX_DISPLAYS } from '@attendance/contract';
import { floorToMinute } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { displays, lockCompany, newId, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { found, Refusal } from '../../../refusal';
import { zonesInUse } from '../../company/zones';
import { assertSeen, nextRevision, record, watch, writeOnce } from '../../identity/writes';
import { isDisplay, lockDisplay } from './display-row';

export const addDisplay: UseCase<'addDisplay'> = async (services, request) => {
  const { body } = request;
  const { companyId } = request.caller;
  const added = await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, companyId);
    await assertZoneInUse(tx, companyId, body.zoneId);
    if ((await tx.$count(displays, eq(displays.companyId, companyId))) >= MAX_DISPLAYS)
      throw new Refusal('too_many_displays');

    const now = services.clock();
    const id = newId(now);
    const contact = { inContactUntil: floorToMinute(now), outages: [] };
    await tx.insert(displays).values({ ...body, ...contact, companyId, id });
    record(tx, 'display', { ...body, companyId, id });
    return id;
  });
  return { id: added };
};

export const updateDisplay: UseCase<'updateDisplay'> = (services, request) => {
  const { caller, params, body } = request;
  return writeOnce(services, request, async (tx) => {
    const key = { companyId: caller.companyId, displayId: params.id };
    const before = await lockDisplay(tx, key);
    const revision = nextRevision(before, request);
    const { name, zoneId, kiosk } = { ...before, ...body };
    if (zoneId !== before.zoneId) await assertZoneInUse(tx, caller.companyId, zoneId);
    await watch(tx, 'display', displays, isDisplay(key));
    await tx.update(displays).set({ name, zoneId, kiosk, revision }).where(isDisplay(key));
  });
};

export const revokeDisplay: UseCase<'revokeDisplay'> = (services, request) => {
  const { caller, params } = request;
  return writeOnce(services, request, async (tx) => {
    const key = { companyId: caller.companyId, displayId: params.id };
    assertSeen(await lockDisplay(tx, key), request);
    await watch(tx, 'display', displays, isDisplay(key));
    await tx.delete(displays).where(isDisplay(key));
  });
};

async function assertZoneInUse(db: Queryable, companyId: string, zoneId: string): Promise<void> {
  found((await zonesInUse(db, companyId)).filter(({ id }) => id === zoneId));
}
