import { ABSENCE_KINDS } from '@attendance/domain/schedules';
import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';
import { shiftSchema } from '../clock/shifts';
import { zoneSchema } from '../company/zones';

const plannedDay = z.object({
  date: field.date,
  /** Those that start on this date, less whatever a holiday takes. */
  blocks: z.array(z.object({ startAt: field.instant, endAt: field.instant })),
  holidayName: z.string().nullable(),
  absence: z.enum(ABSENCE_KINDS).nullable(),
});

const todaySchema = z.object({
  memberId: field.id,
  /** Since yesterday began, oldest first. */
  shifts: z.array(shiftSchema),
  /** From yesterday, for two weeks, so that a phone with no network still knows its hours. */
  days: z.array(plannedDay),
  zones: z.array(zoneSchema),
  month: z.object({ month: field.month, pay: field.money.nullable() }),
});

export type Today = z.output<typeof todaySchema>;

export const todayRoutes = defineRoutes({
  getToday: {
    method: 'GET',
    path: '/today',
    summary: "All that the caller's phone needs to show the day and to punch offline",
    access: 'member',
    reply: todaySchema,
  },
});
