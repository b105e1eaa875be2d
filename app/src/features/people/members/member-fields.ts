import { field, hourlyRateSchema, payrollIdSchema, personName } from '@attendance/contract';
import * as z from 'zod';
import { typed } from '#runtime';

export function orEmpty(schema: z.ZodType<string, string>): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export const memberFields = z.object({
  displayName: personName,
  email: orEmpty(field.email),
  payrollId: orEmpty(payrollIdSchema),
  hiredOn: orEmpty(typed.hireDate),
  hourlyRate: orEmpty(typed.decimal.pipe(hourlyRateSchema)),
});
