import { lockCompany, matching, members } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { lockMember } from '../../company/memberships';
import { assertSeen, writeOnce } from '../../identity/writes';
import { deleteMembers, hasRecords } from '../personal-data';

export const deleteMember: UseCase<'deleteMember'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { companyId } = request.caller;
    await lockCompany(tx, companyId);
    const row = await lockMember(tx, { companyId, memberId: request.params.id });
    assertSeen(row, request);
    const absorbed = await tx
      .select({ id: members.id })
      .from(members)
      .where(matching(members, { companyId, linkedTo: row.id }));
    const ids = [row, ...absorbed].map(({ id }) => id);
    if (row.userId || (await hasRecords(tx, companyId, ids))) throw new Refusal('has_records');
    await deleteMembers(tx, companyId, ids);
  });
