import { rangeOf, REQUEST_STATUSES, type Leave } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import { and, desc, eq, gte, inArray, lte, type SQL } from 'drizzle-orm';
import { alias, type MySqlColumn } from 'drizzle-orm/mysql-core';
import { leaveRecords, matching, members, type Queryable } from '#db';
import type { Reach } from '../../../callers';
import type { UseCase } from '../../../feature';
import { ROWS_FOR_A_PAGE } from '../../../lib/page';
import { found } from '../../../refusal';
import { isInReach, memberInView } from '../../company/memberships';
import { presentDecision } from '../../messaging/decisions';

const deciders = alias(members, 'deciders');

interface Listing {
  index: 'PRIMARY' | 'by_member' | 'by_end' | 'by_asker';
  order?: (SQL | MySqlColumn)[];
  limit?: number;
}

export const listLeave: UseCase<'listLeave'> = async ({ db }, { caller, query }) => {
  const { companyId, reach } = caller;
  const own = query.teamId ? [] : [caller.memberId];
  const memberIds = query.memberId
    ? [(await memberInView(db, caller, query.memberId)).memberId]
    : reach.memberIds?.concat(own);
  const which = and(
    isInReach(leaveRecords.memberId, { companyId, memberIds }),
    // Naming every status lets `by_end` skip what ended earlier.
    inArray(leaveRecords.status, REQUEST_STATUSES),
    hasDateIn(rangeOf(query)),
  );
  return {
    items: await findLeave(db, companyId, which, { index: memberIds ? 'by_member' : 'by_end' }),
  };
};

export async function showLeave(db: Queryable, companyId: string, id: string): Promise<Leave> {
  return found(await findLeave(db, companyId, eq(leaveRecords.id, id), { index: 'PRIMARY' }));
}

/** Newest first: a page of them, and one more. */
export function findAskedLeave(
  db: Queryable,
  companyId: string,
  which: SQL | undefined,
): Promise<Leave[]> {
  const listing: Listing = {
    index: 'by_asker',
    order: [desc(leaveRecords.id)],
    limit: ROWS_FOR_A_PAGE,
  };
  return findLeave(db, companyId, and(which, eq(leaveRecords.wasAsked, true)), listing);
}

export function findOpenLeave(db: Queryable, reach: Reach, limit: number): Promise<Leave[]> {
  return findLeave(db, reach.companyId, isOpen(reach), { index: 'by_end', limit });
}

export function countOpenLeave(db: Queryable, reach: Reach, range?: DateRange): Promise<number> {
  return db.$count(leaveRecords, and(isOpen(reach), range && hasDateIn(range)));
}

function isOpen(reach: Reach): SQL | undefined {
  return matching(
    leaveRecords,
    { companyId: reach.companyId, status: 'open' },
    isInReach(leaveRecords.memberId, reach),
  );
}

function hasDateIn({ from, to }: DateRange): SQL | undefined {
  return and(gte(leaveRecords.to, from), lte(leaveRecords.from, to));
}

async function findLeave(
  db: Queryable,
  companyId: string,
  which: SQL | undefined,
  { index, order = [leaveRecords.from, leaveRecords.id], limit }: Listing,
): Promise<Leave[]> {
  const query = db
    .select({
      leave: leaveRecords,
      employee: members.displayName,
      deciderName: deciders.displayName,
    })
    .from(leaveRecords, { forceIndex: index })
    .innerJoin(members, matching(members, { companyId, id: leaveRecords.memberId }))
    .leftJoin(deciders, matching(deciders, { companyId, id: leaveRecords.deciderId }))
    .where(and(eq(leaveRecords.companyId, companyId), which))
    .orderBy(...order);
  return (await (limit ? query.limit(limit) : query)).map(({ leave, employee, deciderName }) => ({
    ...leave,
    ...presentDecision(leave, deciderName),
    employee,
    note: leave.reason,
    decisionNote: leave.note,
  }));
}
