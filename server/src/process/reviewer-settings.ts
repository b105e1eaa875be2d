import { field, REVIEWER_CODE } from '@attendance/contract';
import * as z from 'zod';
import type { Services } from '../services';
import { readSettings } from './settings';

const reviewerSettings = z.object({
  REVIEWER_EMAIL: field.email.describe("the address of the reviewers' account"),
  REVIEWER_CODE: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(REVIEWER_CODE)
    // Tries are not limited, so a run that repeats, such as 1234567890123…, will not do.
    .refine((code) => !/(\d{8}).*\1/.test(code))
    .describe('24 to 64 random digits'),
});

export function readReviewer(environment: NodeJS.ProcessEnv): Services['reviewer'] {
  if (!environment.REVIEWER_EMAIL && !environment.REVIEWER_CODE) return undefined;
  const settings = readSettings(reviewerSettings, environment);
  return { email: settings.REVIEWER_EMAIL, code: settings.REVIEWER_CODE };
}
