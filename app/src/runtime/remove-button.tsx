import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { commonStrings, useStrings } from '../i18n';
import { Button, Sheet, Text } from '../ui';
import { useAction } from './use-action';
import type { Form } from './use-form';
import { useGo } from './use-go';

interface RemoveButtonProps {
  label: string;
  question?: string;
  consequence: string;
  /** Shown under the consequence. */
  preview?: ReactNode;
  /** The screen's form, whose text is kept if the removal fails. */
  form?: Pick<Form, 'abandon'>;
  remove: () => Promise<unknown>;
}

/** Asks, removes the thing that a screen is about, and leaves that screen. */
export function RemoveButton({
  label,
  question = label,
  consequence,
  preview,
  form,
  remove,
}: RemoveButtonProps): ReactNode {
  const t = useStrings(commonStrings);
  const go = useGo();
  const [isAsking, setIsAsking] = useState(false);
  const close = (): void => setIsAsking(false);
  const removal = useAction(async () => {
    close();
    await remove();
    form?.abandon();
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
          title={question}
          onClose={close}
          footer={
            <>
              <Button label={label} look="danger" onPress={removal.run} />
              <Button label={t.cancel} look="plain" onPress={close} />
            </>
          }
        >
          <Text>{consequence}</Text>
          {preview}
        </Sheet>
      )}
    </>
  );
}
