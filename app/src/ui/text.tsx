import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from './theme';
import { useInks } from './themed-styles';

/** Phones keep their system's typeface. */
export const FONT_FAMILY = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });

const variants = StyleSheet.create({
  hero: { fontSize: 44, lineHeight: 52, fontWeight: '700', letterSpacing: -1.2 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  figure: { fontSize: 21, lineHeight: 28, fontWeight: '600', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 19 },
  tiny: { fontSize: 11, lineHeight: 15 },
});

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY, flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactNode {
  const ink = useInks()[color ?? (variant === 'caption' || variant === 'tiny' ? 'muted' : 'text')];
  // Inter's tabular forms widen hyphens too, which would gap words such as "check-out".
  const isWords = typeof props.children === 'string' && /[a-z]-|-[a-z]/i.test(props.children);
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        !isWords && styles.figures,
        variants[variant],
        ink,
        align && styles[align],
        style,
      ]}
    />
  );
}

/** The title of a part of a screen. */
export function Heading(props: TextProps): ReactNode {
  return <Text variant="heading" role="heading" aria-level={2} {...props} />;
}
