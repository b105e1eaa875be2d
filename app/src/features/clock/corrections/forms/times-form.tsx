import type { Shift } from '@attendance/contract';
import type { Instant, Span } from '@attendance/domain/calendar';
import type { Placing } from '@attendance/domain/corrections';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { describeReason, useFormat, useStrings } from '#i18n';
import { FormScreen, useFinish, useForm, useToday } from '#runtime';
import { Card, Choice, Column, DateField, Notice, Row, Text, TextField, TimeField } from '#ui';
import { useShiftStrings } from '../use-shift-strings';
import { formStrings } from './strings';
import { placeTyped, timesSchema, type GivenTimes } from './times-schema';

interface TimesFormProps {
  labels: { title: string; action: string; done: string };
  /** Whose shift it is, where that is not the reader. */
  employee?: string;
  /** The times to start from. Without them, both must be typed. */
  shift?: Pick<Shift, 'startAt' | 'endAt'> | null;
  filledIn?: { date: string; start?: string; end?: string };
  /** Of the stored shift that it would change. */
  revision?: number;
  save: (given: GivenTimes, revision: number | undefined) => Promise<unknown>;
}

/** A screen for typing a shift's times on the company's clock, and why. */
export function TimesForm({
  labels,
  employee,
  shift,
  filledIn,
  revision,
  save,
}: TimesFormProps): ReactNode {
  const t = useStrings(formStrings);
  const { wallClock, time, person } = useFormat();
  const finish = useFinish();
  const describe = useShiftStrings();
  const [shown, setShown] = useState(shift);
  const stored = shown
    ? { startAt: Date.parse(shown.startAt), endAt: shown.endAt ? Date.parse(shown.endAt) : null }
    : undefined;

  const form = useForm({
    schema: timesSchema(wallClock, stored),
    defaults: {
      date: stored ? wallClock.dateAt(stored.startAt) : (filledIn?.date ?? ''),
      startAt: stored ? time(stored.startAt) : (filledIn?.start ?? ''),
      endAt: stored?.endAt ? time(stored.endAt) : (filledIn?.end ?? ''),
      startPick: null,
      endPick: null,
      reason: '',
    },
    record:
      revision === undefined
        ? undefined
        : { revision, lines: shift ? [describe.day(shift.startAt), describe.times(shift)] : [] },
    async save(given, seen) {
      await save(given, seen);
      finish(labels.done);
    },
  });
  // Once anything is typed the times are held, or an untouched one would look edited.
  if ((!form.isEdited || form.conflict) && JSON.stringify(shift) !== JSON.stringify(shown))
    setShown(shift);
  const { startAt, endAt } = placeTyped(wallClock, form.values, stored);

  return (
    <FormScreen
      title={labels.title}
      eyebrow={employee && person(employee)}
      form={form}
      submitLabel={labels.action}
    >
      <Card gap={16}>
        <DateField label={t.date} today={useToday()} {...form.field('date')} />
        <Row align="flex-start">
          <Column grow>
            <TimeField label={t.start} {...form.field('startAt')} />
          </Column>
          <Column grow>
            <TimeField label={t.end} {...form.field('endAt')} />
          </Column>
        </Row>
        <WhichTime placing={startAt} onPick={form.field('startPick').onChange} />
        <WhichTime placing={endAt} onPick={form.field('endPick').onChange} />
        {startAt?.instant && endAt?.instant ? (
          <Length startAt={startAt.instant} endAt={endAt.instant} />
        ) : null}
        {stored?.endAt === null && !endAt && <Text variant="caption">{t.stillRunning}</Text>}
      </Card>
      <Card>
        <TextField label={t.reason} hint={t.reasonHint} {...form.field('reason')} />
        <Choice
          label={t.commonReasons}
          hideLabel
          options={t.reasons.map((reason) => ({ value: reason, label: reason }))}
          value={form.values.reason}
          onChange={form.field('reason').onChange}
        />
      </Card>
    </FormScreen>
  );
}

function WhichTime({
  placing,
  onPick,
}: {
  placing: Placing | undefined;
  onPick: (instant: Instant | null) => void;
}): ReactNode {
  const t = useStrings(formStrings);
  const { time } = useFormat();
  const [first, second] = placing?.candidates ?? [];
  if (!first || !second) return null;
  return (
    <Choice
      label={t.which(time(first))}
      options={[
        { value: first, label: t.first(time(first)) },
        { value: second, label: t.second(time(second)) },
      ]}
      value={placing?.instant ?? null}
      onChange={onPick}
    />
  );
}

function Length(span: Span): ReactNode {
  const t = useStrings(formStrings);
  const { wallClock, longDay, language } = useFormat();
  const describe = useShiftStrings();
  if (span.endAt < span.startAt)
    return <Notice title={describeReason(language, 'end_before_start')} />;
  const lastDate = wallClock.dateAt(span.endAt);
  return (
    <Notice
      tone="primary"
      icon={Clock}
      title={t.lasts(describe.length(span))}
      body={lastDate === wallClock.dateAt(span.startAt) ? undefined : t.endsOn(longDay(lastDate))}
    />
  );
}
