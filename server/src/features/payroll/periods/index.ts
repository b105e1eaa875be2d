import type { Feature } from '../../../feature';
import { setPayPeriods } from './set-pay-periods';

export const periodsFeature: Feature = { useCases: { setPayPeriods } };
