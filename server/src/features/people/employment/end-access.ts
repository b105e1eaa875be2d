import {
  addDays,
  HOUR,
  MINUTE,
  toIso,
  type Instant,
  type LocalDate,
} from '@attendance/domain/calendar';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { wallClockOf } from '@attendance/domain/time-zones';
import { lt, ne } from 'drizzle-orm';
import {
  inList,
  lockCompany,
  matching,
  members,
  readCompany,
  type CompanyRow,
  type Transaction,
} from '#db';
import type { Membership } from '../../../callers';
import type { Job } from '../../../feature';
import type { Services } from '../../../services';
import { withTimecards, type Timecard } from '../../clock/shifts';
import { findActiveMembership } from '../../company/memberships';
import { revised, watch } from '../../identity/writes';
import { changeAsServer } from '../../company/audit';
import { revokeKeysOf } from '../../identity/api-keys';
import { hasStayingManager, removeMembers, stopSupervising } from './remove-members';

const LONGEST_BREAK = 2 * HOUR;

/** No time zone has reached a later one. */
const latestDateAt = (now: Instant): LocalDate => toIso(now + 14 * HOUR).slice(0, 10);

/** For leavers who send no request of their own. */
export const endAccessJob: Job = {
  name: 'end-access-of-leavers',
  everyMs: MINUTE,
  async run(services) {
    const leaving = await services.db
      .selectDistinct({ companyId: members.companyId, leftOn: members.leftOn })
      .from(members)
      .where(
        matching(members, { isActive: 1 }, lt(members.leftOn, latestDateAt(services.clock()))),
      );
    for (const leaver of leaving) await endAccessIfPast(services, leaver);
  },
};

/** Until a last day draws near, this costs no more than reading the membership. */
export async function findCurrentMembership(
  services: Services,
  userId: string,
  justRead?: Membership | null,
): Promise<Membership | undefined> {
  const membership =
    justRead === undefined ? await findActiveMembership(services, userId) : (justRead ?? undefined);
  const isPast = membership?.leftOn && (await endAccessIfPast(services, membership));
  return isPast ? findActiveMembership(services, userId) : membership;
}

/** Whether that last day has passed. */
export async function endAccessIfPast(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { companyId, leftOn }: Pick<Membership, 'companyId' | 'leftOn'>,
): Promise<boolean> {
  const now = clock();
  if (!leftOn || leftOn >= latestDateAt(now)) return false;
  if (leftOn >= wallClockOf((await readCompany(db, companyId)).timeZone).dateAt(now)) return false;
  await changeAsServer(db, 'member.changed', now, async (tx) =>
    endAccess(tx, await lockCompany(tx, companyId), now),
  );
  return true;
}

/**
 * Removes everyone whose last day has passed. Whoever is still working that day's night stays, as an
 * employee, so that they can clock out. Lock the company first.
 */
export async function endAccess(tx: Transaction, company: CompanyRow, now: Instant): Promise<void> {
  const companyId = company.id;
  const today = wallClockOf(company.timeZone).dateAt(now);
  // A company can be restored without the manager who was to stay, and must not then lose its last.
  const mayGo = (await hasStayingManager(tx, companyId)) ? undefined : ne(members.role, 'manager');
  const leavers = await tx
    .select()
    .from(members)
    .where(matching(members, { companyId, isActive: 1 }, lt(members.leftOn, today), mayGo));
  if (leavers.length === 0) return;

  const areLeaving = inList(
    members.id,
    leavers.map(({ id }) => id),
  );
  await watch(tx, 'member', members, matching(members, { companyId }, areLeaving));
  const keys = leavers.map(({ id }) => ({ companyId, memberId: id }));
  const atWork = await withTimecards(
    tx,
    keys,
    { now, since: now - MAX_OPEN_SHIFT - LONGEST_BREAK },
    (cards) => cards.filter(isOnLastNight).map(({ member }) => member.memberId),
  );
  await revokeKeysOf(tx, companyId, atWork);
  await stopSupervising(tx, companyId, atWork);
  await tx
    .update(members)
    .set({ role: 'employee', ...revised(members) })
    .where(
      matching(members, { companyId }, inList(members.id, atWork), ne(members.role, 'employee')),
    );
  const gone = leavers.filter(({ id }) => !atWork.includes(id));
  await removeMembers(tx, company, gone, { actorId: null, now, because: 'last_day_passed' });
}

function isOnLastNight({ member, company, shifts, now }: Timecard): boolean {
  const midnight = member.leftOn
    ? wallClockOf(company.timeZone).startOf(addDays(member.leftOn, 1))
    : 0;
  if (now >= midnight + MAX_OPEN_SHIFT) return false;
  let goesOnUntil = 0;
  for (const { startAt, endAt, endMethod } of shifts.sort((a, b) => a.startAt - b.startAt)) {
    if (startAt >= Math.max(midnight, goesOnUntil)) return false;
    goesOnUntil = (endAt ?? Infinity) + (endMethod === 'break' ? LONGEST_BREAK : 0);
  }
  return now < goesOnUntil;
}
