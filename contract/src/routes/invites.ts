import * as z from 'zod';
import { field } from '../fields';
import { defineRoutes } from '../route';

const invite = z.object({ code: z.string(), expiresAt: field.instant });

export const invitesRoutes = defineRoutes({
  getInvite: {
    method: 'GET',
    path: '/invite',
    summary: 'The invite code; an expired one is replaced',
    access: 'manager',
    reply: invite,
  },
  renewInvite: {
    method: 'POST',
    path: '/invite',
    summary: 'Replace the invite code',
    access: 'manager',
    reply: invite,
  },
  joinCompany: {
    method: 'POST',
    path: '/join',
    summary: 'Join a company as an employee; letter case and spaces in the code are ignored',
    access: 'user',
    body: z.object({ code: field.text(40) }),
    reply: z.object({ memberId: field.id }),
    refusals: ['invite_invalid', 'already_member'],
  },
});
