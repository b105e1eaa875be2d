import { matching, members } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { watch, writeOnce } from '../../identity/writes';
import { deleteMembers, hasRecords } from '../personal-data';
import { lockSeenMember } from './lock-seen-member';

export const deleteMember: UseCase<'deleteMember'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { companyId } = request.caller;
    const row = await lockSeenMember(tx, { companyId, memberId: request.params.id }, request);
    const absorbed = await tx
      .select({ id: members.id })
      .from(members)
      .where(matching(members, { companyId, linkedTo: row.id }));
    const ids = [row, ...absorbed].map(({ id }) => id);
    if (row.userId || (await hasRecords(tx, companyId, ids))) throw new Refusal('has_records');
    await watch(tx, 'member', members, matching(members, { companyId, id: row.id }));
    await deleteMembers(tx, companyId, ids);
  });
