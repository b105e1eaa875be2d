import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';

const invite = z.object({ code: z.string(), expiresAt: field.instant });

export const invitesRoutes = defineRoutes({
  getInvite: {
    method: 'GET',
    path: '/invite',
    summary: 'The invite code; an expired one is replaced',
    access: 'members.manage',
    light: true,
    reply: invite,
  },
  renewInvite: {
    method: 'POST',
    path: '/invite',
    summary: 'Replace the invite code',
    access: 'members.manage',
    light: true,
    audit: 'invite.renewed',
    once: 'change',
    reply: invite,
  },
});
