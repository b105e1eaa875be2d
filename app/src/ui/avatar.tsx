import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return first + (others.at(-1) ?? '');
}

export function Avatar({ name }: { name: string }): ReactNode {
  const disc = {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    backgroundColor: useColors().primarySoft,
  };
  return (
    <Column aria-hidden align="center" justify="center" style={disc}>
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
        {initialsOf(name)}
      </Text>
    </Column>
  );
}
