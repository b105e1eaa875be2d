import { may, scopeOf } from '@attendance/contract';
import type { PushRow } from '#db';
import type { Recipient } from './recipients';

export function isInAudience(
  { companyId, audience, memberId, teamId }: PushRow,
  recipient: Recipient,
): boolean {
  if (recipient.companyId !== companyId) return false;
  const isNamed = recipient.memberId === memberId;
  if (audience === 'member') return isNamed;
  // It was made for them while they oversaw others, and goes out only if they still do.
  if (audience === 'manager') return isNamed && may(recipient, 'shifts.review');
  if (isNamed) return false;

  const supervisesTeam = teamId !== null && recipient.supervises.includes(teamId);
  if (audience === 'other_members') return !teamId || recipient.teamId === teamId || supervisesTeam;
  const overseesAll = scopeOf(recipient.role, 'shifts.review') === 'company';
  if (audience === 'other_managers') return overseesAll;
  return supervisesTeam || (overseesAll && recipient.followsAllTeams);
}
