import { APPROVAL_MODES } from '@attendance/contract';
import {
  addDays,
  PAY_FREQUENCIES,
  payCycleOn,
  payPeriodOn,
  stepPeriod,
  withPayCycle,
  type PayCycle,
} from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { commonStrings, useStrings } from '#i18n';
import { FormScreen, typed, useForm, useGo, useMembership, useToday, useWrite } from '#runtime';
import {
  Card,
  CheckRow,
  Choice,
  Column,
  DateField,
  Heading,
  ListCard,
  Pill,
  Row,
  Text,
  Toggle,
} from '#ui';
import { cycleStrings } from './cycle-strings';
import { usePeriodLabel } from './use-period';

const schema = z
  .object({
    frequency: z.enum(PAY_FREQUENCIES),
    startsOn: typed.date,
    approvals: z.enum(APPROVAL_MODES),
    asksConfirmation: z.boolean(),
  })
  .transform(({ frequency, startsOn, ...rest }) => ({
    ...rest,
    payCycle: { frequency, startsOn },
  }));

export default function PayPeriodsScreen(): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(cycleStrings) };
  const write = useWrite();
  const go = useGo();
  const today = useToday();
  const { payCycles, approvals, asksConfirmation, ...company } = useMembership().company;
  const { frequency } = payCycleOn(payCycles, today);
  const startsOn = payCycles.at(-1)?.startsOn ?? payPeriodOn(payCycles, today).from;
  const form = useForm({
    schema,
    defaults: { frequency, startsOn, approvals, asksConfirmation },
    record: {
      revision: company.revision,
      lines: [`${t.frequencies[frequency]}, ${startsOn}`, t.approvals[approvals].label],
    },
    save: (body, revision) => write('setPayPeriods', { body, revision }).then(go.back),
  });
  const chosen = form.read();
  const approval = form.field('approvals');

  return (
    <FormScreen title={t.title} form={form} submitLabel={t.save}>
      <Card gap={16}>
        <Choice
          label={t.frequency}
          options={PAY_FREQUENCIES.map((value) => ({ value, label: t.frequencies[value] }))}
          {...form.field('frequency')}
        />
        <DateField
          label={t.startsOn}
          hint={t.startsOnHint}
          today={today}
          {...form.field('startsOn')}
        />
        {chosen && <ComingPeriods cycle={chosen.payCycle} />}
      </Card>
      <Heading>{t.approval}</Heading>
      <Column role="radiogroup" aria-label={t.approval}>
        <ListCard>
          {APPROVAL_MODES.map((mode) => (
            <CheckRow
              key={mode}
              role="radio"
              {...t.approvals[mode]}
              value={mode === approval.value}
              onChange={() => approval.onChange(mode)}
            />
          ))}
        </ListCard>
      </Column>
      <ListCard>
        <Toggle
          label={t.confirmation}
          hint={t.confirmationHint}
          {...form.field('asksConfirmation')}
        />
      </ListCard>
    </FormScreen>
  );
}

function ComingPeriods({ cycle }: { cycle: PayCycle }): ReactNode {
  const t = useStrings(cycleStrings);
  const labelOf = usePeriodLabel();
  const today = useToday();
  const { payCycles, lockedThrough } = useMembership().company;
  const cycles = withPayCycle(payCycles, cycle, lockedThrough);
  const first = payPeriodOn(cycles, lockedThrough ? addDays(lockedThrough, 1) : today);
  const second = stepPeriod(cycles, first, 1);
  return (
    <Column gap={6}>
      <Text variant="label">{t.coming}</Text>
      <Row wrap gap={6}>
        {[first, second, stepPeriod(cycles, second, 1)].map((period) => (
          <Pill key={period.from} label={labelOf(period)} />
        ))}
      </Row>
      {lockedThrough ? <Text variant="caption">{t.lockedKeep}</Text> : null}
    </Column>
  );
}
