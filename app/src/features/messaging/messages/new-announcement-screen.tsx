import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { MessageForm } from './message-form';
import { strings } from './strings';

export default function NewAnnouncementScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  return (
    <MessageForm
      route="publishAnnouncement"
      labels={{ title: t.newAnnouncement, ...t.announcementForm }}
      onSent={() => go.instead('Inbox', { show: 'announcements' })}
    />
  );
}
