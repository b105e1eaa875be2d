import * as z from 'zod';
import { because, field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';
import { teamQuery } from '../company/teams';

/** For one person, of those that have not ended. */
export const MAX_UNAVAILABILITY = 100;

export const newUnavailabilitySchema = z
  .object({
    memberId: field.id.optional(),
    weekdays: z.array(field.weekday).min(1).max(7).optional().describe('Each week, on these days'),
    from: field.date.optional().describe('With weekdays, today if left out'),
    to: field.date.optional().describe('If left out: no end with weekdays, and else the same day'),
    start: field.time.optional().describe('With end. Without them, the whole day'),
    end: field.time.optional(),
    note: field.line(80).optional(),
  })
  .refine(
    ({ weekdays, from }) => Boolean(weekdays ?? from),
    because('when_required', 'Give weekdays, or a first day', ['from']),
  )
  .refine(
    ({ from, to }) => !from || !to || from <= to,
    because('end_before_start', 'The last day is before the first', ['to']),
  )
  .refine(
    ({ start, end }) => !start === !end,
    because('times_incomplete', 'Give both a start and an end, or neither', ['end']),
  )
  .refine(
    ({ start, end }) => !start || start !== end,
    because('equal_times', 'The start and the end are the same time', ['end']),
  );

const unavailabilitySchema = z.object({
  id: field.id,
  memberId: field.id,
  weekdays: z.array(field.weekday).nullable(),
  from: field.date,
  to: field.date.nullable(),
  start: field.time.nullable(),
  end: field.time.nullable(),
  note: z.string().nullable(),
});

export type UnavailableTime = z.output<typeof unavailabilitySchema>;

export const unavailabilityRoutes = defineRoutes({
  listUnavailability: {
    method: 'GET',
    path: '/unavailability',
    summary: 'When people cannot work, from today on or in a range, as far as the caller may see',
    access: 'cover.arrange',
    query: teamQuery.extend({
      from: field.date.optional(),
      to: field.date.optional(),
      memberId: field.id.optional(),
    }),
    reply: listOf(unavailabilitySchema),
  },
  addUnavailability: {
    method: 'POST',
    path: '/unavailability',
    summary: 'Say when one cannot work, each week or on dates; the rota then warns of it',
    access: 'cover.arrange',
    light: true,
    audit: 'unavailability.added',
    once: 'create',
    body: newUnavailabilitySchema,
    reply: z.object({ id: field.id }),
    refusals: ['too_much_unavailability'],
  },
  removeUnavailability: {
    method: 'DELETE',
    path: '/unavailability/:id',
    summary: 'Take it back',
    access: 'cover.arrange',
    light: true,
    audit: 'unavailability.removed',
    once: 'change',
    params: idParams,
  },
});
