import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { ListRow } from '#ui';
import { strings } from './strings';

export function ApiKeysRow(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  return (
    <ListRow
      icon={KeyRound}
      title={t.keys}
      subtitle={t.keysHint}
      onPress={() => go.to('ApiKeys')}
    />
  );
}
