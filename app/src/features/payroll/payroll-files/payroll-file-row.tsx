import FileOutput from 'lucide-react-native/icons/file-output';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useGo, useQuery, useWrite } from '#runtime';
import { Button, ListCard, ListRow } from '#ui';
import { strings } from './strings';

export function PayrollFileRow({ onLeave }: { onLeave?: () => void }): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const layout = useQuery('getPayrollSettings').data?.layout;
  return (
    <ListRow
      icon={FileOutput}
      title={t.title}
      subtitle={layout ? t.layouts[layout] : t.rowHint}
      onPress={() => {
        onLeave?.();
        go.to('PayrollFile');
      }}
    />
  );
}

/** Shown from when a preset is taken until a layout is chosen. */
export function LayoutProposal(): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const settings = useQuery('getPayrollSettings').data;
  const layout = settings?.layout ? null : settings?.proposedLayout;
  const accept = useAction(() =>
    write('setPayrollSettings', { body: { layout }, revision: settings?.revision }),
  );
  if (!layout) return null;
  return (
    <ListCard>
      <ListRow
        title={t.proposal(t.layouts[layout])}
        trailing={
          <Button
            label={t.use(t.layouts[layout])}
            look="soft"
            compact
            busy={accept.busy}
            onPress={accept.run}
          />
        }
      />
    </ListCard>
  );
}
