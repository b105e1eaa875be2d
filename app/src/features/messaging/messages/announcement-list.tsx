import type { Announcement, Team } from '@attendance/contract';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient, useFeed, useMembership, useWrite } from '#runtime';
import { Button, Column, Row, Text, Touchable, useConfirm } from '#ui';
import { useTeamFilter, useTeams } from '../../company/teams';
import { FeedScreen, type FeedFrame } from './feed-screen';
import { strings } from './strings';
import { UnreadDot } from './unread-dot';
import { useUnreadCounts } from './use-unread-counts';

export function AnnouncementList(frame: FeedFrame): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const mayAnnounce = useMembership().may('messages.manage');
  const { teamId, field: teamField } = useTeamFilter();
  const teams = useTeams();
  const feed = useFeed('listAnnouncements', { query: { teamId } });
  // Until they are fetched again, older pages are those of the last filter.
  const items = feed.items.filter((item) => !teamId || item.teamId === teamId);
  const hasUnread = useUnreadCounts().announcements > 0;
  const markAllRead = useAction(() => api.call('markAllAnnouncementsRead'));
  const body = mayAnnounce ? t.noAnnouncementsForManager : t.noAnnouncementsForEmployee;

  return (
    <FeedScreen
      {...frame}
      feed={{ ...feed, items }}
      renderItem={(announcement) => <AnnouncementRow {...announcement} teams={teams} />}
      empty={{ icon: Megaphone, title: t.noAnnouncements, body }}
      tools={
        <>
          {teamField}
          {hasUnread && (
            <Row justify="flex-end" style={{ marginVertical: -8 }}>
              <Button
                label={t.markAllRead}
                icon={CheckCheck}
                look="plain"
                compact
                busy={markAllRead.busy}
                onPress={markAllRead.run}
              />
            </Row>
          )}
        </>
      }
    />
  );
}

function AnnouncementRow({
  id,
  title,
  body,
  authorName,
  createdAt,
  teamId,
  teams,
  unread,
  readCount,
}: Announcement & { teams: Team[] | undefined }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { api } = useClient();
  const write = useWrite();
  const mayAnnounce = useMembership().may('messages.manage');
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);

  // Offline it can still be read, and simply keeps its dot.
  const markRead = useAction(
    () => api.call('markAnnouncementRead', { params: { id } }),
    () => undefined,
  );
  const takeDown = useAction(async () => {
    const question = { title: t.deleteTitle(title), body: t.deleteBody, action: t.delete };
    if (await confirm({ ...question, destructive: true }))
      await write('deleteAnnouncement', { params: { id } });
  });

  function toggle(): void {
    setIsOpen(!isOpen);
    if (unread) void markRead.run();
  }

  const facts = [format.person(authorName), format.dateTime(createdAt)];
  if (teamId)
    facts.push(
      t.toTeam(
        teams?.find((team) => team.id === teamId)?.name ??
          (mayAnnounce ? t.deletedTeam : undefined),
      ),
    );
  if (readCount !== null) facts.push(t.readBy(readCount));
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={toggle} style={{ gap: 4, paddingVertical: 14 }}>
        <Row>
          <Column grow>
            <Text variant="strong">{title}</Text>
          </Column>
          {unread && <UnreadDot />}
        </Row>
        <Text numberOfLines={isOpen ? undefined : 2}>{body}</Text>
        <Text variant="caption">{facts.join(' · ')}</Text>
      </Touchable>
      {isOpen && mayAnnounce && (
        <Row style={{ paddingBottom: 14 }}>
          <Button
            label={t.delete}
            icon={Trash}
            look="danger"
            compact
            busy={takeDown.busy}
            onPress={takeDown.run}
          />
        </Row>
      )}
    </>
  );
}
