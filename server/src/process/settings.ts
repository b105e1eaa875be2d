import { field } from '@attendance/contract';
import * as z from 'zod';
import { version as OWN_APP_VERSION } from '../../../app/package.json';
import { isOlderVersion } from '../lib/is-older-version';

const DEFAULT_MAP_STYLE_URL = 'https://tiles.openfreemap.org/styles/liberty';

const port = z.coerce.number().int().min(0).max(65535);

export const httpSettings = z.object({
  TRUSTED_PROXIES: z.string().optional(),
  MIN_APP_VERSION: z
    .string()
    .regex(/^\d+\.\d+\.\d+$/)
    .default('1.0.0')
    // The browser app comes from this server, so there is no later one to update to.
    .transform((version) => (isOlderVersion(OWN_APP_VERSION, version) ? OWN_APP_VERSION : version))
    .describe('a version such as 1.2.0'),
  REQUESTS_PER_MINUTE: z.coerce
    .number()
    .int()
    .positive()
    .default(30_000)
    .describe('a whole number'),
});

export type HttpSettings = z.output<typeof httpSettings>;

/** Each description finishes the sentence "Set NAME to …". */
export const serverSettings = httpSettings.extend({
  DATABASE_URL: z
    .url()
    .regex(/^mysql:\/\/[^/]+\/[^?]/)
    .describe('mysql://user:password@host:port/database'),
  DATABASE_PASSWORD: z.string().optional(),
  APP_SECRET: z.string().min(32).describe('a random text of 32 characters or more'),
  PREVIOUS_APP_SECRET: z.string().min(32).optional().describe('what APP_SECRET was before'),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000).describe('a port number'),
  SMTP_HOST: z.string().describe("the mail server's host name"),
  SMTP_PORT: port.describe("the mail server's port, usually 587 or 465"),
  SMTP_FROM: z.string().describe('the address that sign-in codes come from'),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  SMTP_NAME: z.hostname().optional().describe('a host name, such as attendance.example.com'),
  SMTP_CONNECTIONS: z.coerce.number().int().positive().optional().describe('a whole number'),
  SIGN_UP: z.enum(['open', 'invited']).default('open').describe('open or invited'),
  FOUNDERS: z
    .string()
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(field.email))
    .optional()
    .describe('e-mail addresses, with commas between them'),
  NEWCOMER_CODES_A_DAY: z.coerce.number().int().min(2).optional().describe('a whole number from 2'),
  MAP_STYLE_URL: z.url().default(DEFAULT_MAP_STYLE_URL).describe("a MapLibre style's address"),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional().describe('a port number'),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('info, warn, error or silent'),
});

export function readSettings<Shape extends Record<string, z.ZodType>>(
  schema: z.ZodObject<Shape>,
  environment: NodeJS.ProcessEnv,
): z.output<z.ZodObject<Shape>> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const names = new Set(result.error.issues.map(({ path }) => String(path[0])));
  throw new Error(
    `Set ${[...names].map((name) => `${name} to ${schema.shape[name]?.description}`).join('; ')}.`,
  );
}
