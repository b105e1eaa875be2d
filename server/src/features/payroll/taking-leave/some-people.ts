import { MAX_NAMED_ON_LEAVE, type SomePeople } from '@attendance/contract';
import { inList, matching, members, type Queryable } from '#db';
import { sortByName } from '../../company/memberships';

export async function nameSome(
  db: Queryable,
  companyId: string,
  memberIds: readonly string[],
): Promise<SomePeople> {
  const ids = [...new Set(memberIds)];
  const first = await db
    .select({ id: members.id, displayName: members.displayName })
    .from(members)
    .where(matching(members, { companyId }, inList(members.id, ids.slice(0, MAX_NAMED_ON_LEAVE))));
  return {
    count: ids.length,
    names: (await sortByName(first)).map(({ displayName }) => displayName),
  };
}
