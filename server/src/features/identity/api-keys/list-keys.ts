import { isoOrNull, toIso } from '@attendance/domain/calendar';
import { apiKeys, matching, members } from '#db';
import type { UseCase } from '../../../feature';
import { isItsMaker, isLive } from './key-token';

export const listApiKeys: UseCase<'listApiKeys'> = async ({ db }, { caller: { companyId } }) => {
  const rows = await db
    .select({ key: apiKeys, makerName: members.displayName })
    .from(apiKeys)
    .innerJoin(members, isItsMaker)
    .where(matching(apiKeys, { companyId }, isLive))
    .orderBy(apiKeys.id);
  return {
    items: rows.map(({ key: { id, name, role, createdAt, lastUsedAt }, makerName }) => ({
      id,
      name: name ?? '',
      role,
      makerName,
      createdAt: toIso(createdAt),
      lastUsedAt: isoOrNull(lastUsedAt),
    })),
  };
};
