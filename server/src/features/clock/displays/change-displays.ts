import { MAX_DISPLAYS } from '@attendance/contract';
import { floorToMinute } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { displays, inTransaction, lockCompany, newId, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { assertFound, found, Refusal } from '../../../refusal';
import { zonesInUse } from '../../company/zones';
import { isDisplay, lockDisplay } from './display-row';

export const addDisplay: UseCase<'addDisplay'> = ({ db, clock }, { caller: { companyId }, body }) =>
  inTransaction(db, async (tx) => {
    await lockCompany(tx, companyId);
    await assertZoneInUse(tx, companyId, body.zoneId);
    if ((await tx.$count(displays, eq(displays.companyId, companyId))) >= MAX_DISPLAYS)
      throw new Refusal('too_many_displays');

    const now = clock();
    const id = newId(now);
    const contact = { inContactUntil: floorToMinute(now), outages: [] };
    await tx.insert(displays).values({ ...body, ...contact, companyId, id });
    return { id };
  });

export const updateDisplay: UseCase<'updateDisplay'> = ({ db }, { caller, params, body }) =>
  inTransaction(db, async (tx) => {
    const key = { companyId: caller.companyId, displayId: params.id };
    const before = await lockDisplay(tx, key);
    const { name, zoneId, kiosk } = { ...before, ...body };
    if (zoneId !== before.zoneId) await assertZoneInUse(tx, caller.companyId, zoneId);
    await tx.update(displays).set({ name, zoneId, kiosk }).where(isDisplay(key));
  });

export const revokeDisplay: UseCase<'revokeDisplay'> = async ({ db }, { caller, params }) => {
  await db
    .delete(displays)
    .where(isDisplay({ companyId: caller.companyId, displayId: params.id }))
    .then(assertFound);
};

async function assertZoneInUse(db: Queryable, companyId: string, zoneId: string): Promise<void> {
  found((await zonesInUse(db, [companyId])).filter(({ id }) => id === zoneId));
}
