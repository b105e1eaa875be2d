import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeContext } from './theme';

const WIDE_FROM = 900;

/** Listens to the system once for all, since a listener in each piece of text slows every screen. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const isWide = useWindowDimensions().width >= WIDE_FROM;
  const theme = useMemo(() => ({ isDark, isWide }), [isDark, isWide]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
