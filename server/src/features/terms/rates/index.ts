import type { Feature } from '../../../feature';
import { removeJobRate, removeRate, setRate } from './change-rates';
import { listRates } from './list-rates';

export const ratesFeature: Feature = {
  useCases: { listRates, setRate, removeRate, removeJobRate },
};

export { putRates, watchWages } from './change-rates';
export { loadJobRates } from './job-rates';
export { hasAnySalary, loadRates, ratesOn } from './list-rates';
export { assertRateUnlocked, hasLockedDays } from './locked-rates';
export { presentWage } from './present-wage';
export { loadJobChoices } from './job-choices';
export { exemptOn } from './exempt-members';
export { startsOfUnpunchedSalaries } from './unpunched-salaries';
