import * as z from 'zod';
import { field, idParams } from '../../fields';
import { pageOf, pageQuery } from '../../lists';
import { defineRoutes } from '../../route';

export const ISSUE_STATUSES = ['open', 'in_progress', 'resolved'] as const;

/** Counting stops here, since a badge shows no more than "99+". */
export const MAX_UNREAD_COUNT = 100;

const title = field.line(80);
const issueStatus = z.enum(ISSUE_STATUSES);

const messageSchema = z.object({
  id: field.id,
  title: z.string(),
  body: z.string(),
  authorId: field.id,
  authorName: z.string(),
  createdAt: field.instant,
});

const announcementSchema = messageSchema.extend({
  unread: z.boolean(),
  /** Null for one to the whole company. */
  teamId: field.id.nullable(),
  /** How many people have read it. Null unless the caller is a manager. */
  readCount: z.int().nullable(),
});

const issueSchema = messageSchema.extend({
  status: issueStatus,
  revision: field.revision,
  updatedAt: field.instant,
});

export type Announcement = z.output<typeof announcementSchema>;
export type Issue = z.output<typeof issueSchema>;
export type IssueStatus = Issue['status'];

export const unreadCountsSchema = z.object({
  announcements: z.int(),
  alerts: z.int(),
  issues: z.int(),
});

export const messagesRoutes = defineRoutes({
  getUnreadCounts: {
    method: 'GET',
    path: '/unread',
    summary: 'How many announcements, alerts and, for a manager, open issues await the caller',
    access: 'member',
    reply: unreadCountsSchema,
  },
  listAnnouncements: {
    method: 'GET',
    path: '/announcements',
    summary:
      "The announcements to the company and to the caller's teams, or for a manager all, newest first",
    access: 'company.read',
    query: pageQuery.extend({ teamId: field.id.optional().describe('Only those to this team') }),
    reply: pageOf(announcementSchema),
  },
  publishAnnouncement: {
    method: 'POST',
    path: '/announcements',
    summary: 'Publish an announcement to the whole company, or to one team and its supervisors',
    access: 'messages.manage',
    light: true,
    audit: { none: "A message bears on nobody's pay or access" },
    once: 'create',
    body: z.object({ title, body: field.text(4000), teamId: field.id.nullish() }),
    reply: announcementSchema,
  },
  deleteAnnouncement: {
    method: 'DELETE',
    path: '/announcements/:id',
    summary: 'Take an announcement down',
    access: 'messages.manage',
    audit: { none: "A message bears on nobody's pay or access" },
    once: 'change',
    params: idParams,
  },
  markAnnouncementRead: {
    method: 'POST',
    path: '/announcements/:id/read',
    summary: 'Mark an announcement as read',
    access: 'member',
    audit: { none: 'It only marks what the caller has read' },
    params: idParams,
  },
  markAllAnnouncementsRead: {
    method: 'POST',
    path: '/announcements/read',
    summary: 'Mark every announcement as read',
    access: 'member',
    audit: { none: 'It only marks what the caller has read' },
  },
  listIssues: {
    method: 'GET',
    path: '/issues',
    summary: "The caller's own issues or, for a manager, everyone's, newest first",
    access: 'company.read',
    query: pageQuery.extend({ status: issueStatus.optional() }),
    reply: pageOf(issueSchema),
  },
  reportIssue: {
    method: 'POST',
    path: '/issues',
    summary: 'Report a problem to the managers',
    access: 'member',
    audit: { none: "A message bears on nobody's pay or access" },
    once: 'create',
    body: z.object({ title, body: field.text(1000) }),
    reply: issueSchema,
  },
  setIssueStatus: {
    method: 'PATCH',
    path: '/issues/:id',
    summary: "Change an issue's status, and tell its author",
    access: 'messages.manage',
    light: true,
    audit: { none: "A message bears on nobody's pay or access" },
    once: 'change',
    revises: 'the issue',
    params: idParams,
    body: z.object({ status: issueStatus }),
    reply: issueSchema,
  },
});
