import { SECOND } from '@attendance/domain/calendar';
import Building from 'lucide-react-native/icons/building';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useGo, useMe, useQuery } from '#runtime';
import { ListCard, ListRow, Notice, Screen, Text } from '#ui';
import { LeftBehindCards } from '../../overview/today';
import { DeletedCompanyCard } from './deleted-company-card';
import { OfferCard } from './offer-card';
import { strings } from './strings';

const OFTEN = { everyMs: 15 * SECOND };

export default function WelcomeScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const format = useFormat();
  const me = useMe();
  const offers = useQuery('listOffers', undefined, OFTEN).data?.items ?? [];
  // So that the tabs open by themselves once a manager has confirmed or restored this person.
  useQuery('getMe', undefined, OFTEN);

  return (
    <Screen title={t.welcome(me.displayName)} width="narrow">
      {me.removal && (
        <Notice
          title={(me.removal.lastDay ? t.ended : t.removed)(me.removal.companyName)}
          body={t.removedAdvice(format.longDay(me.removal.lastDay ?? me.removal.date))}
        />
      )}
      {me.deletedCompanies.map((company) => (
        <DeletedCompanyCard key={company.id} company={company} />
      ))}
      <LeftBehindCards />
      {offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} />
      ))}
      {offers.length + me.deletedCompanies.length === 0 && !me.removal && (
        <Text color="muted">{t.question}</Text>
      )}
      <ListCard>
        <ListRow icon={Ticket} title={t.join} subtitle={t.joinHint} onPress={() => go.to('Join')} />
        <ListRow
          icon={Building}
          title={t.create}
          subtitle={t.createHint}
          onPress={() => go.to('CreateCompany')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Settings}
          title={t.settings}
          subtitle={me.email}
          onPress={() => go.to('Settings')}
        />
      </ListCard>
    </Screen>
  );
}
