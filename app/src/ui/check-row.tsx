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

/** A row to tick: any number as a `checkbox`, or one of a list as a `radio`. */
export function CheckRow({
  role = 'checkbox',
  label,
  hint,
  value,
  onChange,
}: FieldProps<boolean> & { role?: keyof typeof MARKS }): ReactNode {
  const mark = value ? (
    <Icon glyph={MARKS[role].on} color="primary" />
  ) : (
    <Icon glyph={MARKS[role].off} color="outline" />
  );
  return (
    <Touchable role={role} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow title={label} subtitle={hint} leading={mark} />
    </Touchable>
  );
}
