import { HOUR_CYCLES } from '@attendance/domain/typed';
import { PUNCH_KINDS } from '@attendance/domain/punches';
import * as z from 'zod';
import { field, idParams } from '../../fields';
import { pageOf, pageQuery } from '../../lists';
import { defineRoutes } from '../../route';
import { blockSchema } from '../../working-hours';
import { ISSUE_STATUSES } from './messages';

const ALERT_KINDS = [
  'auto_exit',
  'timeout',
  'punch_refused',
  'shift_changed',
  'old_shift_added',
  'record_claimed',
  'record_taken',
  'request_made',
  'request_approved',
  'request_declined',
  'leave_requested',
  'leave_given_up',
  'leave_approved',
  'leave_declined',
  'leave_entered',
  'leave_cancelled',
  'schedule_changed',
  'open_shift_offered',
  'open_shift_taken',
  'swap_asked',
  'swap_accepted',
  'cover_requested',
  'cover_approved',
  'cover_declined',
  'cover_off',
  'confirm_hours',
  'statement_ready',
  'issue_updated',
  'own_pay_changed',
  'own_hours_changed',
] as const;

/** Ids, dates, times and keywords alone: a name or free text here would outlive its owner's account. */
const alertDetailsSchema = z
  .object({
    zoneId: field.id,
    requestId: field.id,
    colleagueId: field.id,
    issueId: field.id,
    issueStatus: z.enum(ISSUE_STATUSES),
    punch: z.enum(PUNCH_KINDS),
    punchId: z.string(),
    refusal: z.string(),
    from: field.date,
    to: field.date,
    /** The first few days of a rota that moved, with their times now and before. */
    days: z.array(
      z.object({ date: field.date, blocks: z.array(blockSchema), was: z.array(blockSchema) }),
    ),
    moreDays: z.int(),
  })
  .partial();

const alertSchema = z.object({
  id: field.id,
  kind: z.enum(ALERT_KINDS),
  /** Whom it is about. */
  memberId: field.id,
  shiftId: field.id.nullable(),
  at: field.instant,
  raisedAt: field.instant,
  details: alertDetailsSchema,
  title: z.string(),
  body: z.string(),
  /** The screen of the app that it leads to. */
  path: z.string(),
  unread: z.boolean(),
});

export type Alert = z.output<typeof alertSchema>;
export type AlertKind = (typeof ALERT_KINDS)[number];
export type AlertDetails = z.output<typeof alertDetailsSchema>;

const alertChoices = z.object({
  /** A manager also gets the alerts that go to supervisors. */
  allTeams: z.boolean(),
});

export const alertsRoutes = defineRoutes({
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    summary:
      "The caller's own alerts, and those about the people whom they answer for, newest first",
    access: 'member',
    query: pageQuery.extend({
      language: field.language.optional(),
      hourCycle: z.enum(HOUR_CYCLES).optional(),
    }),
    reply: pageOf(alertSchema),
  },
  markAlertsRead: {
    method: 'POST',
    path: '/alerts/:id/read',
    summary: 'Mark an alert and all older ones as read',
    access: 'member',
    audit: { none: 'It only marks what the caller has read' },
    params: idParams,
  },
  getAlertChoices: {
    method: 'GET',
    path: '/me/alerts',
    summary: 'Which alerts about others the caller gets',
    access: 'member',
    reply: alertChoices,
  },
  setAlertChoices: {
    method: 'PUT',
    path: '/me/alerts',
    summary: 'Choose which alerts about others to get',
    access: 'member',
    audit: { none: 'It changes only what the caller is told' },
    body: alertChoices,
    reply: alertChoices,
  },
});
