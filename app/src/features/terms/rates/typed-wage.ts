import { hourlyRateSchema, monthlyHoursSchema, monthlySalarySchema } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import type { Rate } from '@attendance/domain/pay';
import * as z from 'zod';
import { typed } from '#runtime';

export interface TypedWage {
  isSalary: boolean;
  hourlyRate: string;
  monthlySalary: string;
  monthlyHours: string;
  hiredOn: string;
  exempt: boolean;
  from: string;
}

export type EnteredWage = Rate & { hiredOn?: LocalDate };

/** A field that is out of sight keeps its text, and is not read. */
const unasked = z.string().transform(() => undefined);

export function typedWage(asksHireDate: boolean): z.ZodType<EnteredWage, TypedWage> {
  const hourly = z.object({
    isSalary: z.literal(false),
    hourlyRate: typed.decimal.pipe(hourlyRateSchema),
    monthlySalary: unasked,
    monthlyHours: unasked,
    hiredOn: unasked,
    exempt: z.boolean(),
    from: typed.date,
  });
  const salaried = hourly.extend({
    isSalary: z.literal(true),
    hourlyRate: unasked,
    monthlySalary: typed.decimal.pipe(monthlySalarySchema),
    monthlyHours: typed.decimal.pipe(monthlyHoursSchema),
    hiredOn: asksHireDate ? typed.date : unasked,
  });
  return z
    .discriminatedUnion('isSalary', [hourly, salaried])
    .transform(({ isSalary: _isSalary, ...wage }) => wage);
}
