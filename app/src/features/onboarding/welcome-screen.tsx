import Building from 'lucide-react-native/icons/building';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n';
import { useGo, useMe } from '../../runtime';
import { ListCard, ListRow, Screen, Text } from '../../ui';
import { strings } from './strings';

export default function WelcomeScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  return (
    <Screen title={t.welcome(useMe().displayName)} width="narrow">
      <Text color="muted">{t.question}</Text>
      <ListCard>
        <ListRow icon={Ticket} title={t.join} subtitle={t.joinHint} onPress={() => go.to('Join')} />
        <ListRow
          icon={Building}
          title={t.create}
          subtitle={t.createHint}
          onPress={() => go.to('CreateCompany')}
        />
      </ListCard>
    </Screen>
  );
}
