import { HOUR } from '@attendance/domain/calendar';
import type { Feature } from '../../feature';
import { sweepExpired } from './sweep-expired';

export const sweepFeature: Feature = {
  jobs: [{ name: 'sweep-expired', everyMs: HOUR, run: sweepExpired }],
};
