import type { Feature } from '../../../feature';
import { createCompany } from './create-company';
import { getCompanyChoices } from './locale-choices';
import { updateCompany } from './update-company';

export const profileFeature: Feature = {
  useCases: { getCompanyChoices, createCompany, updateCompany },
};

export { learnTimeZones } from './learn-time-zones';
export { assertUnlocked, lockedPartOf, periodLocked, unlockedPartOf } from './locked-period';
export { presentCompany } from './present-company';
