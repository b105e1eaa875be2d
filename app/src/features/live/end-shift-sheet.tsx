import { routes, type PersonOnShift } from '@attendance/contract';
import {
  floorToMinute,
  toIso,
  type Instant,
  type LocalTime,
  type WallClock,
} from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useFormat, useStrings } from '../../i18n';
import { FormProblem, typed, useClient, useForm } from '../../runtime';
import { Button, Sheet, TextField, TimeField, useToast } from '../../ui';
import { strings } from './strings';

const schema = z.object({ endAt: typed.time, reason: routes.correctShift.body.shape.reason });

/** The moment in the shift when the clock showed this time. Any other time is today's, for the server to refuse. */
function instantInShift(
  wallClock: WallClock,
  time: LocalTime,
  startAt: Instant,
  now: Instant,
): Instant {
  const today = wallClock.dateAt(now);
  const inShift = [wallClock.dateAt(startAt), today]
    .flatMap((date) => wallClock.instantsOf(date, time))
    .findLast((instant) => instant >= floorToMinute(startAt) && instant <= now);
  // In the minute that the shift began, that minute's first second is before its start.
  return inShift === undefined ? wallClock.instantOf(today, time) : Math.max(inShift, startAt + 1);
}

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
