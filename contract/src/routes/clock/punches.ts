import * as z from 'zod';
import { because, field } from '../../fields';
import { defineRoutes } from '../../route';
import { shiftSchema } from './shifts';
import { pointSchema } from '../company/zones';

export const punchSchema = z.object({
  /** Sending the same id again gets the first outcome. */
  id: z.guid().toLowerCase().optional(),
  at: field.deviceInstant,
  /** The phone's clock at this attempt. The server uses only the time between the two. */
  sentAt: field.deviceInstant.optional(),
});

/** Room for anything that a QR code can hold, so that a foreign code is refused by name. */
const qrPayload = z.string().trim().max(8000);

export const answered = z
  .boolean()
  .optional()
  .describe(
    'True once the person has said that they are arriving, or leaving: a start then closes a shift that was left open, and an end after a break or an automatic check-out asks a manager for the time between. False is refused while that is in doubt',
  );

const startBody = punchSchema
  .extend({
    method: z.enum(['qr', 'location']),
    qrPayload: qrPayload.optional(),
    ...pointSchema.partial().shape,
    accuracy: z.number().min(0).optional(),
    mocked: z.boolean().optional(),
    jobId: field.id.nullish().describe("Left out, it is the rota's. Null is no job"),
    answered,
  })
  .refine(
    ({ lat, lng, accuracy }) => typeof lat === typeof lng && typeof lng === typeof accuracy,
    because('half_a_fix', 'Give lat, lng and accuracy together, or none of them', ['lat']),
  );

export const actualEndSchema = z.object({
  id: punchSchema.shape.id.unwrap(),
  during: field.instant.describe(
    'Any time within the shift, whose id an offline phone may not know',
  ),
  endAt: field.instant.optional().describe('Left out to confirm an automatic check-out'),
});

export const ACTUAL_END_REFUSALS = [
  'not_on_shift',

  'overlap',
  'period_locked',
  'too_many_requests',
] as const;

/** The caller's overtime pay this month. */
export const monthPaySchema = z.object({ month: field.month, pay: field.money.nullable() });

export const punchesRoutes = defineRoutes({
  startShift: {
    method: 'POST',
    path: '/shifts/start',
    summary: 'Start a shift by QR code or by location',
    access: 'shifts.work',
    audit: { none: "The punch and its shift's history are the record" },
    body: startBody,
    reply: shiftSchema,
    refusals: [
      'too_old',
      'already_on_shift',
      'consent_required',
      'wrong_company',
      'qr_invalid',
      'location_required',
      'outside_zone',
      'direction_unclear',
      'overlap',
      'period_locked',
    ],
  },
  endShift: {
    method: 'POST',
    path: '/shifts/end',
    summary: 'End a shift by QR code',
    access: 'shifts.work',
    audit: { none: "The punch and its shift's history are the record" },
    body: punchSchema.extend({
      qrPayload,
      insideZone: z.boolean().optional(),
      answered,
      withMonth: z.boolean().optional().describe("Asks for the month's overtime pay in the reply"),
    }),
    reply: shiftSchema.extend({ month: monthPaySchema.optional() }),
    refusals: [
      'too_old',
      'wrong_company',
      'qr_invalid',
      'not_on_shift',
      'direction_unclear',
      'sent_for_approval',
      'period_locked',
    ],
  },
  exitZone: {
    method: 'POST',
    path: '/shifts/exit',
    summary: 'End a shift because the phone left the work zones',
    access: 'shifts.work',
    audit: { none: "The punch and its shift's history are the record" },
    body: punchSchema.extend({ unconfirmed: z.boolean().optional() }),
    reply: shiftSchema,
    refusals: ['too_old', 'not_on_shift', 'consent_required', 'period_locked'],
  },
  takeBreak: {
    method: 'POST',
    path: '/shifts/break',
    summary: 'End a shift for a break; coming back is an ordinary start',
    access: 'shifts.work',
    audit: { none: "The punch and its shift's history are the record" },
    body: punchSchema.extend({ insideZone: z.boolean().optional() }),
    reply: shiftSchema,
    refusals: ['too_old', 'not_on_shift', 'breaks_off', 'period_locked'],
  },
  switchJob: {
    method: 'POST',
    path: '/shifts/switch-job',
    summary: 'Go on at another job: the shift ends, and the next starts at the same moment',
    access: 'shifts.work',
    audit: { none: "The punch and its shift's history are the record" },
    body: punchSchema.extend({ jobId: field.id.nullable() }),
    reply: shiftSchema,
    refusals: ['too_old', 'not_on_shift', 'period_locked'],
  },
  giveActualEnd: {
    method: 'POST',
    path: '/shifts/actual-end',
    summary:
      'Say when a shift that was ended for the caller really ended, for a manager to approve',
    access: 'shifts.work',
    audit: { none: "The request and the shift's history are the record" },
    body: actualEndSchema,
    refusals: ACTUAL_END_REFUSALS,
  },
  pingPresence: {
    method: 'POST',
    path: '/shifts/ping',
    summary:
      'Say whether the phone is inside a zone; only the latest is kept, until the shift closes',
    access: 'shifts.work',
    audit: { none: 'Only the latest ping is kept, so that nobody can be followed' },
    body: z.object({ insideZone: z.boolean() }),
    refusals: ['not_on_shift', 'consent_required'],
  },
});
