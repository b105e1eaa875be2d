import type { AlertKind } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import {
  coverRequests,
  matching,
  newId,
  openShifts,
  type CoverRequestRow,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../../callers';
import { record, type AuditedRow } from '../../../identity/writes';
import type { NewAlert } from '../../../messaging/alerts';
import { assertMayAskMore, countsTowardLimit } from '../../../messaging/decisions';

type NewCoverRequest = Pick<CoverRequestRow, 'kind' | 'date' | 'blocks'> & Partial<CoverRequestRow>;

export async function insertCoverRequest(
  tx: Transaction,
  { companyId, memberId }: MemberKey,
  fields: NewCoverRequest,
  now: Instant,
): Promise<CoverRequestRow> {
  const asker = { companyId, memberId };
  assertMayAskMore(
    await tx.$count(
      coverRequests,
      matching(coverRequests, asker, countsTowardLimit(coverRequests, now)),
    ),
  );
  const row: CoverRequestRow = {
    ...asker,
    id: newId(now),
    status: 'open',
    createdAt: now,
    reason: null,
    decidedAt: null,
    deciderId: null,
    note: null,
    openShiftId: null,
    withMemberId: null,
    withDate: null,
    withBlocks: null,
    acceptedAt: null,
    ...fields,
  };
  await tx.insert(coverRequests).values(row);
  record(tx, 'cover_request', {
    ...auditedCover(row),
    status: row.status === 'open' ? 'open' : undefined,
  });
  return row;
}

/** A claim that ends lets go of its shift. */
export async function saveCoverRequest(tx: Transaction, row: CoverRequestRow): Promise<void> {
  const { companyId, id, status, decidedAt, deciderId, note, acceptedAt, openShiftId } = row;
  await tx
    .update(coverRequests)
    .set({ status, decidedAt, deciderId, note, acceptedAt })
    .where(matching(coverRequests, { companyId, id }));
  if (openShiftId && status !== 'open')
    await tx
      .update(openShifts)
      .set({ claimId: null })
      .where(matching(openShifts, { companyId, id: openShiftId, claimId: id }));
  record(tx, 'cover_request', {
    ...auditedCover(row),
    status: status === 'lapsed' ? status : undefined,
  });
}

/** Without anyone's words. */
function auditedCover(row: CoverRequestRow): AuditedRow {
  const { companyId, memberId, id, kind, date, blocks, withDate, withBlocks } = row;
  return { companyId, memberId, id, kind, date, blocks, withDate, withBlocks };
}

export function partiesOf({ memberId, withMemberId }: CoverRequestRow): string[] {
  return withMemberId ? [memberId, withMemberId] : [memberId];
}

/** For or about one of its parties. */
export function coverAlert(
  kind: AlertKind,
  memberId: string,
  request: CoverRequestRow,
  now: Instant,
): NewAlert {
  const { companyId, id: requestId, date } = request;
  const colleagueId = partiesOf(request).find((party) => party !== memberId);
  const details = { requestId, colleagueId, from: date, to: date };
  return { companyId, memberId, kind, shiftId: null, at: now, details };
}
