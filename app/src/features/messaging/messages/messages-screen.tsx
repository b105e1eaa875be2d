import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useMembership, useParams } from '#runtime';
import { Button, useIsWide, type ButtonProps } from '#ui';
import { AlertList } from './alert-list';
import { AnnouncementList } from './announcement-list';
import { IssueList } from './issue-list';
import { SectionTabs } from './section-tabs';
import { strings } from './strings';
import { TAB_NAMES } from './tab-names';

const LISTS = { announcements: AnnouncementList, issues: IssueList, alerts: AlertList };

const SECTIONS = {
  employee: ['announcements', 'issues', 'alerts'],
  manager: ['issues', 'alerts', 'announcements'],
} as const;

export default function MessagesScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const isWide = useIsWide();
  const side = useMembership().may('messages.manage') ? 'manager' : 'employee';
  const [{ show }, setParams] = useParams<'Messages'>();
  const sections = SECTIONS[side];
  const current = sections.find((section) => section === show) ?? sections[0];
  const List = LISTS[current];

  const write: ButtonProps =
    side === 'manager'
      ? { label: t.newAnnouncement, icon: Megaphone, onPress: () => go.to('NewAnnouncement') }
      : { label: t.reportIssue, icon: MessageSquareWarning, onPress: () => go.to('ReportIssue') };

  return (
    <List
      title={useStrings(TAB_NAMES[side])}
      actions={isWide && <Button compact {...write} />}
      footer={!isWide && <Button {...write} />}
      tabs={
        <SectionTabs
          sections={sections}
          current={current}
          onChoose={(section) => setParams({ show: section })}
        />
      }
    />
  );
}
