import type { ReviewItem } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, lt } from 'drizzle-orm';
import { shifts, type CompanyRow, type Queryable } from '../../db';
import type { UseCase } from '../../feature';
import { readCompanyUpToDate } from '../shifts';
import { findFixes, type Case } from './find-fixes';
import { findMissingRates, type MissingRates } from './find-missing-rates';
import { priceCases } from './price-cases';
import { countMatters, readMatters } from './read-matters';
import { withoutEchoes } from './without-echoes';

interface Agenda {
  cases: Case[];
  /** How many matters are beyond the list's limit. */
  further: number;
  missingRates: MissingRates;
}

export const getReview: UseCase<'getReview'> = async (services, { caller: { companyId } }) => {
  const { db } = services;
  const now = services.clock();
  const company = await readCompanyUpToDate(services, companyId);
  const { cases, further, missingRates } = await drawUpAgenda(db, company, now);
  return {
    items: [...(await priceCases(db, company, cases)), ...missingRates.items],
    hasMore: further > 0,
    unlistedWithoutRate: missingRates.unlisted,
    openSinceYesterday: await countOpenSinceYesterday(db, company, now),
  };
};

export const getReviewCounts: UseCase<'getReviewCounts'> = async (services, { caller }) => {
  const { db, clock } = services;
  const company = await readCompanyUpToDate(services, caller.companyId);
  const { cases, further, missingRates } = await drawUpAgenda(db, company, clock());
  const listed = [...cases, ...missingRates.items];
  const countOf = (kind: ReviewItem['kind']): number =>
    listed.filter((item) => item.kind === kind).length;
  return {
    shifts: countOf('shift'),
    refusedPunches: countOf('refused_punch'),
    requests: countOf('request'),
    missingRates: countOf('missing_rate'),
    total: listed.length + further,
  };
};

async function drawUpAgenda(db: Queryable, company: CompanyRow, now: Instant): Promise<Agenda> {
  const [cases, total, missingRates] = await Promise.all([
    readMatters(db, company.id).then((matters) => findFixes(db, company, matters, now)),
    countMatters(db, company.id),
    findMissingRates(db, company, now),
  ]);
  return { cases: withoutEchoes(cases), further: Math.max(0, total - cases.length), missingRates };
}

function countOpenSinceYesterday(
  db: Queryable,
  company: CompanyRow,
  now: Instant,
): Promise<number> {
  const wallClock = wallClockOf(company.timeZone);
  const midnight = wallClock.startOf(wallClock.dateAt(now));
  return db.$count(
    shifts,
    and(eq(shifts.companyId, company.id), eq(shifts.isOpen, 1), lt(shifts.startAt, midnight)),
  );
}
