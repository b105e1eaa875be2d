import type { ReviewItem } from '@attendance/contract';
import type { UseCase } from '../../feature';
import { closeOverdueShifts } from '../shifts';
import { readCompanyUpToDate } from '../timesheets';
import { findMissingRates } from './find-missing-rates';
import { countMatters, readMatters } from './read-matters';
import { weighMatters } from './weigh-matters';

export const getReview: UseCase<'getReview'> = async (services, { caller: { companyId } }) => {
  const { db, clock } = services;
  const company = await readCompanyUpToDate(services, companyId);
  const [matters, { total }, missingRates] = await Promise.all([
    readMatters(db, companyId).then((read) => weighMatters(db, company, read, clock())),
    countMatters(db, companyId),
    findMissingRates(db, company, clock()),
  ]);
  return {
    items: [...withoutEchoes(matters), ...missingRates.items],
    hasMore: total > matters.length || missingRates.hasMore,
  };
};

export const getReviewCounts: UseCase<'getReviewCounts'> = async (
  services,
  { caller: { companyId } },
) => {
  await closeOverdueShifts(services, { companyId });
  return countMatters(services.db, companyId);
};

/** Leaves out a loose punch whose fix an earlier item offers too, since one decision settles both. */
function withoutEchoes(items: ReviewItem[]): ReviewItem[] {
  const offered = new Set<string>();
  return items.filter((item) => {
    if (item.kind === 'missing_rate' || !item.fix) return true;
    const fix = `${item.memberId} ${item.fix.startAt} ${item.fix.endAt}`;
    const isLoosePunch =
      item.kind === 'request' ? item.request.punch !== null : item.kind === 'refused_punch';
    const isEcho = isLoosePunch && offered.has(fix);
    offered.add(fix);
    return !isEcho;
  });
}
