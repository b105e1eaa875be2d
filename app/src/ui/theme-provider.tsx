import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeContext } from './theme';

const WIDE_FROM = 900;

function hasMouse(): boolean {
  const browser = globalThis as { matchMedia?: (query: string) => { matches: boolean } };
  return browser.matchMedia?.('(pointer: fine)').matches ?? false;
}

/** Listens to the system once for all, since a listener in each piece of text slows every screen. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_FROM;
  const textScale = Math.max(1, fontScale);
  const theme = useMemo(
    () => ({ isDark, isWide, textScale, hasMouse: hasMouse() }),
    [isDark, isWide, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
