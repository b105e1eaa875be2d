import type { Feature } from '../../../feature';
import { removePayRules, setPayRules } from './change-pay-rules';
import { listPayRules } from './list-pay-rules';

export const payRulesFeature: Feature = { useCases: { listPayRules, setPayRules, removePayRules } };

export { loadPayPolicies } from './list-pay-rules';
