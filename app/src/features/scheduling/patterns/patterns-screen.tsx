import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Loaded, useGo, useQuery } from '#runtime';
import { Button, EmptyState, Screen } from '#ui';
import { PatternCard } from './pattern-card';
import { patternStrings } from './strings';

export default function PatternsScreen(): ReactNode {
  const t = useStrings(patternStrings);
  const go = useGo();
  return (
    <Screen
      title={t.patterns}
      footer={<Button label={t.add} icon={Plus} onPress={() => go.to('Pattern')} />}
    >
      <Loaded query={useQuery('listPatterns')}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((pattern) => <PatternCard key={pattern.id} pattern={pattern} />)
          ) : (
            <EmptyState icon={Repeat} title={t.emptyTitle} body={t.emptyBody} />
          )
        }
      </Loaded>
    </Screen>
  );
}
