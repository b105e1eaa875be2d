import { because, workLimitsInput, type Reply } from '@attendance/contract';
import { PRESET_LIMITS, type LimitsPreset, type WorkLimits } from '@attendance/domain/limits';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useStrings } from '#i18n';
import {
  FormProblem,
  MissingScreen,
  typed,
  useFinish,
  useForm,
  useQuery,
  useWrite,
} from '#runtime';
import { Button, Card, Heading, ListCard, ListRow, Screen, Text, TextField } from '#ui';
import { hoursToEdit } from '../../terms/pay-rules';
import { strings } from './strings';
import { LIMIT_NAMES, useLimitsLine, useProposedPlace } from './use-limit-words';

type LimitName = keyof WorkLimits;

function typedLimit(name: LimitName, reason: string): z.ZodType<number | null, string> {
  const amount = (name === 'maxDaysInRow' ? typed.number : typed.minutes).refine(
    (value) => workLimitsInput.shape[name].safeParse(value).success,
    because(reason, 'Not a possible limit'),
  );
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(amount.nullable());
}

const typedLimits = z.object({
  minRestMinutes: typedLimit('minRestMinutes', 'limit_of_day'),
  maxDayMinutes: typedLimit('maxDayMinutes', 'limit_of_day'),
  maxWeekMinutes: typedLimit('maxWeekMinutes', 'limit_of_week'),
  maxDaysInRow: typedLimit('maxDaysInRow', 'limit_of_days'),
});

function toEdit(limits: WorkLimits): Record<LimitName, string> {
  const hours = (minutes: number | null): string => (minutes ? hoursToEdit(minutes) : '');
  return {
    minRestMinutes: hours(limits.minRestMinutes),
    maxDayMinutes: hours(limits.maxDayMinutes),
    maxWeekMinutes: hours(limits.maxWeekMinutes),
    maxDaysInRow: String(limits.maxDaysInRow ?? ''),
  };
}

export default function LimitsScreen(): ReactNode {
  const { title } = useStrings(strings);
  const saved = useQuery('getWorkLimits');
  return saved.data ? (
    <LimitsForm saved={saved.data} />
  ) : (
    <MissingScreen title={title} query={saved} />
  );
}

function LimitsForm({ saved }: { saved: Reply<'getWorkLimits'> }): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const finish = useFinish();
  const lineOf = useLimitsLine();
  const ownPlace = useProposedPlace();
  const form = useForm({
    schema: typedLimits,
    defaults: toEdit(saved),
    record: { revision: saved.revision, lines: [lineOf(saved) || t.none] },
    save: (body, revision) =>
      write('setWorkLimits', { body, revision }).then(() => finish(t.saved)),
  });

  function fillFrom(place: LimitsPreset): void {
    const values = toEdit(PRESET_LIMITS[place]);
    for (const name of LIMIT_NAMES) form.field(name).onChange(values[name]);
  }
  const places = ownPlace ? [ownPlace] : (Object.keys(PRESET_LIMITS) as LimitsPreset[]);

  return (
    <Screen
      title={t.title}
      width="narrow"
      footer={
        <>
          <FormProblem form={form} />
          <Button label={t.save} busy={form.saving} onPress={form.submit} />
        </>
      }
    >
      <Text color="muted">{t.intro}</Text>
      <Card>
        {LIMIT_NAMES.map((name) => (
          <TextField
            key={name}
            label={t.fields[name]}
            inputMode={name === 'maxDaysInRow' ? 'numeric' : 'decimal'}
            {...form.field(name)}
          />
        ))}
      </Card>
      <Heading>{t.otherPlaces}</Heading>
      <ListCard>
        {places.map((place) => (
          <ListRow
            key={place}
            title={t.usualIn(t.places[place])}
            subtitle={lineOf(PRESET_LIMITS[place])}
            trailing={
              <Text variant="label" color="primary">
                {t.useThese}
              </Text>
            }
            onPress={() => fillFrom(place)}
          />
        ))}
      </ListCard>
      <Text variant="caption">{t.caveat}</Text>
    </Screen>
  );
}
