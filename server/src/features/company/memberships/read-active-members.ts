import { inList, matching, members, type MemberRow, type Queryable } from '#db';
import { paced } from '../../../pacing/paced';

export async function readActiveMembers(
  db: Queryable,
  companyId: string,
  memberIds?: string[],
): Promise<AsyncIterable<Pick<MemberRow, 'id' | 'displayName'>>> {
  return paced(
    await db
      .select({ id: members.id, displayName: members.displayName })
      .from(members)
      .where(
        matching(
          members,
          { companyId, status: 'active' },
          memberIds && inList(members.id, memberIds),
        ),
      ),
  );
}
