import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { GUTTER, RADIUS, useColors } from './theme';

interface GroupProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 12, align, justify, grow, style, ...props }: GroupProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap, alignItems: align, justifyContent: justify },
        grow && { flex: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: GroupProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      align="center"
      {...props}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Card({ style, ...props }: GroupProps): ReactNode {
  const { card, line } = useColors();
  const surface = {
    backgroundColor: card,
    borderColor: line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: GUTTER,
  };
  return <Column {...props} style={[surface, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}

/** A few rows in one card, with a line between each. For many, use `ListScreen`. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap={0} style={{ paddingVertical: 2 }}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
