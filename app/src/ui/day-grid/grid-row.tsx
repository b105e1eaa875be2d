import type { LocalDate } from '@attendance/domain/calendar';
import { memo, useSyncExternalStore, type CSSProperties, type ReactNode } from 'react';
import { Platform, Pressable, Text, View, type Role } from 'react-native';
import { FONT_FAMILY } from '../text';
import { themedStyles } from '../themed-styles';
import type { GridContent, GridPlace, GridUpdates, GridWidths } from './layout';
import { Pinned } from './scroller';

const IN_BROWSER = Platform.OS === 'web';
/** React Native's own roles lack the one for a grid's cell. */
const CELL = IN_BROWSER ? ('gridcell' as Role) : 'button';

interface GridRowProps<Item> {
  content: Omit<GridContent<Item>, 'nameTitle'>;
  item: Item;
  widths: GridWidths;
  height: number;
  /** From 1, for a screen reader, which cannot count rows that are not drawn. */
  position: number;
  /** For a row that scrolls. */
  top?: number;
  look?: 'titles' | 'sums';
  /** The cell that the keys are at, if it is in this row, and the id to give it. */
  cursor?: { date: LocalDate | null; id: string };
  /** Drawn over the cursor's cell. */
  editor?: ReactNode;
  /** `extending` is true where Shift was held. */
  onPress?: (place: GridPlace, extending: boolean) => void;
}

function Cells<Item>(props: GridRowProps<Item>): ReactNode {
  const { content, item, widths, height, position, top, look, cursor, editor, onPress } = props;
  const styles = useStyles();
  const role: Role = look === 'titles' ? 'columnheader' : CELL;
  const sizeOf = (width: number): object => ({ width, lineHeight: (height - 1) / widths.scale });
  const { scrolls } = widths;
  const daySize = sizeOf(widths.day);
  const pressOn = (date: LocalDate | null): ((event: object) => void) | undefined =>
    onPress &&
    ((event) =>
      onPress({ key: content.keyOf(item), date }, 'shiftKey' in event && event.shiftKey === true));

  function cell(
    key: string,
    date: LocalDate | null,
    inside: ReactNode,
    kind: 'name' | 'day' | 'total',
    size: object,
    isMarked = false,
  ): ReactNode {
    const hasCursor = kind !== 'total' && cursor?.date === date;
    const shared = {
      id: hasCursor ? cursor.id : undefined,
      role: kind === 'name' && look !== 'titles' ? 'rowheader' : role,
    };
    const press = pressOn(date);
    const outline = hasCursor && styles.cursor;

    // A month has thirty of these to a row. As `Text`, each would be a layer for the browser to clip and paint.
    if (IN_BROWSER && typeof inside === 'string' && kind === 'day' && !look) {
      const css = { width: widths.day, ...(isMarked && styles.marked), ...outline };
      return (
        <div key={key} {...shared} onClick={press} style={css as CSSProperties}>
          {inside}
        </div>
      );
    }
    if (typeof inside === 'string')
      return (
        <Text
          key={key}
          {...shared}
          onPress={press}
          numberOfLines={1}
          style={[
            styles.text,
            styles[kind],
            look && styles[look],
            isMarked && styles.marked,
            size,
            outline,
          ]}
        >
          {inside}
        </Text>
      );

    // In a browser the grid has the focus and the keys, so a cell needs only its click.
    const Box = (press && !IN_BROWSER ? Pressable : View) as typeof Pressable;
    return (
      <Box
        key={key}
        {...shared}
        {...(IN_BROWSER ? { onClick: press } : { onPress: press })}
        style={[
          styles.box,
          kind === 'total' && styles.totalBox,
          size,
          outline,
          hasCursor && styles.raised,
        ]}
      >
        {inside}
        {hasCursor && editor}
      </Box>
    );
  }

  const totals = content.totals
    .filter(({ title }) => !widths.leftOut.includes(title))
    .map(({ title, width, render }) =>
      cell(title, null, render(item), 'total', sizeOf(widths.scale * width)),
    );
  return (
    <View
      role="row"
      aria-rowindex={position}
      style={[
        styles.row,
        top !== undefined && styles.placed,
        look === 'sums' && styles.last,
        Boolean(editor) && styles.raised,
        IN_BROWSER && !look && [styles.text, styles.day, styles.inherited, sizeOf(widths.whole)],
        { top, height },
      ]}
    >
      <Pinned side="left" widths={widths} style={[styles.pinned, scrolls && styles.beforeDays]}>
        {cell(
          'name',
          null,
          (content.renderName ?? content.nameOf)(item),
          'name',
          sizeOf(widths.name),
        )}
      </Pinned>
      {content.dates.map((date, index) =>
        cell(
          date,
          date,
          content.renderDay(item, date, index),
          'day',
          daySize,
          content.marksDay?.(item, index),
        ),
      )}
      {totals.length > 0 && widths.pinsTotals && scrolls ? (
        <Pinned side="right" widths={widths} style={[styles.pinned, styles.afterDays]}>
          {totals}
        </Pinned>
      ) : (
        totals
      )}
    </View>
  );
}

export const GridRow = memo(Cells) as typeof Cells;

const NO_UPDATES = { subscribe: () => () => {}, latestOf: <Item,>(item: Item): Item => item };

function LatestCells<Item>({
  updates = NO_UPDATES,
  ...row
}: GridRowProps<Item> & { updates?: GridUpdates<Item> }): ReactNode {
  const item = useSyncExternalStore(updates.subscribe, () => updates.latestOf(row.item));
  return <GridRow {...row} item={item} />;
}

export const ItemRow = memo(LatestCells) as typeof LatestCells;

type GridHeadingProps = Pick<GridRowProps<never>, 'widths' | 'height' | 'position' | 'top'> & {
  title: string;
};

export const GridHeading = memo(Heading);

function Heading({ title, widths, position, top, height }: GridHeadingProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="row"
      aria-rowindex={position}
      style={[styles.row, styles.placed, styles.heading, { top, height }]}
    >
      <Pinned side="left" widths={widths}>
        <Text role="rowheader" style={[styles.text, styles.titles, styles.name]}>
          {title}
        </Text>
      </Pinned>
    </View>
  );
}

const useStyles = themedStyles(({ card, line, text, muted, primary, attention, background }) => ({
  row: { flexDirection: 'row', backgroundColor: card, borderBottomWidth: 1, borderColor: line },
  placed: { position: 'absolute', left: 0, right: 0 },
  raised: { zIndex: 1 },
  last: { borderBottomWidth: 0, borderTopWidth: 1, marginTop: -1 },
  heading: { backgroundColor: background, alignItems: 'center' },
  pinned: { flexDirection: 'row', backgroundColor: card },
  beforeDays: { borderRightWidth: 1, marginRight: -1, borderColor: line },
  afterDays: { borderLeftWidth: 1, marginLeft: -1, borderColor: line },
  text: { fontFamily: FONT_FAMILY, fontSize: 13, color: text },
  name: { paddingLeft: 14, fontWeight: '600' },
  day: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  total: { textAlign: 'right', fontVariant: ['tabular-nums'], paddingRight: 10 },
  /** What a browser's plain days take from their row. */
  inherited: { whiteSpace: 'nowrap', cursor: 'pointer' } as object,
  titles: { color: muted, fontWeight: '400' },
  marked: { color: attention },
  sums: { fontWeight: '600' },
  box: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  totalBox: { justifyContent: 'flex-end', paddingRight: 10 },
  cursor: {
    borderRadius: 8,
    outlineWidth: 2,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineColor: primary,
  },
}));
