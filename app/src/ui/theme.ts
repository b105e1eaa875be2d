import { createContext, useContext } from 'react';

export const LIGHT_COLORS = {
  background: '#F4F6F5',
  card: '#FFFFFF',
  text: '#12201D',
  muted: '#55655F',
  line: '#E1E7E4',
  /** The edge of a control, which needs more contrast than a line between rows. */
  outline: '#84938D',
  primary: '#0B6E5F',
  primarySoft: '#E0F1ED',
  onPrimary: '#FFFFFF',
  attention: '#A85200',
  attentionSoft: '#FDF0DF',
  attentionBar: '#F29D38',
  error: '#B3261E',
  errorSoft: '#FBEAE8',
  /** With `primarySoft`, they tell jobs apart on the rota. */
  violetSoft: '#F1E9F9',
  blueSoft: '#E6ECFB',
  roseSoft: '#FBE9F1',
  limeSoft: '#EEF4D9',
  scrim: 'rgba(14, 21, 19, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0E1513',
  card: '#18221F',
  text: '#E8EFEC',
  muted: '#9BAAA4',
  line: '#293632',
  outline: '#66766F',
  primary: '#5CD3BC',
  primarySoft: '#16372F',
  onPrimary: '#0E1513',
  attention: '#FFB866',
  attentionSoft: '#3A2A14',
  attentionBar: '#F29D38',
  error: '#FFB4AB',
  errorSoft: '#421D1A',
  violetSoft: '#322741',
  blueSoft: '#202D47',
  roseSoft: '#3E2430',
  limeSoft: '#2C3318',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const TONES = {
  neutral: { ink: 'muted', ground: 'line' },
  primary: { ink: 'primary', ground: 'primarySoft' },
  attention: { ink: 'attention', ground: 'attentionSoft' },
  error: { ink: 'error', ground: 'errorSoft' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof TONES;

export const RADIUS = { card: 16, control: 12, round: 999 };
export const TOUCH_SIZE = 48;
/** A row of a table, where there is a mouse. */
export const DESK_ROW_HEIGHT = 33;
export const GUTTER = 16;
/** How far text may grow where a phone's width is shared by a week's days, or by its tabs. */
export const NARROW_TEXT_SCALE = 1.3;

export const ThemeContext = createContext({
  isDark: false,
  isWide: false,
  hasMouse: false,
  textScale: 1,
});

export function useColors(): Colors {
  return useContext(ThemeContext).isDark ? DARK_COLORS : LIGHT_COLORS;
}

/** Whether there is room for a side bar and tables. */
export function useIsWide(): boolean {
  return useContext(ThemeContext).isWide;
}

/** How many times larger a phone's settings make text. A browser enlarges the whole page instead. */
export function useTextScale(): number {
  return useContext(ThemeContext).textScale;
}

/** Whether targets may be smaller than a finger needs. */
export function useHasMouse(): boolean {
  return useContext(ThemeContext).hasMouse;
}
