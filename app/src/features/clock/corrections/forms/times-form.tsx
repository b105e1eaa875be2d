import type { Shift } from '@attendance/contract';
import { dateOfStart } from '@attendance/domain/corrections';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { FormScreen, typed, useClient, useFinish, useForm, useToday } from '#runtime';
import { Card, Choice, Column, DateField, Row, Text, TextField, TimeField } from '#ui';
import { JOB_ON_ROTA, JobField } from '../../job-choice';
import { FlagNotices } from '../shift/flag-notices';
import { useShiftStrings } from '../use-shift-strings';
import { formStrings } from './strings';
import { Length, WhichTime } from './times-feedback';
import { placeTyped, timesSchema, type GivenTimes } from './times-schema';

interface TimesFormProps {
  labels: { title: string; action: string; done: string };
  /** Whose shift it is, where that is not the reader. */
  employee?: string;
  /** The times to start from. Without them, both must be typed. */
  shift?: Pick<Shift, 'startAt' | 'endAt'> | null;
  /** The job to start from. Left out where the job cannot be set. */
  jobId?: string | null;
  /** Those that saving would review. */
  flags?: Shift['flags'];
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
  jobId,
  flags = [],
  filledIn,
  revision,
  save,
}: TimesFormProps): ReactNode {
  const t = useStrings(formStrings);
  const { wallClock, time, person } = useFormat();
  const finish = useFinish();
  const describe = useShiftStrings();
  const { now } = useClient();
  const [isDateTyped, setIsDateTyped] = useState(false);
  const [shown, setShown] = useState(shift);
  const stored = shown
    ? { startAt: Date.parse(shown.startAt), endAt: shown.endAt ? Date.parse(shown.endAt) : null }
    : undefined;

  const form = useForm({
    schema: timesSchema(wallClock, now(), stored),
    defaults: {
      date: stored ? wallClock.dateAt(stored.startAt) : (filledIn?.date ?? ''),
      startAt: stored ? time(stored.startAt) : (filledIn?.start ?? ''),
      endAt: stored?.endAt ? time(stored.endAt) : (filledIn?.end ?? ''),
      startPick: null,
      endPick: null,
      confirmedLength: null,
      jobId: jobId ?? null,
      reason: '',
    },
    record:
      revision === undefined
        ? undefined
        : { revision, lines: shift ? [describe.day(shift.startAt), describe.times(shift)] : [] },
    async save(given, seen) {
      await save(
        {
          ...given,
          jobId: jobId === undefined || given.jobId === JOB_ON_ROTA ? undefined : given.jobId,
        },
        seen,
      );
      finish(labels.done);
    },
  });
  // Once anything is typed the times are held, or an untouched one would look edited.
  if ((!form.isEdited || form.conflict) && JSON.stringify(shift) !== JSON.stringify(shown))
    setShown(shift);
  const { startAt, endAt } = placeTyped(wallClock, form.values, stored);

  function typeDate(text: string): void {
    setIsDateTyped(true);
    form.field('date').onChange(text);
  }

  function typeStart(text: string): void {
    form.field('startAt').onChange(text);
    const start = typed.time.safeParse(text).data;
    if (start && stored && !isDateTyped)
      form.field('date').onChange(dateOfStart(wallClock, start, stored));
  }

  return (
    <FormScreen
      title={labels.title}
      eyebrow={employee && person(employee)}
      form={form}
      submitLabel={labels.action}
    >
      <FlagNotices flags={flags} />
      <Card gap={16}>
        <DateField label={t.date} today={useToday()} {...form.field('date')} onChange={typeDate} />
        <Row align="flex-start">
          <Column grow>
            <TimeField label={t.start} {...form.field('startAt')} onChange={typeStart} />
          </Column>
          <Column grow>
            <TimeField label={t.end} {...form.field('endAt')} />
          </Column>
        </Row>
        <WhichTime placing={startAt} onPick={form.field('startPick').onChange} />
        <WhichTime placing={endAt} onPick={form.field('endPick').onChange} />
        {startAt?.instant && endAt?.instant ? (
          <Length
            span={{ startAt: startAt.instant, endAt: endAt.instant }}
            stored={stored}
            confirmed={form.values.confirmedLength}
            onConfirm={form.field('confirmedLength').onChange}
          />
        ) : null}
        {stored?.endAt === null && !endAt && <Text variant="caption">{t.stillRunning}</Text>}
        {jobId !== undefined && (
          <JobField offersRota={jobId === JOB_ON_ROTA} {...form.field('jobId')} />
        )}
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
