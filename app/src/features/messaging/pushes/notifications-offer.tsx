import { DAY } from '@attendance/domain/calendar';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import useSWR from 'swr';
import { translated, useStrings } from '#i18n';
import { useAction, useClient, useDevice, useMembership } from '#runtime';
import { Button, Card, ListRow, Row } from '#ui';
import { usePushes } from './use-pushes';

const DECLINED_AT = 'notifications-declined-at';
const ASK_AGAIN_AFTER = 30 * DAY;

// Apart from the screen's strings, since these load with the first page.
const strings = translated({
  en: {
    title: 'Turn on notifications?',
    employee: 'Be reminded if you forget to clock in or out.',
    manager: 'Hear at once when someone leaves a zone or reports an issue.',
    turnOn: 'Turn on',
    notNow: 'Not now',
  },
  tr: {
    title: 'Bildirimler açılsın mı?',
    employee: 'Giriş veya çıkış yapmayı unutursanız hatırlatalım.',
    manager: 'Biri bölgeden ayrıldığında veya sorun bildirdiğinde hemen haberiniz olsun.',
    turnOn: 'Aç',
    notNow: 'Şimdi değil',
  },
});

/**
 * Put it where a notification has just become useful. The system asks its own question only once,
 * so that question is kept for someone who has said yes here.
 */
export function NotificationsOffer(): ReactNode {
  const t = useStrings(strings);
  const { storage } = useDevice();
  const { now } = useClient();
  const hasInbox = useMembership().may('messages.manage');
  const { state, turnOn } = usePushes();
  const { data: mayAsk } = useSWR(
    DECLINED_AT,
    async () => now() - Number(await storage.get(DECLINED_AT)) > ASK_AGAIN_AFTER,
  );
  const decline = useAction(() => storage.set(DECLINED_AT, String(now())));

  if (!mayAsk || state !== 'not_asked') return null;
  return (
    <Card gap={0} style={{ paddingTop: 2, paddingBottom: 12 }}>
      <ListRow icon={BellRing} title={t.title} subtitle={hasInbox ? t.manager : t.employee} />
      <Row wrap justify="flex-end" gap={8}>
        <Button label={t.notNow} look="plain" compact onPress={decline.run} />
        <Button label={t.turnOn} look="soft" compact busy={turnOn.busy} onPress={turnOn.run} />
      </Row>
    </Card>
  );
}
