import type { Feature } from '../../../feature';
import { deleteAnnouncement } from './delete-announcement';
import { getUnreadCounts } from './get-unread-counts';
import { listAnnouncements } from './list-announcements';
import { listIssues } from './list-issues';
import { markAllAnnouncementsRead, markAnnouncementRead } from './mark-announcements-read';
import { publishAnnouncement } from './publish-announcement';
import { reportIssue } from './report-issue';
import { setIssueStatus } from './set-issue-status';

export const messagesFeature: Feature = {
  useCases: {
    getUnreadCounts,
    listAnnouncements,
    publishAnnouncement,
    deleteAnnouncement,
    markAnnouncementRead,
    markAllAnnouncementsRead,
    listIssues,
    reportIssue,
    setIssueStatus,
  },
};

export { messageRenderers } from './render-message-pushes';
export { readUnreadCounts } from './get-unread-counts';
