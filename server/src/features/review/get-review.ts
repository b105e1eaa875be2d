import type { UseCase } from '../../feature';
import { closeOverdueShifts } from '../shifts';
import { readCompanyUpToDate } from '../timesheets';
import { findMissingRates } from './find-missing-rates';
import { countMatters, readMatters } from './read-matters';
import { weighMatters } from './weigh-matters';
import { withoutEchoes } from './without-echoes';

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
    hasMore: total > matters.length,
    unlistedWithoutRate: missingRates.unlisted,
  };
};

export const getReviewCounts: UseCase<'getReviewCounts'> = async (
  services,
  { caller: { companyId } },
) => {
  await closeOverdueShifts(services, { companyId });
  return countMatters(services.db, companyId);
};
