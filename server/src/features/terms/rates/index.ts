import type { Feature } from '../../../feature';
import { removeRate, setRate } from './change-rates';
import { listRates } from './list-rates';

export const ratesFeature: Feature = { useCases: { listRates, setRate, removeRate } };

export { putRates } from './change-rates';
export { loadRates, ratesOn } from './list-rates';
export { assertRateUnlocked } from './locked-rates';
