import type { ProposedChange } from '@attendance/contract';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { useAction, useGo } from '../../runtime';
import { Button, Sheet, Text } from '../../ui';
import { CostPreview } from '../cost-preview';

interface RemoveTermProps {
  label: string;
  /** What takes its place. */
  consequence: string;
  change: ProposedChange;
  remove: () => Promise<unknown>;
}

/** Shows the cost and asks, then removes the term and leaves its screen. */
export function RemoveTerm({ label, consequence, change, remove }: RemoveTermProps): ReactNode {
  const t = useStrings(commonStrings);
  const go = useGo();
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  const removal = useAction(async () => {
    close();
    await remove();
    go.back();
  });

  return (
    <>
      <Button
        label={label}
        icon={Trash}
        look="danger"
        compact
        busy={removal.busy}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Sheet
          title={label}
          onClose={close}
          footer={
            <>
              <Button label={label} look="danger" onPress={removal.run} />
              <Button label={t.cancel} look="plain" onPress={close} />
            </>
          }
        >
          <Text>{consequence}</Text>
          <CostPreview change={change} />
        </Sheet>
      )}
    </>
  );
}
