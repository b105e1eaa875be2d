import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { RADIUS } from './theme';
import { themedStyles } from './themed-styles';

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return first + (others.at(-1) ?? '');
}

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <View aria-hidden style={useStyles().disc}>
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ primarySoft }) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: primarySoft,
  },
}));
