import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Column, Divider } from './layout';
import { ScreenFrame, usePageStyle, type ScreenFrameProps } from './screen-frame';
import { GUTTER, RADIUS, useColors } from './theme';

interface ListScreenProps<Item> extends ScreenFrameProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Neighbours in one group share a card. By default all do. */
  groupOf?: (item: Item) => unknown;
  /** Scrolls with the list. */
  above?: ReactNode;
  below?: ReactNode;
  /** In place of the list when it has no items. */
  empty?: ReactNode;
  onEndReached?: () => void;
}

/** A screen around a list of any length, which draws only the rows near the view. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  groupOf = () => null,
  above,
  below,
  empty,
  onEndReached,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  const { card, line } = useColors();

  function renderRow({ item, index }: { item: Item; index: number }) {
    const sharesCard = (other: Item | undefined): boolean =>
      other !== undefined && groupOf(other) === groupOf(item);
    const isFirst = !sharesCard(items[index - 1]);
    const isLast = !sharesCard(items[index + 1]);
    return (
      <View
        style={[
          styles.row,
          { backgroundColor: card, borderColor: line },
          isFirst && styles.first,
          isLast && styles.last,
        ]}
      >
        {!isFirst && <Divider />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <ScreenFrame {...frame}>
      <FlatList
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={12}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        contentContainerStyle={[usePageStyle(frame.width), styles.content]}
        // The empty view leaves a gap above the list only when something stands over it.
        ListHeaderComponent={
          <Column>
            {above}
            <View />
          </Column>
        }
        ListEmptyComponent={empty ? <View style={styles.empty}>{empty}</View> : null}
        ListFooterComponent={<Column>{below}</Column>}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 4 },
  row: { paddingHorizontal: GUTTER, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    marginBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  empty: { marginBottom: 12 },
});
