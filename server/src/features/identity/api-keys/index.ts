import type { Feature } from '../../../feature';
import { createApiKey } from './create-key';
import { listApiKeys } from './list-keys';
import { revokeApiKey } from './revoke-keys';

export const apiKeysFeature: Feature = { useCases: { listApiKeys, createApiKey, revokeApiKey } };

export { findKey, isKeyToken } from './key-token';
export { revokeKeysOf } from './revoke-keys';
