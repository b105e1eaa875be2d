import { routes, type PersonOnShift } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '#i18n';
import { FormProblem, typed, useClient, useForm } from '#runtime';
import { Button, Sheet, TextField, TimeField, useToast } from '#ui';
import { instantInShift } from './instant-in-shift';
import { strings } from './strings';

const schema = z.object({ endAt: typed.time, reason: routes.correctShift.body.shape.reason });

interface EndShiftSheetProps {
  person: PersonOnShift;
  onClose: () => void;
  children: ReactNode;
}

export function EndShiftSheet({ person, onClose, children }: EndShiftSheetProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { api, now } = useClient();
  const toast = useToast();

  const form = useForm({
    schema,
    defaults: { endAt: format.time(now()), reason: t.usualReason },
    guarded: false,
    async save({ endAt: time, reason }) {
      const endAt = toIso(instantInShift(format.wallClock, time, Date.parse(person.since), now()));
      await api.call('correctShift', { params: { id: person.shiftId }, body: { endAt, reason } });
      onClose();
      toast(t.ended(person.displayName));
    },
  });

  return (
    <Sheet
      title={person.displayName}
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.endShift} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      {children}
      <TimeField label={t.endTime} {...form.field('endAt')} />
      <TextField label={t.reason} hint={t.reasonHint} {...form.field('reason')} />
    </Sheet>
  );
}
