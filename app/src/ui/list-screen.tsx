import { memo, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { Column, Divider } from './layout';
import { ScreenFrame, usePageStyle, type ScreenFrameProps } from './screen-frame';
import { GUTTER, RADIUS } from './theme';
import { themedStyles } from './themed-styles';

interface ListScreenProps<Item> extends ScreenFrameProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** A row is drawn again only when its item or this function changes. */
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
  function renderRow({ item, index }: { item: Item; index: number }) {
    const sharesCard = (other: Item | undefined): boolean =>
      other !== undefined && groupOf(other) === groupOf(item);
    return (
      <MemoisedRow
        item={item}
        render={renderItem}
        isFirst={!sharesCard(items[index - 1])}
        isLast={!sharesCard(items[index + 1])}
      />
    );
  }

  return (
    <ScreenFrame {...frame}>
      <FlatList
        tabIndex={0}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderRow}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
        // Android would detach a field in the header while it is being typed in.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        style={styles.scroller}
        contentContainerStyle={[usePageStyle(frame.width), styles.content]}
        // The empty view leaves a gap above the list only when something stands over it.
        ListHeaderComponent={
          <Column>
            {above}
            <View />
          </Column>
        }
        ListEmptyComponent={empty ? <View style={styles.empty}>{empty}</View> : null}
        ListFooterComponent={<Column style={Boolean(below) && styles.below}>{below}</Column>}
      />
    </ScreenFrame>
  );
}

interface CardRowProps<Item> {
  item: Item;
  render: (item: Item) => ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

function CardRow<Item>({ item, render, isFirst, isLast }: CardRowProps<Item>): ReactNode {
  const { row, first, last } = useRowStyles();
  return (
    <View style={[row, isFirst && first, isLast && last]}>
      {!isFirst && <Divider />}
      {render(item)}
    </View>
  );
}

/** In a browser the list draws all its rows again each time that it scrolls. */
const MemoisedRow = memo(CardRow) as typeof CardRow;

const styles = StyleSheet.create({
  // In a flex box, a browser would lay out every row again whenever one is added.
  scroller: Platform.select<object>({ web: { display: 'block' }, default: {} }),
  content: { marginHorizontal: 'auto', paddingVertical: 4 },
  empty: { marginBottom: 12 },
  below: { paddingBottom: 12 },
});

const useRowStyles = themedStyles(({ card, line }) => ({
  row: {
    backgroundColor: card,
    borderColor: line,
    paddingHorizontal: GUTTER,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    marginBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
