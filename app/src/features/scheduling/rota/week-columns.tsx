import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, Row, useIsWide } from '#ui';

interface WeekColumnsProps {
  /** Before the days on a desk, and above them on a phone. */
  first?: ReactNode;
  children: ReactNode;
}

export function WeekColumns({ first, children }: WeekColumnsProps): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={isWide ? styles.wide : styles.narrow}>
      <View style={isWide && styles.firstColumn}>{first}</View>
      <Row align="stretch" grow={isWide} gap={isWide ? 6 : 2} style={!isWide && styles.edgeToEdge}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', paddingVertical: 8 },
  narrow: { paddingTop: 4, paddingBottom: 10 },
  firstColumn: { width: '22%', paddingRight: 8 },
  edgeToEdge: { marginHorizontal: 6 - GUTTER },
});
