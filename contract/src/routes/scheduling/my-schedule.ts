import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';
import { rotaDaySchema } from './rota';

export const MY_SCHEDULE_DAYS = 14;
export const MAX_COLLEAGUES_NAMED = 6;

const ownDay = rotaDaySchema.extend({
  date: field.date,
  /** It is changed, and they have usual hours from which it departs. */
  isUnusual: z.boolean().default(false),
  /** They have no usual hours, and its week is past the last that the rota has set for them. */
  isUnplanned: z.boolean().default(false),
  holiday: z
    .object({ name: z.string(), startsAt: field.time.nullable(), comesIn: z.boolean() })
    .optional(),
  /** Those of their own team who are in at the same time and site. `names` are the first few. */
  colleagues: z.object({ count: z.int(), names: z.array(z.string()) }).optional(),
});

export type OwnDay = z.output<typeof ownDay>;

export const myScheduleRoutes = defineRoutes({
  getMySchedule: {
    method: 'GET',
    path: '/me/schedule',
    summary: "The caller's published hours for two weeks, from today or from a date",
    access: 'member',
    query: z.object({ from: field.date.optional() }),
    reply: z.object({
      days: z.array(ownDay),
      /** The last day that the rota has set for them. Usual hours run on beyond it. */
      lastPlanned: field.date.nullable().default(null),
    }),
  },
});
