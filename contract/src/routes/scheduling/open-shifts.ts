import { BLOCK_FAULTS, faultsOfCycle } from '@attendance/domain/schedules';
import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { periodQuery } from '../../period';
import { defineRoutes } from '../../route';
import { rotaBlockSchema } from '../../working-hours';
import { teamQuery } from '../company/teams';

/** For a company, of those from today on. */
export const MAX_OPEN_SHIFTS = 2000;

export const openBlockInput = rotaBlockSchema.superRefine((block, context) => {
  for (const { reason, field: name } of faultsOfCycle([[block], []]))
    context.addIssue({
      code: 'custom',
      message: BLOCK_FAULTS[reason],
      params: { reason },
      path: [name],
    });
});

const openShiftInput = z.object({
  date: field.date,
  block: openBlockInput,
  teamId: field.id.nullish().describe('Without one, anyone may take it'),
  needsApproval: z.boolean().optional().describe('For a claim. True unless it is set'),
  offered: z.boolean().optional().describe('Offer it now, rather than when its day is published'),
});

export const openShiftSchema = z.object({
  id: field.id,
  revision: field.revision,
  date: field.date,
  block: rotaBlockSchema,
  teamId: field.id.nullable(),
  needsApproval: z.boolean(),
  /** One that is `claimed` is held until that claim is decided. Lists leave out the `taken`. */
  status: z.enum(['draft', 'offered', 'claimed', 'taken']),
});

export type OpenShift = z.output<typeof openShiftSchema>;

const leaveDays = periodQuery.safeExtend({ memberId: field.id });

export const openShiftsRoutes = defineRoutes({
  listOpenShifts: {
    method: 'GET',
    path: '/open-shifts',
    summary:
      'Shifts that nobody has, from today on or in a range; for an employee, those offered to their team',
    access: 'cover.arrange',
    query: teamQuery.extend({
      from: field.date.optional(),
      to: field.date.optional(),
      toTake: z
        .union([z.boolean(), z.stringbool()])
        .optional()
        .describe('Only those that the caller is free to claim'),
    }),
    reply: listOf(openShiftSchema),
  },
  createOpenShift: {
    method: 'POST',
    path: '/open-shifts',
    summary: 'Add a shift that nobody has yet; it is offered once its day is published',
    access: 'rota.change',
    audit: 'open_shift.added',
    once: 'create',
    body: openShiftInput,
    reply: z.object({ id: field.id }),
    refusals: ['too_many_open_shifts'],
  },
  updateOpenShift: {
    method: 'PATCH',
    path: '/open-shifts/:id',
    summary: 'Change an open shift, offer it or take the offer back; a claim of other hours lapses',
    access: 'rota.change',
    audit: 'open_shift.changed',
    once: 'change',
    revises: 'the open shift',
    params: idParams,
    body: openShiftInput.partial(),
    refusals: ['already_taken'],
  },
  removeOpenShift: {
    method: 'DELETE',
    path: '/open-shifts/:id',
    summary: 'Remove an open shift',
    access: 'rota.change',
    light: true,
    audit: 'open_shift.removed',
    once: 'change',
    revises: 'the open shift',
    params: idParams,
    refusals: ['already_taken'],
  },
  giveOpenShift: {
    method: 'POST',
    path: '/open-shifts/:id/give',
    summary: 'Give an open shift to someone who is free; it opens again if that draft is undone',
    access: 'rota.change',
    light: true,
    audit: 'open_shift.changed',
    once: 'change',
    revises: 'the open shift',
    params: idParams,
    body: z.object({
      memberId: field.id,
      draft: z
        .boolean()
        .optional()
        .describe('By default it is published at once if it is offered, or covers leave'),
    }),
    refusals: ['already_taken', 'not_free', 'shift_over', 'period_locked'],
  },
  listUncoveredShifts: {
    method: 'GET',
    path: '/open-shifts/uncovered',
    summary:
      "The coming shifts that a member's leave or leaving uncovers, and that are not open yet",
    access: 'rota.change',
    query: leaveDays,
    reply: listOf(
      z.object({
        date: field.date,
        block: rotaBlockSchema,
        /** How many of their team could take it. */
        freeCount: z.int(),
      }),
    ).extend({
      displayName: z.string(),
      /** Some are uncovered because their employment ends. */
      hasLeft: z.boolean().default(false),
    }),
  },
  openUncoveredShifts: {
    method: 'POST',
    path: '/open-shifts/uncovered',
    summary: 'Open those shifts; the leave counts and pays as before',
    access: 'rota.change',
    audit: 'open_shift.added',
    once: 'change',
    body: leaveDays.safeExtend({ offered: openShiftInput.shape.offered }),
    /** All that are open for those days of leave. */
    reply: listOf(openShiftSchema),
    refusals: ['too_many_open_shifts'],
  },
});
