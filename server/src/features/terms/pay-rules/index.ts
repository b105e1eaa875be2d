import type { Feature } from '../../../feature';
import { removePayRules, setPayRules } from './change-pay-rules';
import { listPayPresets, listPayRules } from './list-pay-rules';

export const payRulesFeature: Feature = {
  useCases: { listPayRules, listPayPresets, setPayRules, removePayRules },
};

export { loadPayPolicies } from './list-pay-rules';
export { loadBreakSetting } from './break-setting';
