import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { readDate } from '@attendance/domain/typed';
import { useState, type ReactNode } from 'react';
import { describeFailure, describeReason, useFormat, useStrings } from '#i18n';
import { useAction, useToday } from '#runtime';
import { Button, DateField, ListRow, Sheet } from '#ui';
import { choiceStrings } from './choice-strings';
import type { Revise, StaffFile } from './use-staff-file';

export function RatesDateRow({ file, revise }: { file: StaffFile; revise: Revise }): ReactNode {
  const t = useStrings(choiceStrings);
  const format = useFormat();
  const today = useToday();
  const { ratesFrom } = file.choices;
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();

  function type(text: string | undefined): void {
    setTyped(text);
    setError(undefined);
  }

  const apply = useAction(
    async () => {
      const reading = typed?.trim() ? readDate(typed) : { value: undefined };
      if ('reason' in reading) return setError(describeReason(format.language, reading.reason));
      await revise(() => ({ ratesFrom: reading.value }));
      type(undefined);
    },
    (failure) => setError(describeFailure(format.language, failure)),
  );

  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={t.ratesFrom}
        subtitle={ratesFrom ? format.date(ratesFrom) : t.undated}
        onPress={() => type(ratesFrom ?? '')}
      />
      {typed !== undefined && (
        <Sheet
          title={t.ratesFrom}
          onClose={() => type(undefined)}
          footer={<Button label={t.useDate} busy={apply.busy} onPress={apply.run} />}
        >
          <DateField
            label={t.firstDay}
            hint={t.firstDayHint}
            today={today}
            value={typed}
            error={error}
            onChange={type}
          />
        </Sheet>
      )}
    </>
  );
}
