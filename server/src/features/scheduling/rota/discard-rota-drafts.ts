import { lockCompany } from '#db';
import type { UseCase } from '../../../feature';
import { narrowedToTeam } from '../../company/teams';
import { writeOnce } from '../../identity/writes';
import { loadRota, saveDrafts } from '../schedules';

export const discardRotaDrafts: UseCase<'discardRotaDrafts'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { caller } = request;
    const { from, to, teamId } = request.body;
    const company = await lockCompany(tx, caller.companyId);
    const reach = teamId ? await narrowedToTeam(tx, caller.reach, teamId) : caller.reach;
    const { drafts } = await loadRota(tx, company, { from, to }, reach.memberIds);
    await saveDrafts(
      tx,
      company,
      drafts.map(({ memberId, date }) => ({ memberId, date })),
    );
  });
