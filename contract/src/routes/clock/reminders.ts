import * as z from 'zod';
import { defineRoutes } from '../../route';

const reminderChoices = z.object({
  /** The caller's shift has begun without them. */
  notStarted: z.boolean(),
  /** The caller is on shift after its scheduled end. */
  stillOnShift: z.boolean(),
  /** The caller's meal must begin soon. */
  mealDue: z.boolean(),
  /** For a manager: who has not arrived. */
  notArrivedDigest: z.boolean(),
});

export const REMINDER_KINDS = reminderChoices.keyof().options;

export type ReminderChoices = z.output<typeof reminderChoices>;
export type ReminderKind = keyof ReminderChoices;
export type ScheduleReminderKind = Exclude<ReminderKind, 'mealDue'>;

/** How long after the scheduled start or end each reminder goes out. */
export const REMINDER_DELAY_MINUTES: Record<ScheduleReminderKind, number> = {
  notStarted: 10,
  stillOnShift: 15,
  notArrivedDigest: 20,
};

/** How long before a meal is due its reminder goes out. */
export const MEAL_NOTICE_MINUTES = 30;

export const remindersRoutes = defineRoutes({
  getReminders: {
    method: 'GET',
    path: '/me/reminders',
    summary: 'Which reminders the caller gets',
    access: 'user',
    reply: reminderChoices,
  },
  setReminders: {
    method: 'PATCH',
    path: '/me/reminders',
    summary: 'Turn reminders on or off',
    access: 'user',
    audit: { none: "It concerns only the caller's account" },
    body: reminderChoices.partial(),
    reply: reminderChoices,
  },
});
