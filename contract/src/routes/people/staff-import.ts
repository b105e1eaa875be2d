import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';
import { XLSX } from '../payroll/exports';

export const IMPORT_LIMITS = { people: 20_000, megabytes: 5, unpackedMegabytes: 32 } as const;

/** What a staff list can say about a person. */
export const STAFF_DETAILS = ['displayName', 'email', 'hourlyRate', 'payrollId'] as const;
export type StaffDetail = (typeof STAFF_DETAILS)[number];

const importedRow = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  outcome: z.enum(['added', 'updated', 'unchanged']),
  displayName: z.string(),
  email: z.string().nullable(),
  hourlyRate: field.rate.nullable(),
  payrollId: z.string().nullable(),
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
    upload,
    reply: counts,
    refusals: ['too_many_members'],
  },
  previewImport: {
    method: 'POST',
    path: '/members/import/preview',
    summary: 'What importing a staff list would do',
    access: 'members.manage',
    upload,
    reply: counts.extend({ ignoredColumns: z.array(z.string()), rows: z.array(importedRow) }),
    refusals: ['too_many_members'],
  },
  getImportTemplate: {
    method: 'GET',
    path: '/members/import/template',
    summary: 'An empty staff list to fill in',
    access: 'members.manage',
    query: z.object({ language: field.language.default('en') }),
    download: XLSX,
  },
});
