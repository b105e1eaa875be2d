import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { translated, useStrings } from '../i18n';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { TOUCH_SIZE } from './theme';
import { useToast } from './toast';
import { Touchable } from './touchable';

export interface TableColumn<Item> {
  title: string;
  /** A string is drawn as plain text. Several elements stand side by side. */
  render: (item: Item) => ReactNode;
  /** Its share of the width; 1 by default. */
  share?: number;
  /** What its share may not fall below, for figures, which cannot be cut short. */
  minWidth?: number;
  /** In place of a share. */
  width?: number;
  /** Drawn in place of the title. */
  header?: ReactNode;
  align?: 'right';
  /** Lets a tap on the title put the largest first. */
  sizeOf?: (item: Item) => number;
}

const strings = translated({
  en: {
    largestFirst: (column: string) => `${column}: largest first`,
    cannotSort: 'Only a whole list can be sorted',
    cannotSortBody:
      'The largest figure may belong to someone who is not shown. Narrow the list, or sort the shared file.',
  },
  tr: {
    largestFirst: (column: string) => `${column}: büyükten küçüğe`,
    cannotSort: 'Yalnızca tam liste sıralanabilir',
    cannotSortBody:
      'En büyük değer listede görünmeyen birine ait olabilir. Listeyi daraltın veya paylaşılan dosyayı sıralayın.',
  },
});

interface Sorting {
  sortedBy: string | null;
  onSort: (title: string | null) => void;
}

/** The largest of a list that is cut need not be the company's, so there a tap on a title only says so. */
export function useSorting(isCut = false): Sorting {
  const t = useStrings(strings);
  const toast = useToast();
  const [sortedBy, onSort] = useState<string | null>(null);
  return useMemo(
    () =>
      isCut
        ? { sortedBy: null, onSort: () => toast(t.cannotSort, 'attention', t.cannotSortBody) }
        : { sortedBy, onSort },
    [isCut, sortedBy, t, toast],
  );
}

function cellOf(
  { share = 1, minWidth = 0, width, align }: TableColumn<never>,
  height: number | undefined,
): StyleProp<ViewStyle> {
  return [
    styles.cell,
    width ? { width } : { flex: share, minWidth },
    align && styles.right,
    height ? { height } : styles.tall,
  ];
}

interface TableHeaderProps<Item> extends Sorting {
  columns: readonly TableColumn<Item>[];
  height?: number;
}

export function TableHeader<Item>({
  columns,
  sortedBy,
  onSort,
  height,
}: TableHeaderProps<Item>): ReactNode {
  const t = useStrings(strings);
  return (
    <Row>
      {columns.map((column) => {
        const { title, align, sizeOf } = column;
        const isSorted = sizeOf !== undefined && title === sortedBy;
        const label = column.header ?? (
          <Text variant="label" color={isSorted ? 'primary' : 'muted'} align={align}>
            {title}
          </Text>
        );
        return sizeOf ? (
          <Touchable
            key={title}
            role="switch"
            aria-checked={isSorted}
            aria-label={t.largestFirst(title)}
            onPress={() => onSort(isSorted ? null : title)}
            style={cellOf(column, height)}
          >
            {isSorted && <Icon glyph={ArrowDown} color="primary" size={14} />}
            {label}
          </Touchable>
        ) : (
          <View key={title} style={cellOf(column, height)}>
            {label}
          </View>
        );
      })}
    </Row>
  );
}

export function TableRow<Item>({
  columns,
  item,
  height,
}: {
  columns: readonly TableColumn<Item>[];
  item: Item;
  /** Keeps the row to one line of this height. */
  height?: number;
}): ReactNode {
  return (
    <Row style={!height && styles.row}>
      {columns.map((column) => {
        const content = column.render(item);
        return (
          <View key={column.title} style={cellOf(column, height)}>
            {typeof content === 'string' ? (
              <Text align={column.align} numberOfLines={height && 1}>
                {content}
              </Text>
            ) : (
              content
            )}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  right: { justifyContent: 'flex-end' },
  tall: { minHeight: TOUCH_SIZE },
});
