import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { ListRow, Pill } from '#ui';
import { strings } from './strings';
import { useLeaveTypes } from './use-leave-types';
import { useProposedTypes } from './use-proposed-types';

/** For Setup. It says so when the pay rules have types to propose. */
export function LeaveTypesRow(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const { length } = useProposedTypes();
  const names = useLeaveTypes().offered.map(({ name }) => name);
  return (
    <ListRow
      icon={TreePalm}
      title={t.title}
      subtitle={names.join(', ')}
      trailing={length > 0 && <Pill label={t.someProposed(length)} />}
      onPress={() => go.to('LeaveTypes')}
    />
  );
}
