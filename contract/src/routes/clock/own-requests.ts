import * as z from 'zod';
import { field } from '../../fields';
import { pageOf, pageQuery } from '../../lists';
import { defineRoutes } from '../../route';
import { coverRequestSchema } from '../scheduling/cover-requests';
import { leaveSchema } from '../scheduling/leave';
import { requestSchema } from './corrections';

const ownRequest = z.discriminatedUnion('subject', [
  z.object({ id: field.id, subject: z.literal('correction'), request: requestSchema }),
  z.object({ id: field.id, subject: z.literal('leave'), request: leaveSchema }),
  z.object({ id: field.id, subject: z.literal('cover'), request: coverRequestSchema }),
]);

export type OwnRequest = z.output<typeof ownRequest>;

export const ownRequestsRoutes = defineRoutes({
  listOwnRequests: {
    method: 'GET',
    path: '/me/requests',
    summary:
      'All that the caller has asked for, and the swaps that were asked of them, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(ownRequest),
  },
});
