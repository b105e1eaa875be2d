import type { Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { isNull, sql } from 'drizzle-orm';
import {
  inList,
  matching,
  members,
  teamSupervisors,
  type CompanyRow,
  type MemberRow,
  type Transaction,
} from '#db';
import { Refusal } from '../../../refusal';
import { withTimecards } from '../../clock/shifts';
import { issueInvite } from '../../company/invites';
import { revised } from '../../identity/writes';
import { revokeKeysOf } from '../../identity/api-keys';
import { endCalendarAddresses } from '../../scheduling/calendar';
import { closeEmployments } from './works-shifts';

export interface ChangeContext {
  /** The member who makes the change, or null for the server. */
  actorId: string | null;
  now: Instant;
}

interface Removal extends ChangeContext {
  /** When it took effect, if not now. */
  since?: Instant;
  /** A last day that is yet to come stands, and so does their pay until then. */
  keepsLastDay?: boolean;
  because?: MemberRow['inactiveBecause'];
}

/** Lock the company and the members first, and call `assertManagerStays` if one is a manager. */
export async function removeMembers(
  tx: Transaction,
  { id: companyId, timeZone }: CompanyRow,
  rows: readonly MemberRow[],
  removal: Removal,
): Promise<void> {
  if (rows.length === 0) return;
  const { actorId, now, since = now, keepsLastDay, because = null } = removal;
  const ids = rows.map(({ id }) => id);
  const day = wallClockOf(timeZone).dateAt(since);
  const lastDay = sql`coalesce(${members.leftOn}, ${day})`;
  await tx
    .update(members)
    .set({
      status: 'removed',
      leftOn: keepsLastDay
        ? lastDay
        : sql`if(${members.leftOn} < ${day}, ${members.leftOn}, ${day})`,
      inactiveSince: now,
      inactiveBecause: because,
      removedAt: actorId || because ? sql`if(${members.id} = ${actorId}, null, ${now})` : null,
      claimedAt: null,
      ...revised(members),
    })
    .where(matching(members, { companyId }, inList(members.id, ids)));
  await revokeKeysOf(tx, companyId, ids);
  await endCalendarAddresses(tx, companyId, ids);
  await stopSupervising(tx, companyId, ids);
  await closeEmployments(tx, companyId, rows, since);
  await endOpenShifts(tx, rows, removal);
  await issueInvite(tx, companyId, now);
}

export async function stopSupervising(
  tx: Transaction,
  companyId: string,
  ids: string[],
): Promise<void> {
  await tx
    .delete(teamSupervisors)
    .where(matching(teamSupervisors, { companyId }, inList(teamSupervisors.memberId, ids)));
}

export function endOpenShifts(
  tx: Transaction,
  rows: readonly MemberRow[],
  { actorId, now, since = now }: Removal,
): Promise<void> {
  const keys = rows.map(({ companyId, id }) => ({ companyId, memberId: id }));
  const actor = { kind: actorId ? 'member' : 'server', id: actorId } as const;
  return withTimecards(tx, keys, { now, since }, (cards) => {
    for (const card of cards) {
      const shift = card.openShift;
      if (!shift) continue;
      const end = { endAt: Math.max(since, shift.startAt), endMethod: 'manager' } as const;
      card.change(shift, end, { action: 'ended', actor });
    }
  });
}

/** Call it after a change. */
export async function assertManagerStays(tx: Transaction, companyId: string): Promise<void> {
  if (!(await hasStayingManager(tx, companyId))) throw new Refusal('sole_manager');
}

/** A manager with a last day does not count, since their access will end. */
export async function hasStayingManager(tx: Transaction, companyId: string): Promise<boolean> {
  const stays = matching(
    members,
    { companyId, role: 'manager', status: 'active' },
    isNull(members.leftOn),
  );
  return (await tx.$count(members, stays)) > 0;
}
