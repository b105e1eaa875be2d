import { wallClockOf } from '@attendance/domain/time-zones';
import { isNull } from 'drizzle-orm';
import { inList, lockCompany, matching, members } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { assertTeams } from '../../company/teams';
import { assertSeen, revised, watch, writeOnce } from '../../identity/writes';
import { assertManagerStays, removeMembers } from '../employment';
import { changeFromDate } from './apply-member-changes';
import { assertKeyKeepsRoles } from './assert-key-keeps-roles';

/** Reading more whole rows in one go would keep punches waiting. */
const MEMBERS_AT_ONCE = 250;

export const updateMembers: UseCase<'updateMembers'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { caller, body } = request;
    const { companyId } = caller;
    const now = services.clock();
    const company = await lockCompany(tx, companyId);
    const today = wallClockOf(company.timeZone).dateAt(now);
    await assertTeams(tx, companyId, [body.teamId]);

    const seen = new Map(body.memberIds.map((id, index) => [id, body.revisions?.[index]]));
    const waiting = [...seen.keys()].sort();
    while (waiting.length > 0) {
      const ids = waiting.splice(0, MEMBERS_AT_ONCE);
      const areNamed = matching(
        members,
        { companyId },
        inList(members.id, ids),
        isNull(members.linkedTo),
      );
      const rows = await tx
        .select()
        .from(members, { forceIndex: 'PRIMARY' })
        .where(areNamed)
        .for('update');
      if (rows.length < ids.length) throw new Refusal('not_found');
      for (const row of rows) {
        if (row.isErased) throw new Refusal('account_deleted');
        assertKeyKeepsRoles(caller, row, body);
        assertSeen(row, { revision: seen.get(row.id) });
      }

      await watch(tx, 'member', members, areNamed);
      await tx
        .update(members)
        .set({ teamId: body.teamId, ...revised(members) })
        .where(areNamed);
      await changeFromDate(tx, company, rows, body, today);
      const leavers = rows.filter(({ isActive }) => isActive && body.status === 'removed');
      await removeMembers(tx, company, leavers, { actorId: caller.memberId, now });
    }
    if (body.status === 'removed') await assertManagerStays(tx, companyId);
  });
