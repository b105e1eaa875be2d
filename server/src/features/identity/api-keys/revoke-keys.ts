import { eq, type SQL } from 'drizzle-orm';
import { apiKeys, inList, lockCompany, matching, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { recordRows, writeOnce } from '../writes';
import { isLive } from './key-token';

export const revokeApiKey: UseCase<'revokeApiKey'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { id } = await lockCompany(tx, request.caller.companyId);
    found(await revoke(tx, id, eq(apiKeys.id, request.params.id)));
  });

/** For members who stop being managers, so that becoming one again revives nothing. Lock the company first. */
export async function revokeKeysOf(
  tx: Transaction,
  companyId: string,
  makerIds: readonly string[],
): Promise<void> {
  await revoke(tx, companyId, inList(apiKeys.makerId, makerIds));
}

async function revoke(tx: Transaction, companyId: string, which: SQL): Promise<object[]> {
  const areThey = matching(apiKeys, { companyId }, isLive, which);
  // Not their names, which must be erasable: the log looks those up.
  const keys = await tx
    .select({ companyId: apiKeys.companyId, id: apiKeys.id })
    .from(apiKeys)
    .where(areThey);
  if (keys.length > 0) await tx.update(apiKeys).set({ tokenHash: null }).where(areThey);
  recordRows(tx, 'api_key', { key: ['id'], before: keys, after: [] });
  return keys;
}
