import { field, hourlyRateSchema, payrollIdSchema, personName } from '@attendance/contract';
import * as z from 'zod';
import { orEmpty, typed } from '#runtime';

export const memberFields = z.object({
  displayName: personName,
  email: orEmpty(field.email),
  payrollId: orEmpty(payrollIdSchema),
  teamId: field.id.nullable(),
  hiredOn: orEmpty(typed.hireDate),
  hourlyRate: orEmpty(typed.decimal.pipe(hourlyRateSchema)),
});
