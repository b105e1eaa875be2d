import { SHIFT_EDGES } from '@attendance/domain/corrections';
import { ACTOR_KINDS, SHIFT_ACTIONS } from '@attendance/domain/shifts';
import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf, pageOf, pageQuery } from '../../lists';
import { reasonSchema, REQUEST_STATUSES, requestFields } from '../../requests';
import { defineRoutes } from '../../route';
import { punchSchema } from './punches';
import { memberPeriodQuery, shiftSchema } from './shifts';

const REQUEST_KINDS = [
  'correction',
  'missing_shift',
  'refused_punch',
  'gap',
  'kiosk_punch',
  'kiosk_wrong_pin',
] as const;

const newTimes = z.object({ startAt: field.instant, endAt: field.instant });
const { id: clientId } = punchSchema.shape;
const punchId = clientId.unwrap();

const refusedPunchId = field.id
  .optional()
  .describe('A refused punch in the review list that these times settle');

const newRequest = z.discriminatedUnion('kind', [
  newTimes.partial().extend({
    kind: z.literal('correction'),
    id: clientId,
    shiftId: field.id,
    reason: reasonSchema,
  }),
  newTimes.extend({
    kind: z.literal('missing_shift'),
    id: clientId,
    jobId: field.id.nullish(),
    reason: reasonSchema,
  }),
  punchSchema.extend({
    kind: z.literal('refused_punch'),
    punchId,
    punch: z.enum(['start', 'end', 'break']),
    jobId: field.id.nullish(),
  }),
  /** `punchId` names the start that followed the automatic check-out. */
  z.object({ kind: z.literal('gap'), id: clientId, punchId }),
]);

export const requestSchema = requestFields.extend({
  kind: z.enum(REQUEST_KINDS),
  /** The shift that it would change or, once approved, that it changed or added. */
  shiftId: field.id.nullable(),
  /** The earliest time that it bears on. */
  at: field.instant,
  /** The times asked for; null for one that is to stay. For a punch they are the likely ones. */
  startAt: field.instant.nullable(),
  endAt: field.instant.nullable(),
  punch: z.object({ edge: z.enum(SHIFT_EDGES), at: field.instant }).nullable(),
  /** Of the shift that it would add. */
  jobId: field.id.nullable().default(null),
  /** The shift as approving left it. */
  granted: shiftSchema
    .pick({ startAt: true, endAt: true })
    .extend({ isAsAsked: z.boolean() })
    .nullable()
    .default(null),
  reason: z.string().nullable(),

  note: z.string().nullable(),
});

/** The shift as this change left it. What it was before is the entry before. */
const historyEntry = shiftSchema
  .pick({
    startAt: true,
    endAt: true,
    startMethod: true,
    endMethod: true,
    flags: true,
    jobId: true,
  })
  .extend({
    action: z.enum(SHIFT_ACTIONS),
    recordedAt: field.instant,
    actorKind: z.enum(ACTOR_KINDS),
    /** Null unless a person did it. */
    actorName: z.string().nullable(),
    reason: z.string().nullable(),
    /** The request that this change granted. */
    requestId: field.id.nullable(),
  });

const shiftDetails = shiftSchema.extend({
  employee: z.string(),
  zoneName: z.string().nullable(),
  locked: z.boolean(),
  /** Oldest first. */
  history: z.array(historyEntry),
  /** Newest first. */
  requests: z.array(requestSchema),
});

export type NewRequest = z.output<typeof newRequest>;
export type ShiftRequest = z.output<typeof requestSchema>;
export type HistoryEntry = z.output<typeof historyEntry>;
export type ShiftDetails = z.output<typeof shiftDetails>;

export const correctionsRoutes = defineRoutes({
  getShift: {
    method: 'GET',
    path: '/shifts/:id',
    summary: 'A shift, voided or not, with its history and the requests about it',
    access: 'timesheets.read',
    light: true,
    params: idParams,
    reply: shiftDetails,
  },
  addShift: {
    method: 'POST',
    path: '/shifts',
    summary: 'Add a shift that was never recorded; with a null end it is still running',
    access: 'shifts.review',
    light: true,
    audit: 'shift.added',
    once: 'create',
    body: newTimes.extend({
      memberId: field.id,
      endAt: field.instant.nullable(),
      jobId: field.id.nullish(),
      reason: reasonSchema,
      refusedPunchId,
    }),
    reply: shiftSchema,
    refusals: ['overlap', 'period_locked'],
  },
  correctShift: {
    method: 'PATCH',
    path: '/shifts/:id',
    summary: 'Review a shift, with or without new times; an end closes an open one',
    access: 'shifts.review',
    light: true,
    audit: 'shift.changed',
    once: 'change',
    revises: 'the shift',
    params: idParams,
    body: newTimes.partial().extend({
      resumedAt: field.instant
        .optional()
        .describe('Takes a break out: from here to the present end becomes a second shift'),
      jobId: field.id.nullish(),
      reason: reasonSchema,
      refusedPunchId,
    }),
    reply: shiftSchema,
    refusals: ['overlap', 'period_locked', 'shift_voided'],
  },
  voidShift: {
    method: 'POST',
    path: '/shifts/:id/void',
    summary: 'Make a shift count for nothing; its history stays',
    access: 'shifts.review',
    light: true,
    audit: 'shift.voided',
    once: 'change',
    revises: 'the shift',
    params: idParams,
    body: z.object({ reason: reasonSchema }),
    reply: shiftSchema,
    refusals: ['period_locked', 'shift_voided'],
  },
  restoreShift: {
    method: 'POST',
    path: '/shifts/:id/restore',
    summary: 'Make a voided shift count again; one with flags returns to the review list',
    access: 'shifts.review',
    light: true,
    audit: 'shift.restored',
    once: 'change',
    revises: 'the shift',
    params: idParams,
    body: z.object({ reason: reasonSchema }),
    reply: shiftSchema,
    refusals: ['overlap', 'period_locked'],
  },
  listVoidedShifts: {
    method: 'GET',
    path: '/voided-shifts',
    summary: "One member's voided shifts that began in the period, oldest first",
    access: 'timesheets.read',
    query: memberPeriodQuery,
    reply: listOf(shiftSchema),
  },
  createRequest: {
    method: 'POST',
    path: '/requests',
    summary: 'Ask a manager to put hours right; sending the same id again gets the same request',
    access: 'shifts.work',
    audit: { none: 'The request is its own record, and changes nothing until it is decided' },
    once: 'create',
    body: newRequest,
    reply: requestSchema,
    refusals: [
      'overlap',
      'period_locked',
      'shift_voided',
      'nothing_to_ask',
      'no_gap',
      'too_many_requests',
    ],
  },
  listRequests: {
    method: 'GET',
    path: '/requests',
    summary: "The caller's requests, or for a manager those of the member named, newest first",
    access: 'timesheets.read',
    query: pageQuery.extend({
      memberId: field.id.optional(),
      status: z.enum(REQUEST_STATUSES).optional(),
    }),
    reply: pageOf(requestSchema),
  },
  withdrawRequest: {
    method: 'POST',
    path: '/requests/:id/withdraw',
    summary: "Take back one of the caller's open requests",
    access: 'shifts.work',
    audit: { none: 'The request is its own record, and changes nothing until it is decided' },
    once: 'change',
    revises: 'the request',
    params: idParams,
    reply: requestSchema,
    refusals: ['request_closed'],
  },
  approveRequest: {
    method: 'POST',
    path: '/requests/:id/approve',
    summary: 'Grant a request as it stands, or with the times given',
    access: 'shifts.review',
    light: true,
    audit: 'request.approved',
    once: 'change',
    revises: 'the request',
    params: idParams,
    body: newTimes
      .extend({
        endAt: field.instant.nullable().describe('Null leaves a new shift running'),
        note: reasonSchema,
        shiftRevision: z
          .int()
          .describe('The revision of the shift that it would change, or 0 for a new one'),
      })
      .partial(),
    reply: requestSchema,
    refusals: [
      'request_closed',
      'times_needed',
      'overlap',
      'shift_voided',
      'earlier_end_first',
      'period_locked',
    ],
  },
  declineRequest: {
    method: 'POST',
    path: '/requests/:id/decline',
    summary: 'Decline a request, saying why',
    access: 'shifts.review',
    light: true,
    audit: 'request.declined',
    once: 'change',
    revises: 'the request',
    params: idParams,
    body: z.object({ note: reasonSchema }),
    reply: requestSchema,
    refusals: ['request_closed'],
  },
});
