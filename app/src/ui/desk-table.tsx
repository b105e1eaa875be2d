import { memo, useMemo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { ARROW_KEYS, ARROW_STOP } from './arrow-keys';
import { Column } from './layout';
import { TableHeader, TableRow, useSorting, type TableColumn } from './table-rows';
import { Heading } from './text';
import { DESK_ROW_HEIGHT, GUTTER, RADIUS, TOUCH_SIZE, useHasMouse, useTextScale } from './theme';
import { themedStyles } from './themed-styles';
import { Touchable } from './touchable';

export interface TableSection<Item> {
  key: string;
  /** With none, its rows follow on with no heading. */
  title?: string;
  items: readonly Item[];
}

interface DeskTableProps<Item> {
  /** A row is drawn again only when its item or these change. */
  columns: readonly TableColumn<Item>[];
  sections: readonly TableSection<Item>[];
  keyOf: (item: Item) => string;
  onOpen?: (item: Item) => unknown;
  /** Makes each row a checkbox, which `onOpen` toggles. */
  isChecked?: (item: Item) => boolean;
  /** The items are only some of the list, so nothing sorts. */
  isCut?: boolean;
  /** In place of the rows when there are none. */
  empty?: ReactNode;
  /** Scrolls with the rows. */
  below?: ReactNode;
}

type Line<Item> = { key: string; offset: number; length: number } & (
  { title: string } | { item: Item }
);

const HEADING_HEIGHT = 27;

/**
 * A dense table of any length, which fills the rest of a `desk` screen and keeps its header in view.
 * The arrow keys move from row to row, and Enter opens one.
 */
export function DeskTable<Item>({
  columns,
  sections,
  keyOf,
  onOpen,
  isChecked,
  isCut,
  empty,
  below,
}: DeskTableProps<Item>): ReactNode {
  const styles = useStyles();
  const scale = useTextScale();
  const rowHeight = scale * (useHasMouse() ? DESK_ROW_HEIGHT : TOUCH_SIZE + 1);
  const { sortedBy, onSort } = useSorting(isCut);
  const sizeOf = columns.find(({ title }) => title === sortedBy)?.sizeOf;

  const lines = useMemo(() => {
    const laidOut: Line<Item>[] = [];
    let offset = 0;
    function add(
      content: { key: string } & ({ title: string } | { item: Item }),
      length: number,
    ): void {
      laidOut.push({ ...content, offset, length });
      offset += length;
    }
    for (const { key, title, items } of sections) {
      if (title) add({ key, title }, scale * HEADING_HEIGHT);
      for (const item of sizeOf ? [...items].sort((a, b) => sizeOf(b) - sizeOf(a)) : items)
        add({ key: keyOf(item), item }, rowHeight);
    }
    return laidOut;
  }, [sections, keyOf, sizeOf, scale, rowHeight]);

  const renderLine = ({ item: line }: { item: Line<Item> }) =>
    'item' in line ? (
      <MemoisedRow
        columns={columns}
        item={line.item}
        height={rowHeight}
        onOpen={onOpen}
        isChecked={isChecked}
      />
    ) : (
      <View style={[styles.line, styles.heading, { height: line.length }]}>
        <Heading variant="label" color="muted" numberOfLines={1}>
          {line.title}
        </Heading>
      </View>
    );

  return (
    <View style={styles.table} {...ARROW_KEYS}>
      <View style={styles.line}>
        <TableHeader columns={columns} sortedBy={sortedBy} onSort={onSort} height={rowHeight} />
      </View>
      <FlatList
        data={lines}
        renderItem={renderLine}
        getItemLayout={(_, index) => ({ offset: 0, length: 0, ...lines[index], index })}
        initialNumToRender={24}
        // After a jump, only the first batch is drawn before the browser is idle, so it must fill the view.
        maxToRenderPerBatch={40}
        windowSize={3}
        ListEmptyComponent={<View style={styles.note}>{empty}</View>}
        ListFooterComponent={below ? <Column style={styles.note}>{below}</Column> : null}
      />
    </View>
  );
}

function DeskRow<Item>({
  columns,
  item,
  height,
  onOpen,
  isChecked,
}: Pick<DeskTableProps<Item>, 'columns' | 'onOpen' | 'isChecked'> & {
  item: Item;
  height: number;
}): ReactNode {
  const { line } = useStyles();
  const cells = <TableRow columns={columns} item={item} height={height - 1} />;
  return onOpen ? (
    <Touchable
      {...ARROW_STOP}
      role={isChecked && 'checkbox'}
      aria-checked={isChecked?.(item)}
      style={line}
      onPress={() => onOpen(item)}
    >
      {cells}
    </Touchable>
  ) : (
    <View {...ARROW_STOP} tabIndex={0} style={line}>
      {cells}
    </View>
  );
}

const MemoisedRow = memo(DeskRow) as typeof DeskRow;

const useStyles = themedStyles(({ card, line, background }) => ({
  table: {
    flexShrink: 1,
    backgroundColor: card,
    borderColor: line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  line: { paddingHorizontal: 14, borderBottomWidth: 1, borderColor: line, outlineOffset: -2 },
  heading: { backgroundColor: background, justifyContent: 'center' },
  note: { padding: GUTTER },
}));
