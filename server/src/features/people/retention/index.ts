import type { Feature } from '../../../feature';
import { getRetention, setRetention } from './change-retention';
import { eraseLeaversJob } from './erase-leavers';

export const retentionFeature: Feature = {
  useCases: { getRetention, setRetention },
  jobs: [eraseLeaversJob],
};
