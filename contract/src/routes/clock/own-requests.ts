import * as z from 'zod';
import { field } from '../../fields';
import { pageOf, pageQuery } from '../../lists';
import { defineRoutes } from '../../route';
import { leaveSchema } from '../scheduling/leave';
import { requestSchema } from './corrections';

const ownRequest = z.discriminatedUnion('subject', [
  z.object({ id: field.id, subject: z.literal('correction'), request: requestSchema }),
  z.object({ id: field.id, subject: z.literal('leave'), request: leaveSchema }),
]);

export type OwnRequest = z.output<typeof ownRequest>;

export const ownRequestsRoutes = defineRoutes({
  listOwnRequests: {
    method: 'GET',
    path: '/me/requests',
    summary: 'All that the caller has asked for, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(ownRequest),
  },
});
