import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { CheckMark } from './check-row';
import { DeskTable } from './desk-table';
import { Column, Row } from './layout';
import { ScreenFrame, usePageStyle } from './screen-frame';
import { TableScreen, type TableScreenProps } from './table-screen';
import { GUTTER, useIsWide } from './theme';

const SIDE_BY_SIDE_FROM = 1240;

interface DeskTableScreenProps<Item> extends TableScreenProps<Item> {
  /** Beside the table where there is room, and otherwise over it. */
  summary?: ReactNode;
}

/** A `TableScreen` that fills a desk: dense rows under a header that stays in view, and a summary beside them. */
export function DeskTableScreen<Item>({
  summary,
  ...screen
}: DeskTableScreenProps<Item>): ReactNode {
  const { items, columns, keyOf, onOpen, isChecked, isCut, above, below, empty, ...frame } = screen;
  const page = usePageStyle('desk');
  const sections = useMemo(() => [{ key: 'all', items }], [items]);
  const allColumns = useMemo(
    () =>
      isChecked
        ? [
            { title: '', width: 24, render: (item: Item) => <CheckMark isOn={isChecked(item)} /> },
            ...columns,
          ]
        : columns,
    [columns, isChecked],
  );

  const isWide = useIsWide();
  const hasRoomBeside = useWindowDimensions().width >= SIDE_BY_SIDE_FROM;
  if (!(summary === undefined ? isWide : hasRoomBeside))
    return (
      <TableScreen
        {...screen}
        width="desk"
        above={
          <>
            {summary}
            {above}
          </>
        }
      />
    );

  return (
    <ScreenFrame {...frame} width="desk">
      <Row grow align="stretch" style={[page, styles.page]}>
        <Column grow>
          {above}
          <DeskTable
            columns={allColumns}
            sections={sections}
            keyOf={keyOf}
            onOpen={onOpen}
            isChecked={isChecked}
            isCut={isCut}
            empty={empty}
            below={below}
          />
        </Column>
        {summary && (
          <ScrollView tabIndex={0} style={styles.side} contentContainerStyle={styles.summary}>
            {summary}
          </ScrollView>
        )}
      </Row>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: GUTTER },
  side: { width: 310, flexGrow: 0 },
  summary: { gap: 12 },
});
