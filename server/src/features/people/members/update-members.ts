import { wallClockOf } from '@attendance/domain/time-zones';
import { isNull } from 'drizzle-orm';
import { inList, lockCompany, matching, members } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { assertTeams } from '../../company/teams';
import { revised, watch, writeOnce } from '../../identity/writes';
import { assertManagerStays, removeMembers } from '../employment';
import { changeFromDate } from './apply-member-changes';
import { assertKeyKeepsRoles } from './assert-key-keeps-roles';

export const updateMembers: UseCase<'updateMembers'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { caller, body } = request;
    const { companyId } = caller;
    const now = services.clock();
    const company = await lockCompany(tx, companyId);
    const areNamed = matching(
      members,
      { companyId },
      inList(members.id, body.memberIds),
      isNull(members.linkedTo),
    );
    const rows = await tx
      .select()
      .from(members, { forceIndex: 'PRIMARY' })
      .where(areNamed)
      .for('update');
    if (rows.length < new Set(body.memberIds).size) throw new Refusal('not_found');
    if (rows.some(({ isErased }) => isErased)) throw new Refusal('account_deleted');

    for (const row of rows) assertKeyKeepsRoles(caller, row, body);
    await assertTeams(tx, companyId, [body.teamId]);
    await watch(tx, 'member', members, areNamed);
    await tx
      .update(members)
      .set({ teamId: body.teamId, ...revised(members) })
      .where(areNamed);
    await changeFromDate(tx, company, rows, body, wallClockOf(company.timeZone).dateAt(now));
    if (body.status !== 'removed') return;
    const active = rows.filter(({ isActive }) => isActive);
    await removeMembers(tx, company, active, { actorId: caller.memberId, now });
    await assertManagerStays(tx, companyId);
  });
