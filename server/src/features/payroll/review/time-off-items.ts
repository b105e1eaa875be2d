import { MAX_REVIEW_ITEMS, type ReviewItem } from '@attendance/contract';
import { addDays, toIso, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { excusedNoShows, inList, matching, members, type CompanyRow, type Queryable } from '#db';
import type { Reach } from '../../../callers';
import type { UseCase } from '../../../feature';
import { assertMembers } from '../../company/memberships';
import { record, writeOnce } from '../../identity/writes';
import { countOpenLeave, findOpenLeave } from '../../scheduling/leave';
import { daySubject, readTermRevisions } from '../../terms/dated-terms';
import { findPaidNoShows } from '../lock';

/** A company that never locks must not have its whole history searched every minute. */
const NO_SHOW_DAYS = 92;

/** Requests for leave, and missed days that a salary pays for, with how many more there are beyond the list's limit. */
export async function readTimeOffItems(
  db: Queryable,
  company: CompanyRow,
  reach: Reach,
  now: Instant,
): Promise<{ items: ReviewItem[]; further: number }> {
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(now);
  const [requests, open, noShows] = await Promise.all([
    findOpenLeave(db, reach, MAX_REVIEW_ITEMS),
    countOpenLeave(db, reach),
    findPaidNoShows(
      db,
      company,
      { from: addDays(today, -NO_SHOW_DAYS), to: today },
      now,
      reach.memberIds,
    ),
  ]);
  const items = requests.map((leave): ReviewItem => {
    const { id, memberId, employee, from } = leave;
    const locked = from <= (company.lockedThrough ?? '');
    return {
      kind: 'leave',
      id,
      memberId,
      employee,
      at: toIso(wallClock.startOf(from)),
      locked,
      leave,
    };
  });

  const listed = noShows.slice(0, MAX_REVIEW_ITEMS);
  if (listed.length > 0) {
    const ids = listed.map(({ memberId }) => memberId);
    const [names, revisionOf] = await Promise.all([
      db
        .select({ id: members.id, name: members.displayName })
        .from(members)
        .where(matching(members, { companyId: company.id }, inList(members.id, ids))),
      readTermRevisions(
        db,
        company.id,
        listed.map(({ date }) => daySubject(date)),
        ids,
      ),
    ]);
    for (const { memberId, date } of listed)
      items.push({
        kind: 'no_show',
        id: `${memberId}_${date}`,
        memberId,
        employee: names.find(({ id }) => id === memberId)?.name ?? '',
        at: toIso(wallClock.startOf(date)),
        date,
        dayRevision: revisionOf(daySubject(date), memberId),
      });
  }
  return { items, further: Math.max(0, open + noShows.length - items.length) };
}

export const excuseNoShow: UseCase<'excuseNoShow'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { companyId } = request.caller;
    await assertMembers(tx, companyId, [request.body.memberId]);
    const day = { ...request.body, companyId };
    const [{ affectedRows }] = await tx.insert(excusedNoShows).ignore().values(day);
    if (affectedRows > 0) record(tx, 'no_show', day);
  });
