import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';
import {
  cycleInput,
  memberIdsInput,
  patternBlockSchema,
  trimOverlaps,
  trimOverlapsInQuery,
} from '../../working-hours';
import { termDates } from '../terms/term-dates';

export const MAX_PATTERNS = 100;

const patternDetails = z.object({ name: field.line(80), days: cycleInput });

const patternSchema = z.object({
  id: field.id,
  revision: field.revision,
  name: z.string(),
  /** As last edited. */
  days: z.array(z.array(patternBlockSchema)),
  /** When those days take over, if that is still to come. */
  changesOn: field.date.nullable(),
  /** Its days with their dates, latest first. The earliest hold from the start. */
  history: z.array(z.object({ from: field.date, days: z.array(z.array(patternBlockSchema)) })),
  /** Once someone has been given it, its length is fixed and its edits have dates. */
  everUsed: z.boolean(),
  /** Who follows it now, or will. */
  members: z.array(
    z.object({ id: field.id, displayName: z.string(), from: field.date, firstDay: field.date }),
  ),
});

export type Pattern = z.output<typeof patternSchema>;

export const patternsRoutes = defineRoutes({
  listPatterns: {
    method: 'GET',
    path: '/patterns',
    summary: 'The repeating patterns, and who follows each',
    access: 'hours.manage',
    reply: listOf(patternSchema),
  },
  createPattern: {
    method: 'POST',
    path: '/patterns',
    summary: 'Add a pattern that repeats over any number of days',
    access: 'hours.manage',
    audit: 'pattern.added',
    once: 'create',
    body: patternDetails,
    reply: z.object({ id: field.id }),
    refusals: ['too_many_patterns'],
  },
  updatePattern: {
    method: 'PATCH',
    path: '/patterns/:id',
    summary: 'Rename a pattern, or change its hours from today or a later date',
    access: 'hours.manage',
    audit: 'pattern.changed',
    once: 'change',
    revises: 'the pattern',
    params: idParams,
    body: patternDetails.partial().extend({ ...termDates, trimOverlaps }),
    refusals: ['pattern_length_fixed'],
  },
  removePatternEdit: {
    method: 'DELETE',
    path: '/patterns/:id/edits/:from',
    summary: "Take back a pattern's edit of today or a later date, so the hours before it run on",
    access: 'hours.manage',
    audit: 'pattern_days.removed',
    once: 'change',
    revises: 'the pattern',
    params: idParams.extend({ from: field.date }),
    query: z.object({ trimOverlaps: trimOverlapsInQuery }),
  },
  archivePattern: {
    method: 'DELETE',
    path: '/patterns/:id',
    summary: 'Take a pattern out of use; past days keep its hours',
    access: 'hours.manage',
    audit: 'pattern.removed',
    once: 'change',
    revises: 'the pattern',
    params: idParams,
    refusals: ['pattern_in_use'],
  },
  assignPattern: {
    method: 'POST',
    path: '/patterns/:id/members',
    summary:
      'Give a pattern to members from a date; it is at its first day on firstDay, or else on that date',
    access: 'hours.manage',
    audit: 'hours.set',
    once: 'change',
    revises: "the first member's hours",
    slow: true,
    params: idParams,
    body: z.object({
      memberIds: memberIdsInput,
      ...termDates,
      trimOverlaps,
      firstDay: field.date.optional(),
    }),
    refusals: ['period_locked'],
  },
});
