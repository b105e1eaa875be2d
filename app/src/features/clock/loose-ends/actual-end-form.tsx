import type { Instant } from '@attendance/domain/calendar';
import { placeEnd } from '@attendance/domain/corrections';
import type { LooseEnd } from '@attendance/domain/workday';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { ApiError } from '#client';
import { useFormat, useStrings } from '#i18n';
import { typed, useClient, useForm } from '#runtime';
import { Button, Row, TimeField, type ButtonProps } from '#ui';
import { strings } from './strings';

const schema = z.object({ time: typed.time });

interface ActualEndFormProps {
  end: LooseEnd;
  onSend: (endAt: Instant) => Promise<void>;
  /** The answer that needs no time. */
  otherwise?: ButtonProps;
}

export function ActualEndForm({ end, onSend, otherwise }: ActualEndFormProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { now } = useClient();
  const { startAt, dueAt, backAt } = end;

  const form = useForm({
    schema,
    defaults: { time: dueAt && dueAt <= (backAt ?? now()) ? format.time(dueAt) : '' },
    guarded: false,
    refusalField: 'time',
    save({ time }) {
      const date = format.wallClock.dateAt(startAt);
      const [endAt] = placeEnd(format.wallClock, { date, time, picked: null }, startAt).candidates;
      if (endAt && endAt <= (backAt ?? now())) return onSend(endAt);
      throw new ApiError('invalid_input', 0, [
        { field: 'time', reason: 'not_in_shift', message: '' },
      ]);
    },
  });

  return (
    <>
      <TimeField label={t.leftAt} {...form.field('time')} />
      <Row wrap gap={8} justify="flex-end">
        {otherwise && <Button compact {...otherwise} />}
        <Button label={t.send} look="soft" compact busy={form.saving} onPress={form.submit} />
      </Row>
    </>
  );
}
