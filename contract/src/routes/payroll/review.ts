import { FIX_BASES, FIX_OBSTACLES, SHIFT_EDGES } from '@attendance/domain/corrections';
import { hasUnlikelyEnd } from '@attendance/domain/shifts';
import * as z from 'zod';
import { field, idParams } from '../../fields';
import { reasonSchema } from '../../requests';
import { defineRoutes } from '../../route';
import { coverRequestSchema } from '../scheduling/cover-requests';
import { leaveSchema } from '../scheduling/leave';
import { requestSchema } from '../clock/corrections';
import { shiftSchema } from '../clock/shifts';
import { teamQuery } from '../company/teams';
import { coverEffectSchema } from './finding-cover';

/** Of each kind. The rest move up as these are decided. */
export const MAX_REVIEW_ITEMS = 250;

/** A difference in one person's totals. An amount is null where they have no rate. */
const effect = z.object({
  workedMinutes: z.int(),
  overtimeMinutes: z.int(),
  pay: field.money.nullable(),
  gross: field.money.nullable(),
});

const briefShift = shiftSchema.pick({
  id: true,
  revision: true,
  startAt: true,
  endAt: true,
  flags: true,
});

const fix = z.object({
  /** Null for a new shift. */
  shift: briefShift.nullable(),
  startAt: field.instant,
  endAt: field.instant.nullable(),
  /** Where it takes a break out: from here to the shift's present end becomes a second shift. */
  resumedAt: field.instant.optional(),
  basis: z.enum(FIX_BASES),
  effect,
});

const about = z.object({ id: field.id, memberId: field.id, employee: z.string() });
const occasion = about.extend({
  at: field.instant,
  /** Its day, or that of the shift it would change, is locked, so there is no fix. */
  locked: z.boolean(),
  fix: fix.nullable(),
  /** Why it has no fix, where approving it as it stands would be refused with this code. */
  obstacle: z.enum(FIX_OBSTACLES).nullable(),
  /** With no fix: the shift in its way, or else one that its punch could belong to. */
  related: briefShift.nullable(),
});

const reviewItem = z.discriminatedUnion('kind', [
  occasion.extend({ kind: z.literal('request'), request: requestSchema }),
  occasion.extend({ kind: z.literal('shift'), shift: shiftSchema, earns: effect }),
  occasion.extend({
    kind: z.literal('refused_punch'),
    edge: z.enum(SHIFT_EDGES),
    refusal: z.string(),
  }),
  about.extend({
    kind: z.literal('leave'),
    at: field.instant,
    locked: z.boolean(),
    leave: leaveSchema,
  }),
  /** Someone on a salary was due, and has neither work nor leave. A lock does not wait for it. */
  about.extend({
    kind: z.literal('no_show'),
    at: field.instant,
    date: field.date,
    dayRevision: z.int(),
  }),
  /** A claim, or a swap that the colleague has accepted. A lock does not wait for it. */
  about.extend({
    kind: z.literal('cover'),
    at: field.instant,
    request: coverRequestSchema,
    effects: z.array(coverEffectSchema),
  }),
  about.extend({ kind: z.literal('missing_rate'), overtimeMinutes: z.int() }),
]);

const counts = z.object({
  shifts: z.int(),
  refusedPunches: z.int(),
  requests: z.int(),
  missingRates: z.int(),
  leave: z.int(),
  noShows: z.int(),
  cover: z.int().default(0),
  /** Includes what is beyond the list's limit. */
  total: z.int(),
});

export type PayEffect = z.output<typeof effect>;
export type ReviewFix = z.output<typeof fix>;
export type ReviewItem = z.output<typeof reviewItem>;
export type TimeOffItem = Extract<ReviewItem, { kind: 'leave' | 'no_show' }>;
export type CoverItem = Extract<ReviewItem, { kind: 'cover' }>;
export type HoursItem = Exclude<ReviewItem, TimeOffItem | CoverItem>;

/** Whether it may be accepted among others. One whose end is probably wrong may not, whatever it earns. */
export function isHarmless({
  shift,
  earns,
  fix,
  obstacle,
}: Extract<ReviewItem, { kind: 'shift' }>): boolean {
  return (
    shift.endAt !== null &&
    earns.overtimeMinutes <= 0 &&
    !fix &&
    !obstacle &&
    !hasUnlikelyEnd(shift)
  );
}

export const reviewRoutes = defineRoutes({
  getReview: {
    method: 'GET',
    path: '/review',
    summary: 'What needs a decision, oldest first, each with its likely fix and what that costs',
    access: 'shifts.review',
    query: teamQuery.extend({ memberId: field.id.optional() }),
    reply: z.object({
      items: z.array(reviewItem),
      hasMore: z.boolean(),
      /** People with shifts and no rate, where there are too many of them to list. Otherwise 0. */
      unlistedWithoutRate: z.int(),
      /** Running shifts that began before today. They need no decision, but a lock waits for them. */
      openSinceYesterday: z.int(),
    }),
  },
  getReviewCounts: {
    method: 'GET',
    path: '/review/counts',
    summary: 'How many items of each kind the review list has',
    access: 'shifts.review',
    query: teamQuery,
    reply: counts,
  },
  acceptShifts: {
    method: 'POST',
    path: '/review/accept',
    summary:
      'Review flagged shifts as they stand, leaving any that is open, earns overtime or probably ends wrongly',
    access: 'shifts.review',
    audit: 'shift.approved',
    body: z.object({
      shiftIds: z.array(field.id).min(1).max(MAX_REVIEW_ITEMS),
      revisions: z
        .record(field.id, z.int())
        .optional()
        .describe('By shift, as last read. One that has changed since is left'),
      reason: reasonSchema,
    }),
    reply: z.object({ accepted: z.int() }),
  },
  excuseNoShow: {
    method: 'POST',
    path: '/review/no-shows/excuse',
    summary: 'Take a missed day off the list, and leave the salary as it is',
    access: 'rota.change',
    light: true,
    audit: 'no_show.dismissed',
    body: z.object({ memberId: field.id, date: field.date }),
  },
  dismissRefusedPunch: {
    method: 'POST',
    path: '/review/refused-punches/:id/dismiss',
    summary: 'Take a refused punch off the list without changing any hours',
    access: 'shifts.review',
    light: true,
    audit: 'refused_punch.dismissed',
    params: idParams,
  },
});
