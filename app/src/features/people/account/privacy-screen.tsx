import type { ReactNode } from 'react';
import { translated, useStrings } from '#i18n';
import { Card, Heading, Screen, Text } from '#ui';
import { strings } from './strings';

const topics = translated({
  en: [
    {
      title: 'Your position is never stored',
      body: 'With your consent, location is used as you start a shift and while it is open. Only the zone, and whether you were inside it, is kept. You can withdraw consent in Settings at any time.',
    },
    {
      title: 'What is stored',
      body: "Your name, e-mail address, language and settings; your shifts with their history; your rates, payroll id, hours, leave and sick days; your requests, issues and alerts; which announcements you read; your sign-ins and each device's push address. A kiosk PIN is stored only as a hash.",
    },
    {
      title: 'Who sees it',
      body: "You, and your company's managers and accountants. Your supervisors see your hours, but not your pay. Colleagues see only your name, on a kiosk. Notifications pass through Apple, Google or your browser's maker. There are no adverts and no analytics.",
    },
    {
      title: 'It is yours',
      body: 'In Settings you can download all of it, or delete your account. Your shifts and rates then stay with your employer, without your name.',
    },
  ],
  tr: [
    {
      title: 'Konumunuz hiçbir zaman saklanmaz',
      body: 'Onay verirseniz konum, vardiyayı başlatırken ve vardiya açıkken kullanılır. Yalnızca bölge ve bölgenin içinde olup olmadığınız kaydedilir. Onayınızı Ayarlar’dan istediğiniz zaman geri çekebilirsiniz.',
    },
    {
      title: 'Neler saklanır',
      body: 'Adınız, e-posta adresiniz, diliniz ve ayarlarınız; geçmişiyle birlikte vardiyalarınız; ücretleriniz, sicil numaranız, çalışma saatleriniz, izinli ve raporlu günleriniz; talepleriniz, sorunlarınız ve uyarılarınız; okuduğunuz duyurular; oturumlarınız ve cihazlarınızın bildirim adresi. Kiosk PIN’inin yalnızca özeti tutulur.',
    },
    {
      title: 'Kimler görür',
      body: 'Siz, şirketinizin yöneticileri ve muhasebecileri. Ekip sorumlularınız saatlerinizi görür, ücretinizi görmez. İş arkadaşlarınız yalnızca kioskta adınızı görür. Bildirimler Apple, Google veya tarayıcınızın üreticisi üzerinden iletilir. Reklam ve kullanım takibi yoktur.',
    },
    {
      title: 'Veriler sizindir',
      body: 'Ayarlar’dan tümünü indirebilir veya hesabınızı silebilirsiniz. Silerseniz vardiyalarınız ve ücretleriniz, adınız olmadan işvereninizde kalır.',
    },
  ],
});

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen title={useStrings(strings).privacy}>
      {useStrings(topics).map(({ title, body }) => (
        <Card key={title} gap={4}>
          <Heading>{title}</Heading>
          <Text>{body}</Text>
        </Card>
      ))}
    </Screen>
  );
}
