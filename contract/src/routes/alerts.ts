import { PUNCH_KINDS } from '@attendance/domain/shifts';
import * as z from 'zod';
import { field } from '../fields';
import { defineRoutes } from '../route';

export const ALERT_KINDS = [
  'auto_exit',
  'timeout',
  'punch_refused',
  'shift_changed',
  'request_made',
  'request_approved',
  'request_declined',
  'schedule_changed',
] as const;

/** Ids, dates and keywords alone: a name or free text here would outlive its owner's account. */
export const alertDetailsSchema = z
  .object({
    zoneId: field.id,
    requestId: field.id,
    punch: z.enum(PUNCH_KINDS),
    punchId: z.string(),
    refusal: z.string(),
    from: field.date,
    to: field.date,
  })
  .partial();

export type AlertKind = (typeof ALERT_KINDS)[number];
export type AlertDetails = z.output<typeof alertDetailsSchema>;

export const alertsRoutes = defineRoutes({});
