import * as z from 'zod';
import { because, field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { reasonSchema, requestFields } from '../../requests';
import { defineRoutes } from '../../route';
import { rotaBlockSchema } from '../../working-hours';
import { decisionSchema } from './leave';

/** A claim asks for an open shift. A swap gives a shift to a colleague, for one of theirs or for none. */
export const COVER_KINDS = ['claim', 'swap'] as const;
export type CoverKind = (typeof COVER_KINDS)[number];

export const coverRequestSchema = requestFields.extend({
  kind: z.enum(COVER_KINDS),
  employee: z.string(),
  date: field.date,
  blocks: z.array(rotaBlockSchema),
  withMemberId: field.id.nullable(),
  colleague: z.string().nullable(),
  /** What the asker takes in return, if anything. */
  withDate: field.date.nullable(),
  withBlocks: z.array(rotaBlockSchema).nullable(),
  /** False while a swap waits for the colleague. */
  isAccepted: z.boolean(),
  /** Of whoever asked. */
  note: z.string().nullable(),
  decisionNote: z.string().nullable(),
});

export type CoverRequest = z.output<typeof coverRequestSchema>;

const ownShift = z.object({
  date: field.date,
  start: field.time.optional().describe('One block of that day. Without it, all of them'),
});

const closing = {
  method: 'POST',
  once: 'change',
  params: idParams,
  body: decisionSchema,
  reply: coverRequestSchema,
  refusals: ['request_closed'],
} as const;

export const coverRequestsRoutes = defineRoutes({
  listSwapOptions: {
    method: 'GET',
    path: '/swaps/options',
    summary:
      "Who in the caller's team could take a shift of theirs, and what one could give for it",
    access: 'shifts.work',
    query: ownShift.extend({ withMemberId: field.id.optional() }),
    reply: listOf(
      z.object({ memberId: field.id, displayName: z.string(), isFree: z.boolean() }),
    ).extend({
      /** The named colleague's shifts, within two weeks of it, for which a swap would work. */
      inReturn: z.array(z.object({ date: field.date, block: rotaBlockSchema })),
    }),
    refusals: ['no_shift', 'shift_begun'],
  },
  createSwap: {
    method: 'POST',
    path: '/swaps',
    summary:
      "Ask a colleague in one's team to take a shift, or with withDate to swap it for theirs",
    access: 'shifts.work',
    audit: 'cover_request.added',
    once: 'create',
    body: ownShift
      .extend({
        withMemberId: field.id,
        withDate: field.date.optional(),
        withStart: ownShift.shape.start,
        note: reasonSchema.optional(),
      })
      .refine(
        ({ withDate, withStart }) => Boolean(withDate) || !withStart,
        because('when_required', 'With withStart, give withDate', ['withDate']),
      ),
    reply: coverRequestSchema,
    refusals: [
      'no_shift',
      'shift_begun',
      'not_free',
      'no_account_to_ask',
      'already_asked',
      'too_many_requests',
    ],
  },
  acceptSwap: {
    ...closing,
    path: '/swaps/:id/accept',
    summary: 'Agree to a swap, as the colleague who was asked; it then waits for approval',
    access: 'shifts.work',
    audit: 'cover_request.accepted',
    body: z.object({}),
  },
  approveSwap: {
    ...closing,
    path: '/swaps/:id/approve',
    summary: 'Approve a swap that the colleague has accepted; neither of the two can',
    access: 'rota.change',
    light: true,
    audit: 'cover_request.approved',
    refusals: ['request_closed', 'not_accepted'],
  },
  approveClaim: {
    ...closing,
    path: '/claims/:id/approve',
    summary: "Approve someone else's claim of an open shift",
    access: 'rota.change',
    light: true,
    audit: 'cover_request.approved',
  },
  declineCoverRequest: {
    ...closing,
    path: '/cover-requests/:id/decline',
    summary:
      'Decline a swap or a claim, as the colleague who was asked or as whoever may decide it',
    access: 'cover.arrange',
    light: true,
    audit: 'cover_request.declined',
  },
  withdrawCoverRequest: {
    ...closing,
    path: '/cover-requests/:id/withdraw',
    summary: "Take back one's own swap or claim",
    access: 'shifts.work',
    audit: 'cover_request.cancelled',
    body: z.object({}),
  },
});
