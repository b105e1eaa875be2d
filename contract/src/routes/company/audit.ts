import { HOUR_CYCLES } from '@attendance/domain/typed';
import * as z from 'zod';
import { AUDIT_TOPICS } from '../../audit-actions';
import { because, field } from '../../fields';
import { pageOf } from '../../lists';
import { defineRoutes } from '../../route';

export const MAX_AUDIT_PAGE = 500;

const auditQuery = z
  .object({
    memberId: field.id.describe('Only entries about this member'),
    actorId: field.id.describe('Only what this member, or a key of theirs, did'),
    topic: z.enum(AUDIT_TOPICS),
    month: field.month,
    from: field.date,
    to: field.date,
    language: field.language.describe('Of the sentences; English by default'),
    hourCycle: z.enum(HOUR_CYCLES),
  })
  .partial()
  .refine(
    ({ month, from, to }) => !month || (!from && !to),
    because('period_required', 'Give either month, or from and to', ['month']),
  )
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    because('end_before_start', 'The last day is before the first', ['to']),
  );

const values = z.record(z.string(), z.unknown()).nullable();

const auditEntrySchema = z.object({
  id: field.id,
  at: field.instant,
  /** For an API key, its maker. Null for the server. */
  actorId: field.id.nullable(),
  /** For an API key, the key's own name. */
  actorName: z.string(),
  apiKeyId: field.id.nullable(),
  action: z.string().describe('A subject and a verb, as in wage.set'),
  /** Whom it is about. */
  memberId: field.id.nullable(),
  memberName: z.string().nullable(),
  recordId: field.id.nullable(),
  before: values.describe('The fields that changed, and those that tell the record from others'),
  after: values,
  sentence: z.string(),
  /** `before` and `after` in words. A value that did not replace another has no `was`. */
  details: z.array(z.object({ label: z.string(), was: z.string().nullable(), value: z.string() })),
});

export type AuditEntry = z.output<typeof auditEntrySchema>;
export type AuditQuery = z.output<typeof auditQuery>;

// Entries hold wages, so a caller reads those about the people whose pay they may read.
export const auditRoutes = defineRoutes({
  listAuditEntries: {
    method: 'GET',
    path: '/audit',
    summary: 'Who changed what, and who took which file, newest first',
    access: 'pay.read',
    light: true,
    query: auditQuery.safeExtend({
      cursor: z
        .string()
        .regex(/^\d{1,15}-\w{26}$/, 'Not a cursor of this list')
        .optional(),
      limit: z.coerce.number<number>().int().min(1).max(MAX_AUDIT_PAGE).default(MAX_AUDIT_PAGE),
    }),
    reply: pageOf(auditEntrySchema),
  },

  getAuditCsv: {
    method: 'GET',
    path: '/audit/csv',
    summary: 'A row for each entry: date, time, actor, action, person, description, details',
    access: 'payroll.read',
    audit: 'audit_log.downloaded',
    query: auditQuery,
    slow: true,
    download: 'text/csv; charset=utf-8',
  },
});
