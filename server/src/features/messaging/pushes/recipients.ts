import type { Language, Role } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { joinedInOrder, members, pushDevices, sessions, users, type Queryable } from '#db';
import type { MemberKey } from '../../../callers';
import type { PushToken } from '../../../ports/push-sender';
import type { PushService } from '../../../ports/push-services';
import { supervisedTeams } from '../../company/teams';

/** A device on which an active member is signed in. */
export interface Recipient extends MemberKey {
  role: Role;
  teamId: string | null;
  supervises: string[];
  followsAllTeams: boolean;
  language: Language;
  sessionHash: string;
  service: PushService;
  token: PushToken;
}

export function isLiveSessionOfDevice(now: Instant): SQL | undefined {
  return and(eq(sessions.tokenHash, pushDevices.sessionHash), gt(sessions.expiresAt, now));
}

/** Each step has its index, since MySQL reads all of a table that its statistics still take for small. */
const INDEXES = {
  members: { members: 'PRIMARY', devices: 'by_user' },
  devices: { members: 'one_active_membership', devices: 'PRIMARY' },
};

/** @param start Those whom `which` names. */
export async function findRecipients(
  db: Queryable,
  start: keyof typeof INDEXES,
  which: SQL | undefined,
  now: Instant,
): Promise<Recipient[]> {
  const rows = await db
    .select({
      companyId: start === 'members' ? joinedInOrder(members.companyId) : members.companyId,
      memberId: members.id,
      role: members.role,
      teamId: members.teamId,
      followsAllTeams: members.followsAllTeams,
      language: users.language,
      sessionHash: pushDevices.sessionHash,
      service: pushDevices.service,
      token: { platform: pushDevices.platform, value: pushDevices.token },
    })
    .from(members, { forceIndex: INDEXES[start].members })
    .innerJoin(pushDevices, eq(pushDevices.userId, members.userId), {
      forceIndex: INDEXES[start].devices,
    })
    .innerJoin(sessions, isLiveSessionOfDevice(now), { forceIndex: 'PRIMARY' })
    .innerJoin(users, eq(users.id, members.userId), { forceIndex: 'PRIMARY' })
    .where(and(eq(members.isActive, 1), which));
  const teamsOf = await supervisedTeams(
    db,
    rows.map(({ companyId }) => companyId),
  );
  return rows.map((row) => ({ ...row, supervises: teamsOf.get(row.memberId) ?? [] }));
}
