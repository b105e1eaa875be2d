import { may } from '@attendance/contract';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useClient, useGo, useMe } from '#runtime';
import { Avatar, Choice, Column, Heading, ListCard, ListRow, Screen } from '#ui';
import { ConsentSwitch } from '../../clock/consent';
import { AccountSection } from './account-section';
import { CompanySection } from './company-section';
import { strings } from './strings';

const LANGUAGE_NAMES = [
  { value: 'en', label: 'English' },
  { value: 'tr', label: 'Türkçe' },
] as const;

export default function SettingsScreen(): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const client = useClient();
  const go = useGo();
  const { displayName, email, membership } = useMe();

  return (
    <Screen title={t.title}>
      <ListCard>
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={email}
          onPress={() => go.to('EditName')}
        />
        <ConsentSwitch />
        {membership && (
          <ListRow icon={Bell} title={t.notifications} onPress={() => go.to('Notifications')} />
        )}
        {membership && (
          <ListRow icon={Smartphone} title={t.checkPhone} onPress={() => go.to('PhoneCheck')} />
        )}
        <Column style={{ paddingVertical: 14 }}>
          <Choice
            label={t.language}
            options={LANGUAGE_NAMES}
            value={language}
            onChange={(choice) => void client.language.choose(choice)}
          />
        </Column>
      </ListCard>

      {membership && may(membership, 'company.manage') && (
        <>
          <Heading>{t.ownHours}</Heading>
          <ListCard>
            <ListRow
              icon={Clock}
              title={t.today}
              subtitle={t.todayHint}
              onPress={() => go.to('Today')}
            />
            <ListRow
              icon={CalendarDays}
              title={t.month}
              subtitle={t.monthHint}
              onPress={() => go.to('Month')}
            />
          </ListCard>
        </>
      )}
      {membership && <CompanySection />}
      <AccountSection />
    </Screen>
  );
}
