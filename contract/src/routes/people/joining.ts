import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { defineRoutes } from '../../route';

const joined = z.object({
  /** Null until a manager confirms that the caller may take over a row with shifts or a rate. */
  memberId: field.id.nullable(),
});

const offerSchema = z.object({
  id: field.id,
  companyName: z.string(),
  displayName: z.string(),
  awaitsManager: z.boolean(),
});

export type Offer = z.output<typeof offerSchema>;

export const joiningRoutes = defineRoutes({
  joinCompany: {
    method: 'POST',
    path: '/join',
    summary: 'Join a company as an employee; letter case and spaces in the code are ignored',
    access: 'user',
    audit: 'member.joined',
    once: 'create',
    body: z.object({ code: field.text(40) }),
    reply: joined,
    refusals: ['invite_invalid', 'already_member'],
  },
  listOffers: {
    method: 'GET',
    path: '/me/offers',
    summary: "The rows that managers added under the caller's address",
    access: 'user',
    reply: listOf(offerSchema),
  },
  acceptOffer: {
    method: 'POST',
    path: '/me/offers/:id',
    summary:
      'Take over an offered row, or ask a manager to confirm that if it has shifts or a rate',
    access: 'user',
    audit: 'member.joined',
    once: 'change',
    params: idParams,
    reply: joined,
    refusals: ['already_member'],
  },
  declineOffer: {
    method: 'DELETE',
    path: '/me/offers/:id',
    summary: "Take the caller's address off an offered row",
    access: 'user',
    audit: { none: 'The caller is no member, and the log keeps no addresses' },
    once: 'change',
    params: idParams,
  },
});
