import type { OwnRequest } from '@attendance/contract';
import { and, eq, lt, type Column, type SQL } from 'drizzle-orm';
import { leaveRecords, shiftRequests } from '#db';
import type { UseCase } from '../../../feature';
import { toPage } from '../../../lib/page';
import { findOwnCoverRequests } from '../../scheduling/cover';
import { findAskedLeave } from '../../scheduling/leave';
import { findRequests, presentRequest } from './list-requests';

/** Ids sort by time in every table, so one cursor serves them all. */
export const listOwnRequests: UseCase<'listOwnRequests'> = async (
  services,
  { caller, query: { cursor } },
) => {
  const { db } = services;
  const isListed = (table: Record<'id' | 'memberId', Column>): SQL | undefined =>
    and(eq(table.memberId, caller.memberId), cursor ? lt(table.id, cursor) : undefined);
  const [corrections, leave, cover] = await Promise.all([
    findRequests(db, caller.companyId, isListed(shiftRequests)),
    findAskedLeave(db, caller.companyId, isListed(leaveRecords)),
    findOwnCoverRequests(services, caller, cursor),
  ]);
  const items = [
    ...corrections
      .map(presentRequest)
      .map((request): OwnRequest => ({ id: request.id, subject: 'correction', request })),
    ...leave.map((request): OwnRequest => ({ id: request.id, subject: 'leave', request })),
    ...cover.map((request): OwnRequest => ({ id: request.id, subject: 'cover', request })),
  ];
  return toPage(items.sort((a, b) => (a.id < b.id ? 1 : -1)));
};
