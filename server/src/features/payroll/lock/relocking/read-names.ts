import { inList, matching, members, type Queryable } from '#db';
import { paced } from '../../../../pacing/paced';
import { sortByName } from '../../../company/memberships';

export async function* readNames(
  db: Queryable,
  companyId: string,
  memberIds: readonly string[],
): AsyncGenerator<{ id: string; displayName: string }> {
  const people = await db
    .select({ id: members.id, displayName: members.displayName })
    .from(members)
    .where(matching(members, { companyId }, inList(members.id, memberIds)));
  yield* paced(await sortByName(people));
}
