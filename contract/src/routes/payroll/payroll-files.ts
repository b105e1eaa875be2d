import { daysBetween } from '@attendance/domain/calendar';
import {
  FORMATS_OF_LAYOUT,
  MAX_PUANTAJ_DAYS,
  PAYROLL_FORMATS,
  PAYROLL_LAYOUTS,
} from '@attendance/domain/payroll';
import * as z from 'zod';
import { because, field } from '../../fields';
import { periodQuery } from '../../period';
import { defineRoutes } from '../../route';
import { payItemSchema } from './pay-lines';

const layoutQuery = periodQuery
  .safeExtend({ layout: z.enum(PAYROLL_LAYOUTS) })
  .refine(
    ({ layout, from, to }) =>
      layout !== 'puantaj' || !from || !to || daysBetween(from, to) < MAX_PUANTAJ_DAYS,
    because('puantaj_too_long', `A puantaj has at most ${MAX_PUANTAJ_DAYS} days`, ['to']),
  );

const columnSchema = z.object({
  title: z.string(),
  /** A `day` holds a code of the puantaj. Counts and decimals have a total. */
  kind: z.enum(['text', 'day', 'count', 'decimal']),
  /** It says whose row this is, or is the same in every row. */
  isLabel: z.boolean().optional(),
});

/** What must be filled in before the file can be made. */
const gapSchema = z.object({
  field: z.enum(['companyCode', 'consultantNo', 'clientNo', 'codes', 'payrollId', 'rate']),
  reason: z.enum(['missing', 'unfit']),
  code: z.string().optional(),
  memberId: field.id.optional(),
});

const handEntrySchema = payItemSchema.extend({
  memberId: field.id,
  employee: z.string(),
  reason: z.enum(['cut', 'deleted_account', 'off_payroll']),
  minutes: z.int(),
  amount: field.money,
});

const previewSchema = z.object({
  locked: z.boolean(),
  columns: z.array(columnSchema.extend({ total: z.string().nullable() })),
  people: z.array(
    z.object({
      memberId: field.id,
      employee: z.string(),
      payrollId: z.string().nullable(),
      firstName: z.string(),
      lastName: z.string(),
      gross: field.money.nullable(),
      /** What the payroll program is taken to pay them unasked. */
      standingSalary: field.money.nullable(),
      /** As in the file, with a cell for each column. */
      rows: z.array(z.array(z.string())),
    }),
  ),
  /** That of the report. It is the sum of the next three, where the file has money. */
  gross: field.money.nullable(),
  inFile: field.money,
  standingSalaries: field.money,
  byHandTotal: field.money,
  byHand: z.array(handEntrySchema),
  /** The names of those who are not on the payroll. */
  leftOut: z.array(z.string()),
  /** Those that `codes` can rename in this file. */
  payCodes: z.array(payItemSchema),
  gaps: z.array(gapSchema),
});

export type PayrollColumn = z.output<typeof columnSchema>;
export type PayrollGap = z.output<typeof gapSchema>;
export type HandEntry = z.output<typeof handEntrySchema>;
export type PayrollPreview = z.output<typeof previewSchema>;
export type PreviewedPerson = PayrollPreview['people'][number];

export const payrollFilesRoutes = defineRoutes({
  getPayrollFile: {
    method: 'GET',
    path: '/reports/payroll-file',
    summary: 'Locked days, as a file that a payroll program takes',
    access: 'payroll.read',
    audit: 'payroll_file.downloaded',
    query: layoutQuery
      .safeExtend({
        format: z
          .enum(PAYROLL_FORMATS)
          .optional()
          .describe('`xlsx` for a summary, `html` for a puantaj'),
        draft: z
          .union([z.boolean(), z.stringbool()])
          .optional()
          .describe('Allows days that are not locked'),
      })
      .refine(
        ({ layout, format }) => !format || FORMATS_OF_LAYOUT[layout].includes(format),
        because('no_such_format', 'This layout does not come in that format', ['format']),
      ),
    download: '*/*',
    slow: true,
    refusals: ['period_open', 'payroll_setup'],
  },
  previewPayrollFile: {
    method: 'GET',
    path: '/reports/payroll-file/preview',
    summary: "A payroll file's rows and totals, what it still needs, and what it cannot carry",
    access: 'payroll.read',
    query: layoutQuery,
    reply: previewSchema,
    slow: true,
  },
});
