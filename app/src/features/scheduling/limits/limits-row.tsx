import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useQuery } from '#runtime';
import { ListRow } from '#ui';
import { strings } from './strings';
import { useLimitsLine, useProposedPlace } from './use-limit-words';

export function LimitsRow(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const lineOf = useLimitsLine();
  const place = useProposedPlace();
  const limits = useQuery('getWorkLimits').data;
  const hint = place && limits?.revision === 0 ? t.proposed(t.places[place]) : t.hint;
  return (
    <ListRow
      icon={Gauge}
      title={t.title}
      subtitle={(limits && lineOf(limits)) || hint}
      onPress={() => go.to('WorkLimits')}
    />
  );
}
