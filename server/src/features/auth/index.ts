import type { Feature } from '../../feature';
import { requestCode } from './request-code';
import { signOut } from './sign-out';
import { verifyCode } from './verify-code';

export const authFeature: Feature = { useCases: { requestCode, verifyCode, signOut } };

export { findSession } from './session-cache';
export { endingSessions } from './sign-out';
export { hashAddress } from './sign-in-code';
export { openSession } from './open-session';
