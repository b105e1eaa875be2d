import { between } from 'drizzle-orm';
import { lockCompany, matching, rotaDrafts } from '#db';
import type { UseCase } from '../../../feature';
import { isInReach } from '../../company/memberships';
import { narrowedToTeam } from '../../company/teams';
import { writeOnce } from '../../identity/writes';
import { publishOpenShifts } from '../cover';
import { assertDaysSeen, loadRota, publishDays } from '../schedules';

export const publishRota: UseCase<'publishRota'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { caller } = request;
    const { from, to, teamId, days: seen, withUnseen, trimOverlaps } = request.body;
    const company = await lockCompany(tx, caller.companyId);
    const reach = teamId ? await narrowedToTeam(tx, caller.reach, teamId) : caller.reach;
    const now = services.clock();

    if (seen) await assertDaysSeen(tx, company.id, seen);
    const named =
      seen && !withUnseen ? new Set(seen.map(({ memberId, date }) => memberId + date)) : undefined;
    const { drafts } = await loadRota(tx, company, { from, to }, reach.memberIds);
    const days = drafts.filter(({ memberId, date }) => named?.has(memberId + date) ?? true);
    await publishDays(tx, company, days, { now, actorId: caller.memberId, trimOverlaps });
    await publishOpenShifts(tx, company, caller, { reach, range: { from, to } }, now);

    // Those that are left have come to change nothing, and must not come back to life.
    const { memberId, date } = rotaDrafts;
    if (days.length === drafts.length)
      await tx
        .delete(rotaDrafts)
        .where(
          matching(
            rotaDrafts,
            { companyId: company.id },
            between(date, from, to),
            isInReach(memberId, reach),
          ),
        );
  });
