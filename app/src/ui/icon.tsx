import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Import each singly (`lucide-react-native/icons/clock`): Metro would bundle the whole set. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  color = 'text',
  size = 22,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} />
    </View>
  );
});
