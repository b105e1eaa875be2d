import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';
import { coverRequestSchema } from '../scheduling/cover-requests';
import { openShiftSchema } from '../scheduling/open-shifts';
import { publishedSpan } from '../scheduling/rota-drafts';
import { warningSchema } from '../scheduling/rota-settings';

/** By one call. */
export const MAX_FILLED_SHIFTS = 200;

/** What taking a shift, or giving one up, adds to one person's week. */
export const coverEffectSchema = z.object({
  memberId: field.id,
  displayName: z.string(),
  /** Null where they have no rate. */
  cost: field.money.nullable(),
  workedMinutes: z.int(),
  overtimeMinutes: z.int(),
  /** What they have that week without it. */
  weekMinutes: z.int(),
  /** Only those that it raises or makes worse. */
  warnings: z.array(warningSchema),
});

export type CoverEffect = z.output<typeof coverEffectSchema>;

export const findingCoverRoutes = defineRoutes({
  listCandidates: {
    method: 'GET',
    path: '/open-shifts/:id/candidates',
    summary:
      'Who is free for an open shift: those with no warnings first, then by cost or, for a supervisor, by fewest hours',
    access: 'rota.change',
    slow: true,
    params: idParams,
    reply: listOf(coverEffectSchema).extend({
      shift: openShiftSchema,
      /** Whether giving it makes a draft, unless the caller says otherwise. */
      givesAsDraft: z.boolean(),
      /** Whether the caller may change it. A supervisor can only give one that is for everyone. */
      canChange: z.boolean(),
      claim: z.object({ id: field.id, memberId: field.id }).nullable(),
    }),
  },
  fillOpenShifts: {
    method: 'POST',
    path: '/open-shifts/fill',
    summary:
      'Draft each open shift that nobody has claimed, earliest first, for its best candidate with no warning',
    access: 'rota.change',
    audit: 'open_shift.changed',
    once: 'change',
    slow: true,
    body: publishedSpan,
    reply: z.object({
      /** How many of those days' shifts are still open. */
      left: z.int(),
    }),
  },
  claimOpenShift: {
    method: 'POST',
    path: '/open-shifts/:id/claim',
    summary:
      'Take an open shift, or hold it for approval if it needs that or would raise a warning',
    access: 'shifts.work',
    audit: 'cover_request.added',
    once: 'create',
    revises: 'the open shift',
    params: idParams,
    reply: coverRequestSchema,
    refusals: ['already_taken', 'not_free', 'shift_over', 'too_many_requests'],
  },
});
