import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { commonStrings, useStrings } from '../i18n';
import { Button } from './button';
import { OverSheets } from './over-sheets';
import { Sheet } from './sheet';
import { Text } from './text';

interface Confirmation {
  title: string;
  /** What will happen, and what will be lost. */
  body: string;
  action: string;
  destructive?: boolean;
}

type Confirm = (question: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

/** Our own dialog, because React Native's `Alert` does nothing in a browser. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const t = useStrings(commonStrings);
  const [asked, setAsked] = useState<
    (Confirmation & { resolve: (agreed: boolean) => void }) | null
  >(null);
  const confirm = useCallback<Confirm>(
    (question) => new Promise((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(agreed: boolean): void {
    asked?.resolve(agreed);
    setAsked(null);
  }

  const dialog = asked && (
    <Sheet
      title={asked.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            label={asked.action}
            look={asked.destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button label={t.cancel} look="plain" onPress={() => answer(false)} />
        </>
      }
    >
      <Text>{asked.body}</Text>
    </Sheet>
  );

  return (
    <ConfirmContext value={confirm}>
      <OverSheets overlay={dialog}>{children}</OverSheets>
    </ConfirmContext>
  );
}
