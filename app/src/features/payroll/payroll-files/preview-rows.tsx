import type { PayrollColumn } from '@attendance/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text, type TextProps } from '#ui';

interface PreviewRowsProps {
  heading: ReactNode;
  columns: PayrollColumn[];
  rows: (string | null)[][];
  /** Under one row of titles. Otherwise each cell has its own. */
  isTable: boolean;
  variant?: TextProps['variant'];
}

const USUAL_DAYS = ['N', 'H'];

/** Some rows of a file, less the cells that only say whose they are. */
export function PreviewRows({
  heading,
  columns,
  rows,
  isTable,
  variant,
}: PreviewRowsProps): ReactNode {
  const Frame = isTable ? Row : Column;
  return (
    <Frame gap={6} style={styles.frame}>
      <Column gap={2} align="flex-start" style={isTable && styles.heading}>
        {heading}
      </Column>
      <Column gap={isTable ? 2 : 8} grow={isTable}>
        {rows.map((row) => {
          const cells = columns
            .map((column, index) => ({ ...column, value: row[index] }))
            .filter(({ isLabel }) => !isLabel);
          return isTable ? (
            <Row key={row.join()} gap={8}>
              {cells.map(({ title, kind, value }) => (
                <Text
                  key={title}
                  variant={variant}
                  align={kind === 'text' ? undefined : 'right'}
                  style={[styles.cell, kind === 'text' && styles.words]}
                >
                  {value}
                </Text>
              ))}
            </Row>
          ) : (
            <LabelledCells key={row.join()} cells={cells} />
          );
        })}
      </Column>
    </Frame>
  );
}

function LabelledCells({
  cells,
}: {
  cells: (PayrollColumn & { value?: string | null })[];
}): ReactNode {
  const days = cells.filter(({ kind, value }) => kind === 'day' && value !== null);
  const filled = cells.filter(
    ({ kind, value }) => kind !== 'day' && value && (kind === 'text' || Number(value) !== 0),
  );
  return (
    <Column gap={6}>
      {days.length > 0 && (
        <Row wrap gap={2}>
          {days.map(({ title, value }) => (
            <View key={title} style={styles.day}>
              <Text variant="tiny">{title}</Text>
              <Text
                variant="label"
                color={!value || USUAL_DAYS.includes(value) ? 'muted' : 'attention'}
              >
                {value || '–'}
              </Text>
            </View>
          ))}
        </Row>
      )}
      <Row wrap gap={4} style={styles.labelled}>
        {filled.map(({ title, value }) => (
          <View key={title} style={styles.pair}>
            <Text variant="tiny">{title}</Text>
            <Text>{value}</Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, paddingVertical: 8 },
  heading: { width: 210 },
  cell: { flex: 1, minWidth: 0 },
  words: { paddingLeft: 8 },
  day: { minWidth: 28, alignItems: 'center' },
  labelled: { columnGap: 18 },
  pair: { maxWidth: '100%' },
});
