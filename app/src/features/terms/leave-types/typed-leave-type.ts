import {
  A_LEAP_YEAR,
  accrualSchema,
  leaveTypeFields,
  type CompanyLeaveType,
} from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import type { AccrualRule } from '@attendance/domain/leave';
import * as z from 'zod';
import type { Format } from '#i18n';
import { typed } from '#runtime';

/** It holds the fields of every kind of balance, so that trying another loses nothing. */
export interface TypedLeaveType extends Pick<
  CompanyLeaveType,
  'name' | 'kind' | 'pay' | 'counts' | 'archived'
> {
  sgkCode: string;
  accrual: Record<
    'yearStartsOn' | 'carryOverDays' | 'hours' | 'per' | 'capHours' | 'from',
    string
  > & {
    kind: AccrualRule['kind'] | 'none';
    isOnAnniversary: boolean;
    steps: Record<'afterYears' | 'days', string>[];
  };
}

const optionalNumber = z
  .string()
  .trim()
  .transform((text) => text || undefined)
  .pipe(typed.number.optional());

const typedAccrual = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('none') }),
    z.object({
      kind: z.literal('yearly'),
      isOnAnniversary: z.boolean(),
      yearStartsOn: typed.date,
      steps: z.array(z.object({ afterYears: typed.number, days: typed.number })),
      carryOverDays: optionalNumber,
      from: typed.date,
    }),
    z.object({
      kind: z.literal('hourly'),
      hours: typed.number,
      per: typed.number,
      capHours: optionalNumber,
      from: typed.date,
    }),
    z.object({ kind: z.literal('time_account'), from: typed.date }),
  ])
  .transform((accrual): z.input<typeof accrualSchema> | null => {
    if (accrual.kind !== 'yearly') return accrual.kind === 'none' ? null : accrual;
    return {
      ...accrual,
      on: accrual.isOnAnniversary ? 'anniversary' : accrual.yearStartsOn.slice(5),
    };
  })
  .pipe(accrualSchema.nullable());

export const typedLeaveType = z.preprocess(
  (values: TypedLeaveType) => values,
  leaveTypeFields.extend({
    archived: z.boolean(),
    sgkCode: z
      .string()
      .trim()
      .transform((code) => (code ? code.padStart(2, '0') : null))
      .pipe(leaveTypeFields.shape.sgkCode),
    accrual: typedAccrual,
  }),
);

export function leaveTypeToEdit(
  format: Format,
  today: LocalDate,
  type?: CompanyLeaveType,
): TypedLeaveType {
  const {
    name = '',
    kind = 'leave',
    pay = 'paid',
    counts = 'working_days',
    archived = false,
    sgkCode,
    accrual,
  } = type ?? {};
  const text = (value?: number): string =>
    value === undefined ? '' : format.decimalToEdit(String(value));
  const yearly = accrual?.kind === 'yearly' ? accrual : undefined;
  const hourly = accrual?.kind === 'hourly' ? accrual : undefined;
  const isOnAnniversary = yearly?.on === 'anniversary';
  const dayOfYear = yearly && !isOnAnniversary ? yearly.on : '01-01';
  return {
    name,
    kind,
    pay,
    counts,
    archived,
    sgkCode: sgkCode ?? '',
    accrual: {
      kind: accrual?.kind ?? 'none',
      isOnAnniversary,
      yearStartsOn: `${dayOfYear === '02-29' ? A_LEAP_YEAR : today.slice(0, 4)}-${dayOfYear}`,
      steps: yearly?.steps.map(({ afterYears, days }) => ({
        afterYears: text(afterYears),
        days: text(days),
      })) ?? [{ afterYears: '0', days: '' }],
      carryOverDays: text(yearly?.carryOverDays),
      hours: text(hourly?.hours),
      per: text(hourly?.per),
      capHours: text(hourly?.capHours),
      from: accrual?.from ?? today,
    },
  };
}
