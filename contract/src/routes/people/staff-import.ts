import { BALANCE_UNITS } from '@attendance/domain/leave';
import * as z from 'zod';
import { field } from '../../fields';
import { listOf } from '../../lists';
import { MEMBER_STATUSES } from '../../membership';
import { defineRoutes } from '../../route';
import { XLSX } from '../payroll/exports';
import { hireDateSchema } from './members';

export const IMPORT_LIMITS = { people: 20_000, megabytes: 5, unpackedMegabytes: 32 } as const;

export const WAGE_DETAILS = ['hourlyRate', 'monthlySalary', 'monthlyHours'] as const;

/** What a staff list can say about a person. */
export const STAFF_DETAILS = [
  'displayName',
  'email',
  ...WAGE_DETAILS,
  'payrollId',
  'team',
  'hiredOn',
] as const;
export type StaffDetail = (typeof STAFF_DETAILS)[number];

/** What a column of the list can hold. */
export const STAFF_COLUMNS = [
  ...STAFF_DETAILS,
  'firstName',
  'surname',
  'payUnit',
  'payFrequency',
  'balance',
  'ignored',
] as const;
export type StaffColumn = (typeof STAFF_COLUMNS)[number];

/** Whether several columns can hold it. */
export function mayRepeat(column: StaffColumn): boolean {
  return ['payUnit', 'payFrequency', 'balance', 'ignored'].includes(column);
}

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The answer that a row is about none of its near matches. */
export const SOMEONE_ELSE = 'new';

/** Such as "2:a,5:b". */
const numbered = (value: string, example: string): z.ZodString =>
  z.string().regex(new RegExp(`^(\\d{1,7}:(${value})(,|$))*$`), `Write it as ${example}`);

const importChoices = z
  .object({
    /** What columns hold, whatever their titles say. The first is 1. */
    columns: numbered(STAFF_COLUMNS.join('|'), '1:displayName,4:ignored'),
    /** For rows with a near match: the member whom each is about, or `new`. */
    answers: numbered('[\\w-]{1,64}', '2:MEMBER_ID,5:new'),
    /** For the other such rows. `same` answers only where there is one member that it could mean. */
    answerAll: z.enum(['same', SOMEONE_ELSE]),
    /** The first day of the rates that change. */
    ratesFrom: field.date,
    /** Which comes first in a date such as 03/04/2020, where the other rows do not tell. */
    dateOrder: z.enum(DATE_ORDERS),
  })
  .partial();

export type ImportChoices = z.output<typeof importChoices>;

const identity = z.object({
  displayName: z.string(),
  email: z.string().nullable(),
  payrollId: z.string().nullable(),
});

const importQuestion = identity.extend({
  row: z.int(),
  nearMatches: z.array(identity.extend({ id: field.id, status: z.enum(MEMBER_STATUSES) })),
  /** Until it has one, the row is in no count and the import is refused. */
  answer: z.string().nullable(),
});

export type ImportQuestion = z.output<typeof importQuestion>;

const importedRow = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  outcome: z.enum(['added', 'updated', 'unchanged']),
  displayName: z.string(),
  email: z.string().nullable(),
  hourlyRate: field.rate.nullable(),
  monthlySalary: field.money.nullable(),
  monthlyHours: z.string().nullable(),
  payrollId: z.string().nullable(),
  /** Its name. */
  team: z.string().nullable(),
  hiredOn: hireDateSchema.nullable(),
  /** The opening balances of leave that it sets, each at the start of a date. */
  balances: z
    .array(
      z.object({
        typeId: field.id,
        unit: z.enum(BALANCE_UNITS),
        balance: z.number(),
        on: field.date,
      }),
    )
    .optional(),
  /** What the details that change were until now. */
  before: z.partialRecord(z.enum(STAFF_DETAILS), z.string().nullable()),
  /** An import brings nobody back. */
  staysRemoved: z.boolean(),
});

export type ImportedRow = z.output<typeof importedRow>;

const counts = z.object({ added: z.int(), updated: z.int(), unchanged: z.int() });
const upload = { maxBytes: IMPORT_LIMITS.megabytes * 2 ** 20 };

export const staffImportRoutes = defineRoutes({
  importMembers: {
    method: 'POST',
    path: '/members/import',
    summary: 'Add or update everyone in a CSV, TSV or XLSX staff list, or nobody if a row is bad',
    access: 'members.manage',
    audit: 'member.imported',
    query: importChoices,
    upload,
    reply: counts,
    refusals: ['too_many_members', 'too_many_teams', 'period_locked'],
  },
  previewImport: {
    method: 'POST',
    path: '/members/import/preview',
    summary: 'What importing a staff list would do',
    access: 'members.manage',
    audit: { none: 'It changes nothing' },
    query: importChoices,
    upload,
    reply: counts.extend({
      ignoredColumns: z.array(z.string()),
      /** The names of the teams that it would make. */
      newTeams: z.array(z.string()),
      rows: z.array(importedRow),
      questions: z.array(importQuestion),
    }),
    refusals: ['too_many_members', 'too_many_teams', 'period_locked'],
  },
  listImportColumns: {
    method: 'POST',
    path: '/members/import/columns',
    summary: "A staff list's columns, each with what it is taken to hold and its first value",
    access: 'members.manage',
    audit: { none: 'It changes nothing' },
    upload,
    reply: listOf(
      z.object({
        number: z.int(),
        title: z.string(),
        holds: z.enum(STAFF_COLUMNS),
        example: z.string(),
      }),
    ),
  },
  getImportTemplate: {
    method: 'GET',
    path: '/members/import/template',
    summary: 'An empty staff list to fill in',
    access: 'members.manage',
    audit: { none: "It holds nobody's data" },
    query: z.object({ language: field.language.default('en') }),
    download: XLSX,
  },
});
