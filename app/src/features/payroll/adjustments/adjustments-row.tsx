import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { ListRow } from '#ui';
import { strings } from './strings';

export function AdjustmentsRow({ memberId }: { memberId: string }): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  return (
    <ListRow
      icon={Diff}
      title={t.title}
      subtitle={t.hint}
      onPress={() => go.to('Adjustments', { memberId })}
    />
  );
}
