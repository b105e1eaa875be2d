import { HOUR } from '@attendance/domain/calendar';
import type { Feature } from '../../../feature';
import { renewSessionsJob } from './renew-sessions';
import { requestCode } from './request-code';
import { signOut } from './sign-out';
import { sweepExpired } from './sweep-expired';
import { verifyCode } from './verify-code';

export const signInFeature: Feature = {
  useCases: { requestCode, verifyCode, signOut },
  jobs: [renewSessionsJob, { name: 'sweep-expired', everyMs: HOUR, run: sweepExpired }],
};

export { assertMayFound } from './newcomers';
export { findSession } from './session-cache';
export { hashAddress } from './sign-in-code';
export { endingSessions } from './sign-out';
