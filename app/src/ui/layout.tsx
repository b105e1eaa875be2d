import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { GUTTER, RADIUS } from './theme';
import { themedStyles } from './themed-styles';

interface GroupProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** The few combinations that screens use, each as a style sheet that is made once. */
const arrangements: Record<string, ViewStyle> = {};

function arrange(
  { gap = 12, align, justify, grow, style, ...props }: GroupProps,
  look?: StyleProp<ViewStyle>,
): ReactNode {
  const arrangement = (arrangements[`${gap} ${align} ${justify}`] ??= StyleSheet.create({
    // Not `gap`, whose class in a browser might outrank a caller's `rowGap`.
    group: { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify },
  }).group);
  return <View {...props} style={[arrangement, grow && styles.grow, look, style]} />;
}

export function Column(props: GroupProps): ReactNode {
  return arrange(props);
}

export function Row({ wrap, ...props }: GroupProps & { wrap?: boolean }): ReactNode {
  return arrange({ align: 'center', ...props }, [styles.row, wrap && styles.wrap]);
}

export function Card(props: GroupProps): ReactNode {
  return arrange(props, useSurfaces().card);
}

export function Divider(): ReactNode {
  return <View style={useSurfaces().divider} />;
}

/** A few rows in one card, with a line between each. For many, use `ListScreen`. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap={0} style={styles.listCard}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  listCard: { paddingVertical: 2 },
});

const useSurfaces = themedStyles(({ card, line }) => ({
  card: {
    backgroundColor: card,
    borderColor: line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: GUTTER,
  },
  divider: { height: 1, backgroundColor: line },
}));
