import { MAX_API_KEYS, may } from '@attendance/contract';
import { apiKeys, lockCompany, matching, members, newId } from '#db';
import type { UseCase } from '../../../feature';
import { hashToken } from '../../../lib/secrets';
import { Refusal } from '../../../refusal';
import { record, writeOnce } from '../writes';
import { isLive, newKeyToken } from './key-token';

export const createApiKey: UseCase<'createApiKey'> = async (services, request) => {
  const { companyId, memberId: makerId } = request.caller;
  const token = newKeyToken();

  const id = await writeOnce(services, request, async (tx) => {
    await lockCompany(tx, companyId);
    // A demotion that held the lock first has revoked the maker's keys, and would miss this one.
    const [maker] = await tx
      .select()
      .from(members)
      .where(matching(members, { companyId, id: makerId, isActive: 1 }));
    if (!maker || !may(maker, 'keys.manage')) throw new Refusal('forbidden');
    if ((await tx.$count(apiKeys, matching(apiKeys, { companyId }, isLive))) >= MAX_API_KEYS)
      throw new Refusal('too_many_api_keys', { detail: `A company has at most ${MAX_API_KEYS}.` });

    const createdAt = services.clock();
    const key = { companyId, id: newId(createdAt), role: request.body.role };
    await tx
      .insert(apiKeys)
      .values({ ...request.body, ...key, makerId, createdAt, tokenHash: hashToken(token) });
    record(tx, 'api_key', key);
    return key.id;
  });
  return { id, token: request.write?.isRepeat ? null : token };
};
