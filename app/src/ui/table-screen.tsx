import { useCallback, useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { ListScreen } from './list-screen';
import { TableHeader, TableRow, type TableColumn } from './table-rows';
import { useIsWide } from './theme';
import { Touchable } from './touchable';

export type { TableColumn };

const HEADER = Symbol('header');

interface TableScreenProps<Item> extends Omit<
  ComponentProps<typeof ListScreen<Item>>,
  'renderItem' | 'groupOf'
> {
  columns: readonly TableColumn<Item>[];
  /** The row on a phone. Like a cell, it holds nothing tappable when there is `onOpen`. */
  renderCompact: (item: Item) => ReactNode;
  onOpen?: (item: Item) => unknown;
}

/** A list of any length: columns under a header on a desk, and compact rows on a phone. */
export function TableScreen<Item>({
  items,
  keyOf,
  columns,
  renderCompact,
  onOpen,
  ...screen
}: TableScreenProps<Item>): ReactNode {
  const isWide = useIsWide();
  const [sortedBy, setSortedBy] = useState<string | null>(null);
  const sizeOf = columns.find(({ title }) => title === sortedBy)?.sizeOf;

  const rows = useMemo((): readonly (Item | typeof HEADER)[] => {
    if (!isWide || items.length === 0) return items;
    return [HEADER, ...(sizeOf ? [...items].sort((a, b) => sizeOf(b) - sizeOf(a)) : items)];
  }, [items, isWide, sizeOf]);

  const renderRow = useCallback(
    (item: Item | typeof HEADER): ReactNode => {
      if (item === HEADER)
        return <TableHeader columns={columns} sortedBy={sortedBy} onSort={setSortedBy} />;
      const row = isWide ? <TableRow columns={columns} item={item} /> : renderCompact(item);
      return onOpen ? <Touchable onPress={() => onOpen(item)}>{row}</Touchable> : row;
    },
    [columns, sortedBy, isWide, renderCompact, onOpen],
  );

  return (
    <ListScreen
      width="full"
      {...screen}
      items={rows}
      keyOf={(item) => (item === HEADER ? HEADER.toString() : keyOf(item))}
      renderItem={renderRow}
    />
  );
}
