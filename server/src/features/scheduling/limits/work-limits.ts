import { NO_LIMITS } from '@attendance/domain/limits';
import { eq } from 'drizzle-orm';
import { lockCompany, prepared, workLimits, type Queryable, type Slots } from '#db';
import type { UseCase } from '../../../feature';
import { nextRevision, watch, writeOnce } from '../../identity/writes';

const readRows = prepared((db, { companyId }: Slots<'companyId'>) =>
  db.select().from(workLimits).where(eq(workLimits.companyId, companyId)),
);

export async function readWorkLimits(
  db: Queryable,
  companyId: string,
): Promise<typeof workLimits.$inferSelect> {
  const [row] = await readRows(db, { companyId });
  return row ?? { ...NO_LIMITS, companyId, revision: 0 };
}

export const getWorkLimits: UseCase<'getWorkLimits'> = ({ db }, { caller }) =>
  readWorkLimits(db, caller.companyId);

export const setWorkLimits: UseCase<'setWorkLimits'> = async (services, request) => {
  const { companyId } = request.caller;
  await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, companyId);
    const revision = nextRevision(await readWorkLimits(tx, companyId), request);
    const row = { ...NO_LIMITS, ...request.body, revision };
    await watch(tx, 'work_limits', workLimits, eq(workLimits.companyId, companyId));
    await tx
      .insert(workLimits)
      .values({ ...row, companyId })
      .onDuplicateKeyUpdate({ set: row });
  });
  return readWorkLimits(services.db, companyId);
};
