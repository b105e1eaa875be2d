import { routes } from '@attendance/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useClient, useForm, useQuery, useWrite } from '#runtime';
import { Button, ListRow, Sheet, TextField, useConfirm, useToast } from '#ui';
import { strings } from './strings';

/** For an active member's page. */
export function KioskPinRow({ memberId }: { memberId: string }): ReactNode {
  const t = useStrings(strings);
  const { api } = useClient();
  const confirm = useConfirm();
  const [isOpen, setIsOpen] = useState(false);
  const state = useQuery('listPins', { query: { memberId } }).data?.items[0];

  const remove = useAction(async () => {
    setIsOpen(false);
    if (await confirm({ ...t.removeQuestion, destructive: true }))
      await api.call('removePin', { params: { id: memberId } });
  });

  return (
    <>
      <ListRow
        icon={KeyRound}
        title={t.kioskPin}
        subtitle={state && (state.hasPin ? t.hasPin : t.hasNoPin)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PinSheet memberId={memberId} onClose={() => setIsOpen(false)}>
          {state?.hasPin && <Button label={t.removePin} look="danger" onPress={remove.run} />}
        </PinSheet>
      )}
    </>
  );
}

interface PinSheetProps {
  memberId: string;
  onClose: () => void;
  children: ReactNode;
}

function PinSheet({ memberId, onClose, children }: PinSheetProps): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const toast = useToast();
  const form = useForm({
    schema: routes.setPin.body,
    defaults: { pin: '' },
    async save(body) {
      await write('setPin', { params: { id: memberId }, body });
      onClose();
      toast(t.pinSaved);
    },
    refusalField: 'pin',
    guarded: false,
  });

  return (
    <Sheet
      title={t.kioskPin}
      onClose={onClose}
      footer={
        <>
          <Button label={t.savePin} busy={form.saving} onPress={form.submit} />
          {children}
        </>
      }
    >
      <TextField
        label={t.newPin}
        hint={t.newPinHint}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        {...form.field('pin')}
      />
    </Sheet>
  );
}
