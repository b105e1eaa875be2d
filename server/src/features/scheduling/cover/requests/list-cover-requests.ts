import { FORMER_EMPLOYEE, type CoverRequest } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { desc, eq, isNotNull, lt } from 'drizzle-orm';
import {
  coverRequests,
  inList,
  matching,
  members,
  readCompany,
  type CompanyRow,
  type CoverRequestRow,
  type Queryable,
} from '#db';
import type { MemberCaller, MemberKey } from '../../../../callers';
import { ROWS_FOR_A_PAGE } from '../../../../lib/page';
import { found } from '../../../../refusal';
import type { Services } from '../../../../services';
import { isInReach } from '../../../company/memberships';
import { presentDecision } from '../../../messaging/decisions';
import { partiesOf } from './cover-rows';
import { findStanding, type StandingRequest } from './standing-requests';

export interface CoverToDecide {
  request: CoverRequest;
  standing: StandingRequest;
}

interface PresentedRequest {
  request: CoverRequest;
  standing: StandingRequest | undefined;
}

export async function showCoverRequest(
  { db, clock }: Services,
  companyId: string,
  id: string,
): Promise<CoverRequest> {
  const rows = await db
    .select()
    .from(coverRequests)
    .where(matching(coverRequests, { companyId, id }));
  return found(await present(db, await readCompany(db, companyId), rows, clock())).request;
}

/** Those that they made, and those that they were asked to accept: of each a page, and one more. */
export async function findOwnCoverRequests(
  { db, clock }: Services,
  { companyId, memberId }: MemberKey,
  cursor: string | undefined,
): Promise<CoverRequest[]> {
  const pages = await Promise.all(
    [coverRequests.memberId, coverRequests.withMemberId].map((party) =>
      db
        .select()
        .from(coverRequests)
        .where(
          matching(
            coverRequests,
            { companyId },
            eq(party, memberId),
            cursor ? lt(coverRequests.id, cursor) : undefined,
          ),
        )
        .orderBy(desc(coverRequests.id))
        .limit(ROWS_FOR_A_PAGE),
    ),
  );
  const rows = pages.flat();
  if (rows.length === 0) return [];
  const presented = await present(db, await readCompany(db, companyId), rows, clock());
  return presented.map(({ request }) => request);
}

/** The claims and accepted swaps that the caller may decide, soonest first. */
export async function findCoverToDecide(
  db: Queryable,
  company: CompanyRow,
  { reach, memberId }: MemberCaller,
  now: Instant,
): Promise<CoverToDecide[]> {
  const rows = await db
    .select()
    .from(coverRequests)
    .where(
      matching(
        coverRequests,
        { companyId: company.id, status: 'open' },
        isNotNull(coverRequests.acceptedAt),
        isInReach(coverRequests.memberId, reach),
      ),
    )
    .orderBy(coverRequests.date, coverRequests.id);
  const ofOthers = rows.filter((row) => !partiesOf(row).includes(memberId));
  return (await present(db, company, ofOthers, now)).flatMap(({ request, standing }) =>
    standing ? { request, standing } : [],
  );
}

async function present(
  db: Queryable,
  company: CompanyRow,
  rows: readonly CoverRequestRow[],
  now: Instant,
): Promise<PresentedRequest[]> {
  if (rows.length === 0) return [];
  const standing = await findStanding(db, company, rows, now);
  const ids = rows.flatMap((row) => partiesOf(row).concat(row.deciderId ?? []));
  const people = await db
    .select({ id: members.id, name: members.displayName })
    .from(members)
    .where(matching(members, { companyId: company.id }, inList(members.id, ids)));
  const names = new Map<string | null, string>(people.map(({ id, name }) => [id, name]));

  return rows.map((row) => ({
    standing: standing.get(row.id),
    request: {
      ...row,
      ...presentDecision(row, names.get(row.deciderId)),
      revision: 0,
      status: row.status === 'open' && !standing.has(row.id) ? 'lapsed' : row.status,
      employee: names.get(row.memberId) ?? FORMER_EMPLOYEE,
      colleague: row.withMemberId && (names.get(row.withMemberId) ?? FORMER_EMPLOYEE),
      isAccepted: row.acceptedAt !== null,
      note: row.reason,
      decisionNote: row.note,
    },
  }));
}
