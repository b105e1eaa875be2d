import { StyleSheet } from 'react-native';
import { useColors, type ColorName, type Colors } from './theme';

/**
 * A hook for a style sheet that has colours in it, made once for each theme. A browser turns a sheet
 * into classes, but works through a style that is written in place on every render.
 */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesIn: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(stylesIn(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}

function eachColorAs<Property extends string>(property: Property, colors: Colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { [property]: color }]),
  ) as Record<ColorName, Record<Property, string>>;
}

export const useInks = themedStyles((colors) => eachColorAs('color', colors));
export const useGrounds = themedStyles((colors) => eachColorAs('backgroundColor', colors));
