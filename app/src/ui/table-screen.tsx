import { useCallback, useMemo, type ComponentProps, type ReactNode } from 'react';
import { CheckMark } from './check-row';
import { Column, Row } from './layout';
import { ListScreen } from './list-screen';
import { TableHeader, TableRow, useSorting, type TableColumn } from './table-rows';
import { useIsWide } from './theme';
import { Touchable } from './touchable';

export type { TableColumn };

const HEADER = Symbol('header');

export interface TableScreenProps<Item> extends Omit<
  ComponentProps<typeof ListScreen<Item>>,
  'renderItem' | 'groupOf'
> {
  columns: readonly TableColumn<Item>[];
  /** The row on a phone. Like a cell, it holds nothing tappable when there is `onOpen`. */
  renderCompact: (item: Item) => ReactNode;
  onOpen?: (item: Item) => unknown;
  /** Makes each row a checkbox, which `onOpen` toggles. */
  isChecked?: (item: Item) => boolean;
  /** The items are only some of the list, so nothing sorts. */
  isCut?: boolean;
}

/** A list of any length: columns under a header on a desk, and compact rows on a phone. */
export function TableScreen<Item>({
  items,
  keyOf,
  columns,
  renderCompact,
  onOpen,
  isChecked,
  isCut,
  ...screen
}: TableScreenProps<Item>): ReactNode {
  const isWide = useIsWide();
  const { sortedBy, onSort } = useSorting(isCut);
  const sizeOf = columns.find(({ title }) => title === sortedBy)?.sizeOf;

  const rows = useMemo((): readonly (Item | typeof HEADER)[] => {
    if (!isWide || items.length === 0) return items;
    return [HEADER, ...(sizeOf ? [...items].sort((a, b) => sizeOf(b) - sizeOf(a)) : items)];
  }, [items, isWide, sizeOf]);

  const renderRow = useCallback(
    (item: Item | typeof HEADER): ReactNode => {
      if (item === HEADER)
        return beside(
          isChecked && <></>,
          <TableHeader columns={columns} sortedBy={sortedBy} onSort={onSort} />,
        );
      const row = isWide ? <TableRow columns={columns} item={item} /> : renderCompact(item);
      if (!onOpen) return row;
      const checkbox =
        isChecked && ({ role: 'checkbox', 'aria-checked': isChecked(item) } as const);
      return (
        <Touchable {...checkbox} onPress={() => onOpen(item)}>
          {beside(isChecked && <CheckMark isOn={isChecked(item)} />, row)}
        </Touchable>
      );
    },
    [columns, sortedBy, onSort, isWide, renderCompact, onOpen, isChecked],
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

function beside(mark: ReactNode, row: ReactNode): ReactNode {
  if (!mark) return row;
  return (
    <Row>
      <Column style={{ width: 24 }}>{mark}</Column>
      <Column grow>{row}</Column>
    </Row>
  );
}
