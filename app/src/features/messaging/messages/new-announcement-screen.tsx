import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { useTeamFilter } from '../../company/teams';
import { MessageForm } from './message-form';
import { strings } from './strings';

export default function NewAnnouncementScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const audience = useTeamFilter(t.audience);
  return (
    <MessageForm
      route="publishAnnouncement"
      audience={audience}
      labels={{ title: t.newAnnouncement, ...t.announcementForm }}
      onSent={() => go.instead('Inbox', { show: 'announcements' })}
    />
  );
}
