import { isInForce, may, type Leave } from '@attendance/contract';
import { eq, isNull, ne } from 'drizzle-orm';
import { leaveRecords, matching, members, readCompany, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { assertInReach, isMember } from '../../company/memberships';
import { showLeave } from '../../scheduling/leave';
import { isLeaveInForce } from '../../scheduling/schedules';
import { readLeaveType } from '../../terms/leave-types';
import { countLeave } from './count-leave';
import { nameSome } from './some-people';

export const getLeave: UseCase<'getLeave'> = async ({ db, clock }, { caller, params }) => {
  const { companyId } = caller;
  const leave = await showLeave(db, companyId, params.id);
  assertInReach(caller, leave.memberId);
  const bare = { ...leave, count: null, othersOff: null, othersAsking: null };
  if (!isInForce(leave)) return bare;

  const [company, type] = await Promise.all([
    readCompany(db, companyId),
    readLeaveType(db, companyId, leave.typeId),
  ]);
  const count = await countLeave(db, company, { ...leave, type, isApproved: true }, clock());
  if (!may(caller, 'rota.change', leave.memberId)) return { ...bare, count };

  const others = await readTeamsLeave(db, companyId, leave);
  const whose = (status: Leave['status']): string[] =>
    others.flatMap((other) => (other.status === status ? other.memberId : []));
  return {
    ...leave,
    count,
    othersOff: await nameSome(db, companyId, whose('approved')),
    othersAsking: await nameSome(db, companyId, whose('open')),
  };
};

/** People with no team are one another's. */
async function readTeamsLeave(
  db: Queryable,
  companyId: string,
  { memberId, from, to }: Leave,
): Promise<Pick<Leave, 'memberId' | 'status'>[]> {
  const { teamId } = found(
    await db
      .select({ teamId: members.teamId })
      .from(members)
      .where(isMember({ companyId, memberId })),
  );
  const isTeammate = matching(
    members,
    { companyId, id: leaveRecords.memberId, status: 'active' },
    ne(members.id, memberId),
    teamId ? eq(members.teamId, teamId) : isNull(members.teamId),
  );
  return db
    .select({ memberId: members.id, status: leaveRecords.status })
    .from(leaveRecords, { forceIndex: 'by_end' })
    .innerJoin(members, isTeammate)
    .where(isLeaveInForce({ companyId, from, to }));
}
