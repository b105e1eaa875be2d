import { routes, type PersonOnShift } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useFormat, useStrings } from '#i18n';
import { FormProblem, typed, useClient, useForm, useQuery, useWrite } from '#runtime';
import { Button, Sheet, Text, TextField, TimeField, useToast } from '#ui';
import { FlagNotices, useShiftStrings } from '../../clock/corrections';
import { instantInShift } from './instant-in-shift';
import { strings } from './strings';

const schema = z.object({ endAt: typed.time, reason: routes.correctShift.body.shape.reason });

interface EndShiftSheetProps {
  person: PersonOnShift;
  onClose: () => void;
  children: ReactNode;
}

export function EndShiftSheet({
  person: opened,
  onClose,
  children,
}: EndShiftSheetProps): ReactNode {
  const t = useStrings(strings);
  const { close } = useStrings(commonStrings);
  const format = useFormat();
  const { now } = useClient();
  const write = useWrite();
  const toast = useToast();

  const describe = useShiftStrings();
  // Until a save is refused it keeps to the shift as it was opened, whatever Live learns meanwhile.
  const [isStale, setIsStale] = useState(false);
  const shift = useQuery('getShift', { params: { id: opened.shiftId } }, { enabled: isStale }).data;
  const query = { show: 'in', search: opened.displayName } as const;
  const onShift = useQuery('getPresence', { query }, { enabled: isStale }).data?.zones.flatMap(
    ({ members }) => members,
  );
  const person = isStale ? onShift?.find(({ id }) => id === opened.id) : opened;
  const flags = person?.flagsToReview ?? [];
  const lines = [
    ...(shift?.endAt ? [describe.times(shift)] : []),
    ...(person ? [describe.times({ startAt: person.since, endAt: null })] : []),
  ];

  const form = useForm({
    schema,
    defaults: { endAt: format.time(now()), reason: t.usualReason },
    guarded: false,
    record: { revision: person?.shiftRevision ?? 0, lines },
    async save({ endAt: time, reason }, revision) {
      if (!person) return;
      const endAt = toIso(instantInShift(format.wallClock, time, Date.parse(person.since), now()));
      await write('correctShift', {
        params: { id: person.shiftId },
        body: { endAt, reason },
        revision,
      });
      onClose();
      toast(t.ended(person.displayName));
    },
  });

  if (form.conflict && !isStale) setIsStale(true);

  return (
    <Sheet
      title={opened.displayName}
      beside
      onClose={onClose}
      footer={
        <>
          <FormProblem form={form} />
          {person ? (
            <Button label={t.endShift} busy={form.saving} onPress={form.submit} />
          ) : (
            <Button label={close} look="soft" onPress={onClose} />
          )}
        </>
      }
    >
      {children}
      <FlagNotices flags={flags} />
      {flags.length > 0 && <Text variant="caption">{t.alsoReviews}</Text>}
      <TimeField label={t.endTime} {...form.field('endAt')} />
      <TextField label={t.reason} hint={t.reasonHint} {...form.field('reason')} />
    </Sheet>
  );
}
