import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Button, TextField } from '#ui';
import { useHoursReader, type Paint } from '../edits/use-hours-reader';
import { useNamedShifts } from '../named-shifts/use-named-shifts';
import { strings } from './strings';

export function HoursField({ onRead }: { onRead: (paint: Paint) => void }): ReactNode {
  const t = useStrings(strings);
  const read = useHoursReader(useNamedShifts({ isReadOnEntry: false }).items);
  const [text, setText] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const { paint, words } = read(text);

  function submit(): void {
    setWasTried(!paint);
    if (!paint) return;
    setText('');
    onRead(paint);
  }

  return (
    <TextField
      label={t.hours}
      placeholder="9-17"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChange={setText}
      onSubmitEditing={submit}
      hint={text ? words : undefined}
      error={wasTried && !paint ? words : undefined}
      trailing={text !== '' && <Button label={t.set} look="plain" compact onPress={submit} />}
    />
  );
}
