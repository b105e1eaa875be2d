import { ABSENCE_KINDS } from '@attendance/domain/schedules';
import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';
import { blockSchema } from '../../working-hours';
import { requestSchema } from '../clock/corrections';
import { monthPaySchema } from '../clock/punches';
import { looseEndSchema, shiftSchema } from '../clock/shifts';
import { zoneSchema } from '../company/zones';
import { unreadCountsSchema } from '../messaging/messages';
import { webPushSchema } from '../messaging/pushes';
import { meSchema } from '../people/account';
import { jobBlockSchema, jobChoicesSchema } from '../terms/jobs';
import { payPolicySchema } from '../terms/pay-rules';

const plannedDay = z.object({
  date: field.date,
  /** Those that start on this date, less whatever a holiday takes. */
  blocks: z.array(jobBlockSchema),
  /** The same as they are scheduled, with their breaks, which is how pay reads them. */
  hours: z.array(blockSchema).default([]),
  holidayName: z.string().nullable(),
  absence: z.enum(ABSENCE_KINDS).nullable(),
  /** Those of leave for a part of the day. */
  leaveMinutes: z.int().default(0),
});

const todaySchema = z.object({
  memberId: field.id,
  /** Since yesterday began, oldest first. */
  shifts: z.array(shiftSchema),
  /** The ids of those whose end the person or a manager has since spoken for. */
  settledShiftIds: z.array(field.id).default([]),
  /** Those from before `shifts` that still wait for the person's word, oldest first. */
  looseEnds: z.array(looseEndSchema).default([]),
  /** Requests about a shift's end that are open or were lately decided, newest first. */
  endRequests: z.array(requestSchema).default([]),
  /** From yesterday, for two weeks, so that a phone with no network still knows its hours. */
  days: z.array(plannedDay),
  zones: z.array(zoneSchema),
  jobs: jobChoicesSchema.default([]),
  /** Those that bear on `days`, so that the phone can count paid time and meals with no network. */
  payRules: z.array(payPolicySchema).default([]),
  /** No meal is owed to them. */
  exempt: z.boolean().default(false),
  /** The type of leave that reporting sick takes. */
  sickTypeId: z.string().nullable().default(null),
  month: monthPaySchema,
  /** As `GET /me`, `/unread` and `/push/web-key` answer, so that opening the app takes one request. */
  me: meSchema.optional(),
  unread: unreadCountsSchema.optional(),
  webPush: webPushSchema.optional(),
});

export type Today = z.output<typeof todaySchema>;

export const todayRoutes = defineRoutes({
  getToday: {
    method: 'GET',
    path: '/today',
    summary: "All that the caller's phone needs to show the day and to punch offline",
    access: 'member',
    short: true,
    reply: todaySchema,
  },
});
