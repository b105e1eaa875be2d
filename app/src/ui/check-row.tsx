import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import type { FieldProps } from './field-frame';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

const MARKS = {
  checkbox: { on: SquareCheck, off: Square },
  radio: { on: CircleCheck, off: Circle },
};

export function CheckMark({
  role = 'checkbox',
  isOn,
}: {
  role?: keyof typeof MARKS;
  isOn: boolean;
}): ReactNode {
  return <Icon glyph={MARKS[role][isOn ? 'on' : 'off']} color={isOn ? 'primary' : 'outline'} />;
}

/** A row to tick: any number as a `checkbox`, or one of a list as a `radio`. */
export function CheckRow({
  role = 'checkbox',
  label,
  hint,
  value,
  onChange,
}: FieldProps<boolean> & { role?: keyof typeof MARKS }): ReactNode {
  return (
    <Touchable role={role} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow title={label} subtitle={hint} leading={<CheckMark role={role} isOn={value} />} />
    </Touchable>
  );
}
