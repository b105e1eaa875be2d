import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { lazyScreen, screenAt, type AppFeature } from '#runtime';
import { TAB_NAMES } from './tab-names';
import { useUnreadTotal } from './use-unread-counts';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Messages: { show?: string } | undefined;
    Inbox: { show?: string; status?: string } | undefined;
    ReportIssue: undefined;
    NewAnnouncement: undefined;
  }
}

/** An employee's Messages and a manager's Inbox are the two ends of the same three lists. */
const MessagesScreen = lazyScreen(() => import('./messages-screen'));

export const messagesFeature: AppFeature = {
  screens: {
    Messages: {
      path: 'messages',
      // A push links here whatever its reader's role.
      access: 'member',
      component: MessagesScreen,
      tab: { icon: MessageSquare, label: TAB_NAMES.employee, useBadge: useUnreadTotal },
    },
    Inbox: {
      path: 'inbox',
      access: 'messages.manage',
      component: MessagesScreen,
      tab: { icon: Inbox, label: TAB_NAMES.manager, useBadge: useUnreadTotal },
    },
    ReportIssue: screenAt('messages/report-issue', 'member', () => import('./report-issue-screen')),
    NewAnnouncement: screenAt(
      'inbox/new-announcement',
      'messages.manage',
      () => import('./new-announcement-screen'),
    ),
  },
};
