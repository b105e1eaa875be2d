import { MAX_REVIEW_ITEMS, may, type ReviewItem } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { lt } from 'drizzle-orm';
import { matching, readCompany, shifts, type CompanyRow, type Queryable } from '#db';
import type { MemberCaller, Reach } from '../../../callers';
import type { UseCase } from '../../../feature';
import { isInReach, memberInView } from '../../company/memberships';
import { findCoverToDecide, type CoverToDecide } from '../../scheduling/cover';
import { priceCoverItems } from './cover-items';
import { findMissingRates, type MissingRates } from './find-missing-rates';
import { priceItems } from './price-items';
import { countOpenItems, readOpenItems } from './read-open-items';
import { suggestFixes, type ItemWithFix } from './suggest-fixes';
import { readTimeOffItems } from './time-off-items';
import { withoutDuplicates } from './without-duplicates';

interface ReviewList {
  open: ItemWithFix[];
  timeOff: ReviewItem[];
  cover: CoverToDecide[];
  /** How many items are beyond the list's limit. */
  further: number;
  missingRates: MissingRates;
}

export const getReview: UseCase<'getReview'> = async (services, request) => {
  const { db } = services;
  const caller = await narrowedToMember(db, request.caller, request.query.memberId);
  const now = services.clock();
  const company = await readCompany(db, caller.companyId);
  const { open, timeOff, cover, further, missingRates } = await readReviewList(
    db,
    company,
    caller,
    now,
  );
  return {
    items: [
      ...(await priceItems(db, company, open)),
      ...timeOff,
      ...(await priceCoverItems(db, company, cover, now)),
      ...missingRates.items,
    ],
    hasMore: further > 0,
    unlistedWithoutRate: missingRates.unlisted,
    openSinceYesterday: await countOpenSinceYesterday(db, company, caller.reach, now),
  };
};

export const getReviewCounts: UseCase<'getReviewCounts'> = async ({ db, clock }, { caller }) => {
  const company = await readCompany(db, caller.companyId);
  const { open, timeOff, cover, further, missingRates } = await readReviewList(
    db,
    company,
    caller,
    clock(),
  );
  const listed = [...open, ...timeOff, ...missingRates.items];
  const countOf = (kind: ReviewItem['kind']): number =>
    listed.filter((item) => item.kind === kind).length;
  return {
    shifts: countOf('shift'),
    refusedPunches: countOf('refused_punch'),
    requests: countOf('request'),
    missingRates: countOf('missing_rate'),
    leave: countOf('leave'),
    noShows: countOf('no_show'),
    cover: cover.length,
    total: listed.length + cover.length + further,
  };
};

async function narrowedToMember(
  db: Queryable,
  caller: MemberCaller,
  memberId: string | undefined,
): Promise<MemberCaller> {
  if (!memberId) return caller;
  await memberInView(db, caller, memberId);
  return { ...caller, reach: { ...caller.reach, memberIds: [memberId] } };
}

async function readReviewList(
  db: Queryable,
  company: CompanyRow,
  caller: MemberCaller,
  now: Instant,
): Promise<ReviewList> {
  const [open, total, timeOff, cover, missingRates] = await Promise.all([
    readOpenItems(db, caller.reach).then((items) => suggestFixes(db, company, items, now)),
    countOpenItems(db, caller.reach),
    readTimeOffItems(db, company, caller.reach, now),
    findCoverToDecide(db, company, caller, now),
    may(caller, 'pay.manage')
      ? findMissingRates(db, company, caller.reach, now)
      : { items: [], unlisted: 0 },
  ]);
  return {
    open: withoutDuplicates(open),
    timeOff: timeOff.items,
    cover: cover.slice(0, MAX_REVIEW_ITEMS),
    further:
      Math.max(0, total - open.length) +
      timeOff.further +
      Math.max(0, cover.length - MAX_REVIEW_ITEMS),
    missingRates,
  };
}

function countOpenSinceYesterday(
  db: Queryable,
  company: CompanyRow,
  reach: Reach,
  now: Instant,
): Promise<number> {
  const wallClock = wallClockOf(company.timeZone);
  const midnight = wallClock.startOf(wallClock.dateAt(now));
  return db.$count(
    shifts,
    matching(
      shifts,
      { companyId: company.id, isOpen: 1 },
      lt(shifts.startAt, midnight),
      isInReach(shifts.memberId, reach),
    ),
  );
}
