import type { LocalDate } from '@attendance/domain/calendar';
import { readDate, readTime } from '@attendance/domain/typed';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { commonStrings, useFormat, useStrings } from '../i18n';
import { IconButton } from './button';
import { Calendar } from './calendar';
import { Sheet } from './sheet';
import { TextField, type TextFieldProps } from './text-field';
import { TwelveHourField } from './twelve-hour-field';

/** Shows what is typed as it is typed, and afterwards how it was understood. */
function TidyField({
  tidy,
  value,
  onChange,
  onBlur,
  ...field
}: TextFieldProps & { tidy: string | null }): ReactNode {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <TextField
      autoCorrect={false}
      {...field}
      value={isTyping ? value : (tidy ?? value)}
      onChange={(text) => {
        setIsTyping(true);
        onChange(text);
      }}
      onBlur={(event) => {
        setIsTyping(false);
        onBlur?.(event);
      }}
    />
  );
}

/** Its value is the typed text: read it with `typed.time`. */
export function TimeField(field: TextFieldProps): ReactNode {
  if (useFormat().hourCycle === 'h12') return <TwelveHourField inputMode="decimal" {...field} />;
  const reading = readTime(field.value);
  return (
    <TidyField inputMode="decimal" {...field} tidy={'value' in reading ? reading.value : null} />
  );
}

/** Its value is the typed text or a picked date: read it with `typed.date`. */
export function DateField({ today, ...field }: TextFieldProps & { today: LocalDate }): ReactNode {
  const t = useStrings(commonStrings);
  const format = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const reading = readDate(field.value);
  const date = 'value' in reading ? reading.value : null;

  function pick(picked: LocalDate): void {
    field.onChange(picked);
    setIsPicking(false);
  }

  return (
    <>
      <TidyField
        {...field}
        tidy={date && format.date(date)}
        trailing={
          <IconButton
            label={t.pickDate(field.label)}
            icon={CalendarDays}
            color="primary"
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <Sheet title={field.label} onClose={() => setIsPicking(false)}>
          <Calendar selected={date} today={today} onPick={pick} />
        </Sheet>
      )}
    </>
  );
}
