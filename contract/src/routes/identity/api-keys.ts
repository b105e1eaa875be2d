import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';

export const MAX_API_KEYS = 20;
export const API_KEY_ROLES = ['accountant', 'manager'] as const;

const apiKeySchema = z.object({
  id: field.id,
  name: z.string(),
  role: z.enum(API_KEY_ROLES),
  makerName: z.string(),
  createdAt: field.instant,
  /** To the minute. */
  lastUsedAt: field.instant.nullable(),
});

export type ApiKey = z.output<typeof apiKeySchema>;

export const apiKeysRoutes = defineRoutes({
  listApiKeys: {
    method: 'GET',
    path: '/api-keys',
    summary: "The company's API keys, oldest first, without their tokens",
    access: 'keys.manage',
    light: true,
    reply: listOf(apiKeySchema),
  },

  createApiKey: {
    method: 'POST',
    path: '/api-keys',
    summary: 'Make a Bearer token for a program. It works for as long as its maker is a manager',
    access: 'keys.manage',
    light: true,
    audit: 'api_key.added',
    once: 'create',
    body: z.object({ name: field.line(80), role: z.enum(API_KEY_ROLES) }),
    reply: z.object({
      id: field.id,
      token: z
        .string()
        .nullable()
        .describe('Null in the reply to a repeat, since only its hash is kept'),
    }),
    refusals: ['too_many_api_keys'],
  },

  revokeApiKey: {
    method: 'DELETE',
    path: '/api-keys/:id',
    summary: 'Revoke an API key, at once and for good',
    access: 'keys.manage',
    light: true,
    audit: 'api_key.revoked',
    once: 'change',
    params: idParams,
  },
});
