import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Card, CheckRow, Heading, Text, TextField } from '#ui';
import { strings } from '../strings';
import type { CountedLeave } from './leave-draft';
import type { LeaveForm } from './use-leave-form';

/** Asks which days with no rota would be worked, and for how long. It stays while the answer is counted again. */
export function UnwrittenDays({
  form,
  counted,
}: {
  form: LeaveForm;
  counted: CountedLeave | undefined;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const [latest, setLatest] = useState(counted);
  if (counted && counted !== latest) setLatest(counted);
  const { from, to, workingDates, usualHours } = form.values;
  const unwritten = latest?.body.from === from && latest.body.to === to && latest.count.unwritten;
  if (!unwritten) return null;

  const { dates, proposal } = unwritten;
  const ticked = workingDates ?? proposal.dates;
  return (
    <Card gap={4}>
      <Heading>{t.unwritten}</Heading>
      <TextField
        label={t.usualHours}
        inputMode="decimal"
        {...form.field('usualHours')}
        value={usualHours ?? format.decimalToEdit((proposal.minutes / 60).toFixed(2))}
      />
      {dates.length > 1 && (
        <>
          <Text variant="caption">{t.unwrittenHint}</Text>
          {dates.map((date) => (
            <CheckRow
              key={date}
              label={format.longDay(date)}
              value={ticked.includes(date)}
              onChange={(isWorking) =>
                form
                  .field('workingDates')
                  .onChange(
                    isWorking ? [...ticked, date] : ticked.filter((other) => other !== date),
                  )
              }
            />
          ))}
        </>
      )}
    </Card>
  );
}
