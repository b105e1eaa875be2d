import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';

export const calendarRoutes = defineRoutes({
  getCalendarAddress: {
    method: 'GET',
    path: '/me/calendar',
    summary: 'Whether the caller has a calendar address; the address itself is not kept',
    access: 'shifts.work',
    reply: z.object({ createdAt: field.instant.nullable() }),
  },
  issueCalendarAddress: {
    method: 'POST',
    path: '/me/calendar',
    summary: "Make the caller's private calendar address, which ends any earlier one",
    access: 'shifts.work',
    audit: 'calendar.renewed',
    reply: z.object({ path: z.string().describe("It follows the server's address") }),
  },
  revokeCalendarAddress: {
    method: 'DELETE',
    path: '/me/calendar',
    summary: "End the caller's calendar address",
    access: 'shifts.work',
    audit: 'calendar.revoked',
  },
  getCalendar: {
    method: 'GET',
    path: '/calendar/:token/shifts.ics',
    summary: "One person's published shifts and their leave, for a calendar to subscribe to",
    access: 'anyone',
    audit: { none: 'Calendars fetch it all day, and it has only what its owner sees' },
    params: z.object({ token: field.id }),
    download: 'text/calendar',
  },
});
