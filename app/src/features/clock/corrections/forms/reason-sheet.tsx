import { reasonSchema } from '@attendance/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useStrings } from '#i18n';
import { useForm } from '#runtime';
import { Button, Sheet, Text, TextField } from '#ui';
import { formStrings } from './strings';

const schema = z.object({ reason: reasonSchema });

interface ReasonSheetProps {
  /** Keep it mounted while it is closed, and what was typed is there when it opens again. */
  isOpen: boolean;
  action: string;
  look?: 'danger' | 'primary';
  /** What will happen. */
  body: string;
  save: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks why, before something that takes hours away or gives them back. */
export function ReasonSheet({
  isOpen,
  action,
  look = 'danger',
  body,
  save,
  onClose,
}: ReasonSheetProps): ReactNode {
  const t = useStrings(formStrings);
  const form = useForm({
    schema,
    defaults: { reason: '' },
    save: ({ reason }) => save(reason).then(onClose),
    refusalField: 'reason',
    guarded: false,
  });
  if (!isOpen) return null;
  return (
    <Sheet
      title={action}
      onClose={onClose}
      footer={<Button label={action} look={look} busy={form.saving} onPress={form.submit} />}
    >
      <Text>{body}</Text>
      <TextField label={t.reason} hint={t.reasonHint} {...form.field('reason')} />
    </Sheet>
  );
}
