import type { LocalDate } from '@attendance/domain/calendar';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useFormat } from '../../i18n';
import type { TableSection } from '../desk-table';
import { GUTTER, RADIUS, TOUCH_SIZE, DESK_ROW_HEIGHT, useHasMouse, useTextScale } from '../theme';
import { themedStyles } from '../themed-styles';
import { useStableCallback } from '../use-stable-callback';
import { CellEditor } from './cell-editor';
import type { GridEditing } from './editing';
import { GridHeading, GridRow, ItemRow } from './grid-row';
import type { GridKeyEvent } from './keys';
import {
  boxOf,
  heightOf,
  linesOf,
  samePlace,
  widthsOf,
  type GridContent,
  type GridPlace,
  type GridRange,
  type GridUpdates,
} from './layout';
import { Scroller, type Offset } from './scroller';
import { useCursor } from './use-cursor';
import { useDrag } from './use-drag';

interface DayGridProps<Item> {
  label: string;
  /** A row is drawn again only when its item or this changes. */
  content: GridContent<Item>;
  sections: readonly TableSection<Item>[];
  updates?: GridUpdates<Item>;
  /** A last row, which stays in view. */
  sums?: { name: string; days: readonly ReactNode[]; totals: readonly ReactNode[] };
  /** What the panel shows. It is scrolled into view whenever it changes. */
  opened: GridPlace | null;
  /** With null, Escape was pressed. */
  onOpen: (place: GridPlace | null) => void;
  /** Lets ranges be selected, cells be dragged, and text be typed into them. */
  editing?: GridEditing;
  /** A `SidePanel`. */
  panel?: ReactNode;
  /** In place of the grid when it has no rows. */
  empty?: ReactNode;
  minDayWidth?: number;
  minRowHeight?: number;
}

const HEADING_HEIGHT = 27;
/** So many are drawn past either edge, so that a quick scroll shows no gap. */
const SPARE_ROWS = 8;
/** Any change of rows has the browser go over all of them, so they come and go a few at a time. */
const ROWS_AT_ONCE = 3;

/**
 * People by days, for any number of people. It fills the rest of a `desk` screen, and keeps titles and
 * names in view. Arrows move, Enter opens a cell beside the grid, and Escape closes it.
 */
export function DayGrid<Item>(props: DayGridProps<Item>): ReactNode {
  const {
    label,
    content,
    sections,
    sums,
    opened,
    onOpen,
    editing,
    minDayWidth = 56,
    minRowHeight = 0,
  } = props;
  const { dates, keyOf } = content;
  const styles = useStyles();
  const { day } = useFormat();
  const scale = useTextScale();
  const edge = scale * (useHasMouse() ? DESK_ROW_HEIGHT : TOUCH_SIZE + 1);
  const row = Math.max(edge, scale * minRowHeight);
  const [view, setView] = useState({ width: 0, height: 0 });
  const [barWidth, setBarWidth] = useState(0);
  const hasPanel = Boolean(props.panel);
  const [rowsAbove, setRowsAbove] = useState(0);
  const offset = useRef<Offset>({ x: 0, y: 0 });

  const lines = useMemo(
    () => linesOf(sections, keyOf, { row, heading: scale * HEADING_HEIGHT }),
    [sections, keyOf, row, scale],
  );
  const widths = useMemo(
    () => widthsOf(content, { view: view.width - barWidth, minDayWidth, scale, hasPanel }),
    [content, view.width, barWidth, minDayWidth, scale, hasPanel],
  );
  const shape = { dates, lines, widths };
  const height = view.height - edge - (sums ? row : 0);
  const [typed, setTyped] = useState<string | null>(null);
  const { cursor, scroller, keyProps, reveal, step } = useCursor({
    ...props,
    ...shape,
    height,
    offset,
    isTyping: typed !== null,
    onType: setTyped,
  });
  const { drag, pointerProps } = useDrag(shape, editing, reveal);
  const onPress = useStableCallback((place: GridPlace, extending: boolean) => {
    if (!editing) return onOpen(place);
    if (typed !== null && opened && samePlace(place, opened)) return;
    const anchor = (extending && (editing.anchor ?? opened)) || place;
    editing.onPick({ anchor, head: place });
  });

  const selected = opened && { anchor: editing?.anchor ?? opened, head: opened };
  const editor = editing && opened && selected && typed !== null && (
    <CellEditor
      firstText={typed}
      hintSide={
        (boxOf({ anchor: opened, head: opened }, shape)?.top ?? 0) - rowsAbove * row > height / 2
          ? 'above'
          : 'below'
      }
      editing={editing}
      range={selected}
      onEnd={(key) => {
        setTyped(null);
        if (key) step(key);
      }}
    />
  );
  const outline = (range: GridRange | null | undefined, look: ViewStyle): ReactNode => {
    const box = range && boxOf(range, shape);
    return box && <View style={[styles.outline, look, box]} />;
  };

  const edges = useMemo(() => edgeContent(content), [content]);
  const titles = useMemo(
    () => ({
      name: content.nameTitle,
      days: content.dates.map((date) => (content.renderDayTitle ?? day)(date)),
      totals: content.totals.map(({ title }) => title),
    }),
    [content, day],
  );

  const top = Math.min(rowsAbove * row, heightOf(lines) - height) - SPARE_ROWS * row;
  const bottom = top + height + 2 * SPARE_ROWS * row;
  const drawn: ReactNode[] = [];
  lines.forEach((line, index) => {
    const hasCursor = line.key === cursor?.key;
    if (!hasCursor && (line.top < top || line.top > bottom)) return;
    const shared = { widths, top: line.top, height: line.height, position: index + 2 };
    drawn.push(
      'item' in line ? (
        <ItemRow
          key={line.key}
          {...shared}
          content={content}
          item={line.item}
          updates={props.updates}
          cursor={hasCursor ? cursor : undefined}
          editor={hasCursor ? editor : undefined}
          onPress={onPress}
        />
      ) : (
        <GridHeading key={line.key} {...shared} title={line.title} />
      ),
    );
  });

  const rowCount = lines.length + (sums ? 2 : 1);
  const atEdge = { content: edges, widths, height: edge };
  const escape = {
    onKeyDown({ key, target, currentTarget }: GridKeyEvent): void {
      // A sheet that the panel opened has the key to itself.
      if (key === 'Escape' && currentTarget.contains(target)) onOpen(null);
    },
  };

  return (
    <View style={styles.stage} {...(escape as object)}>
      <View style={styles.card}>
        <View
          style={styles.view}
          // A screen that is out of sight has no size, and must keep its place.
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setView(layout)}
        >
          {lines.length === 0 && <View style={styles.empty}>{props.empty}</View>}
          {lines.length > 0 && view.width > 0 && (
            <Scroller
              ref={scroller}
              widths={widths}
              browserProps={{
                ...keyProps,
                role: 'grid',
                'aria-label': label,
                'aria-rowcount': rowCount,
              }}
              header={<GridRow {...atEdge} item={titles} look="titles" position={1} />}
              footer={
                sums && (
                  <GridRow {...atEdge} height={row} item={sums} look="sums" position={rowCount} />
                )
              }
              onBarWidth={setBarWidth}
              onScroll={(moved) => {
                const { y } = Object.assign(offset.current, moved);
                setRowsAbove(ROWS_AT_ONCE * Math.round(y / row / ROWS_AT_ONCE));
              }}
            >
              <View
                {...pointerProps}
                style={[editing && styles.unselectable, { height: heightOf(lines) }]}
              >
                {drawn}
                {editing?.anchor && outline(selected, styles.selected)}
                {outline(editing?.marked, styles.marked)}
                {drag && outline({ anchor: drag.to, head: drag.to }, styles.target)}
              </View>
            </Scroller>
          )}
        </View>
      </View>
      {props.panel}
    </View>
  );
}

type EdgeRow = NonNullable<DayGridProps<never>['sums']>;

function edgeContent({
  dates,
  totals,
}: Pick<GridContent<never>, 'dates' | 'totals'>): Omit<GridContent<EdgeRow>, 'nameTitle'> {
  return {
    dates,
    keyOf: ({ name }) => name,
    nameOf: ({ name }) => name,
    renderDay: ({ days }, _: LocalDate, index) => days[index],
    totals: totals.map((total, index) => ({ ...total, render: (edge) => edge.totals[index] })),
  };
}

const useStyles = themedStyles(({ card, line, primary }) => ({
  stage: { flex: 1, flexDirection: 'row', gap: 12 },
  card: {
    flex: 1,
    backgroundColor: card,
    borderColor: line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  view: { flex: 1 },
  empty: { padding: GUTTER },
  unselectable: { userSelect: 'none' } as object,
  outline: { position: 'absolute', pointerEvents: 'none', borderRadius: 8, borderColor: primary },
  selected: { borderWidth: 1, backgroundColor: `${primary}1A` },
  marked: { borderWidth: 2, borderStyle: 'dotted' },
  target: { borderWidth: 2, backgroundColor: `${primary}33` },
}));
