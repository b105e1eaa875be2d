import type { Alert, AlertKind } from '@attendance/contract';
import { useIsFocused } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import LogOut from 'lucide-react-native/icons/log-out';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserCheck from 'lucide-react-native/icons/user-check';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useEffect, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useClient, useFeed, useGo, useMembership } from '#runtime';
import { Column, Icon, Row, Text, Touchable, type ColorName, type Glyph } from '#ui';
import { FeedScreen, type FeedFrame } from './feed-screen';
import { strings } from './strings';
import { UnreadDot } from './unread-dot';

const ICONS: Record<AlertKind, { glyph: Glyph; color: ColorName }> = {
  auto_exit: { glyph: LogOut, color: 'primary' },
  timeout: { glyph: TimerOff, color: 'attention' },
  punch_refused: { glyph: TriangleAlert, color: 'attention' },
  shift_changed: { glyph: Pencil, color: 'primary' },
  old_shift_added: { glyph: CalendarClock, color: 'attention' },
  record_claimed: { glyph: UserCheck, color: 'attention' },
  record_taken: { glyph: UserCheck, color: 'primary' },
  request_made: { glyph: Pencil, color: 'attention' },
  request_approved: { glyph: CircleCheck, color: 'primary' },
  request_declined: { glyph: CircleX, color: 'error' },
  issue_updated: { glyph: MessageSquare, color: 'primary' },
  own_pay_changed: { glyph: Pencil, color: 'attention' },
  own_hours_changed: { glyph: CalendarClock, color: 'attention' },
  leave_requested: { glyph: TreePalm, color: 'attention' },
  leave_given_up: { glyph: TreePalm, color: 'primary' },
  leave_approved: { glyph: TreePalm, color: 'primary' },
  leave_declined: { glyph: TreePalm, color: 'error' },
  leave_entered: { glyph: TreePalm, color: 'primary' },
  leave_cancelled: { glyph: TreePalm, color: 'attention' },
  open_shift_offered: { glyph: CalendarPlus, color: 'primary' },
  open_shift_taken: { glyph: CalendarPlus, color: 'primary' },
  swap_asked: { glyph: ArrowLeftRight, color: 'attention' },
  swap_accepted: { glyph: ArrowLeftRight, color: 'primary' },
  cover_requested: { glyph: ArrowLeftRight, color: 'attention' },
  cover_approved: { glyph: ArrowLeftRight, color: 'primary' },
  cover_declined: { glyph: ArrowLeftRight, color: 'error' },
  cover_off: { glyph: ArrowLeftRight, color: 'attention' },
  schedule_changed: { glyph: CalendarClock, color: 'primary' },
  confirm_hours: { glyph: ListChecks, color: 'attention' },
  statement_ready: { glyph: ReceiptText, color: 'primary' },
};

export function AlertList(frame: FeedFrame): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const hearsOfOthers = useMembership().may('shifts.review');
  const { language, hourCycle } = useFormat();
  const feed = useFeed('listAlerts', { query: { language, hourCycle } });

  // Seeing the list is reading it. The dots stay until its next refresh, to show what was new.
  const isInView = useIsFocused();
  const [newest] = feed.items;
  useEffect(() => {
    if (!isInView || !newest?.unread) return;
    api
      .call('markAlertsRead', { params: { id: newest.id } })
      .then(() => api.refresh('getUnreadCounts'))
      .catch(() => undefined);
  }, [api, newest, isInView]);

  return (
    <FeedScreen
      {...frame}
      feed={feed}
      renderItem={(alert) => <AlertRow {...alert} />}
      empty={{
        icon: Bell,
        title: t.noAlerts,
        body: hearsOfOthers ? t.noAlertsForManager : t.noAlertsForEmployee,
      }}
    />
  );
}

function AlertRow({ kind, title, body, raisedAt, unread, path }: Alert): ReactNode {
  const format = useFormat();
  const go = useGo();
  return (
    <Touchable onPress={() => go.toPath(path)}>
      <Row style={{ paddingVertical: 12 }}>
        <Icon {...ICONS[kind]} />
        <Column gap={2} grow>
          <Text variant="strong">{title}</Text>
          <Text>{body}</Text>
          <Text variant="caption">{format.dateTime(raisedAt)}</Text>
        </Column>
        {unread && <UnreadDot />}
        <Icon glyph={ChevronRight} color="muted" size={18} />
      </Row>
    </Touchable>
  );
}
