import type { Feature } from '../../feature';
import { createCompany } from './create-company';
import { getCompanyChoices } from './locale-choices';
import { updateCompany } from './update-company';

export const companyFeature: Feature = {
  useCases: { getCompanyChoices, createCompany, updateCompany },
};

export { learnTimeZones } from './learn-time-zones';
export { presentCompany } from './present-company';
export * from './locked-period';
