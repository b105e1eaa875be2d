import type { LocalDate } from '@attendance/domain/calendar';
import { minuteSpanOf } from '@attendance/domain/schedules';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { useSignal, useToday } from '#runtime';
import {
  Column,
  DayGrid,
  Text,
  Touchable,
  useStableCallback,
  type GridContent,
  type GridUpdates,
  type TableSection,
} from '#ui';
import { rangeAt } from '../edits/use-builder';
import type { RotaLayoutProps } from '../layout-props';
import { strings } from '../strings';
import { coverOf } from '../week/head-counts';
import { HeadCounts, HourAxis, placeOnAxis } from '../week/hour-axis';
import type { PersonRow } from '../week/rows';
import { ShiftChip } from '../week/shift-chip';
import { summaryOf } from '../week/summary';
import type { OpenRow } from '../week/use-open-shifts';
import { useGridEditing } from './use-grid-editing';

type GridItem = PersonRow | OpenRow;

interface RotaGridProps extends Pick<RotaLayoutProps, 'tools' | 'dates' | 'sections' | 'empty'> {
  panel: ReactNode;
  onOpenDay: (date: LocalDate) => void;
}

const keyOf = ({ key }: GridItem): string => key;

/** People by the week's days or, given one date, along its hours. */
export function RotaGrid({
  tools,
  dates,
  sections,
  empty,
  panel,
  ...props
}: RotaGridProps): ReactNode {
  const { week, words, builder, open } = tools;
  const { showsCost, dates: weekDates, rows, others, rowOf, subscribe } = week;
  const t = useStrings(strings);
  const format = useFormat();
  const today = useToday();
  const selection = useSignal(builder.latestSelection);
  const editing = useGridEditing(tools, sections, dates, selection);
  const onOpenDay = useStableCallback(props.onOpenDay);

  const onlyDay = dates.length === 1 ? weekDates.indexOf(dates[0] ?? '') : -1;
  const cover = useMemo(
    () => (onlyDay < 0 ? undefined : coverOf({ rows, others }, onlyDay)),
    [rows, others, onlyDay],
  );
  const [firstHour, hourCount] = [cover?.firstHour, cover?.counts.length];
  const holidays = week.query.data?.holidays;

  const content = useMemo((): GridContent<GridItem> => {
    const axis = firstHour !== undefined && hourCount ? { firstHour, hourCount } : undefined;

    function renderDay(item: GridItem, date: LocalDate): ReactNode {
      const index = weekDates.indexOf(date);
      if ('shifts' in item) {
        const shift = item.shifts[index];
        return (
          shift && (
            <ShiftChip
              face={words.faceOfOpen(shift)}
              style={axis ? placeOnAxis(minuteSpanOf(shift.block), axis) : styles.chip}
            />
          )
        );
      }
      const cell = item.cells[index];
      const face = cell && words.faceOf(cell);
      if (!cell || !face) return null;
      if (!axis || cell.minutes === 0) return <ShiftChip face={face} style={styles.chip} />;
      return cell.blocks.map((block) => (
        <ShiftChip
          key={block.start}
          face={words.faceOf({ ...cell, blocks: [block] }) ?? face}
          style={placeOnAxis(minuteSpanOf(block), axis)}
        />
      ));
    }

    function renderDayTitle(date: LocalDate): ReactNode {
      if (axis) return <HourAxis {...axis} />;
      const holiday = holidays?.find((each) => each.date === date);
      return (
        <Touchable tabIndex={-1} onPress={() => onOpenDay(date)} style={styles.title}>
          <Text
            variant={date === today ? 'label' : 'caption'}
            color={date === today ? 'primary' : 'text'}
            style={holiday && styles.tight}
          >
            {format.day(date)}
          </Text>
          {holiday && (
            <Text variant="tiny" color="attention" numberOfLines={1}>
              {holiday.name}
            </Text>
          )}
        </Touchable>
      );
    }

    return {
      dates,
      keyOf,
      renderDay,
      renderDayTitle,
      nameTitle: t.person,
      nameOf: ({ name }) => name,
      totals: [],
      renderName: (item) => (
        <Column grow gap={0} style={styles.name}>
          <Text variant="label" color={'shifts' in item ? 'primary' : 'text'} numberOfLines={1}>
            {item.name}
          </Text>
          {'cells' in item && (
            <Text variant="tiny" numberOfLines={1}>
              {summaryOf(item, words, showsCost)}
            </Text>
          )}
        </Column>
      ),
    };
  }, [
    dates,
    weekDates,
    firstHour,
    hourCount,
    holidays,
    today,
    words,
    showsCost,
    format,
    t,
    onOpenDay,
  ]);

  const updates = useMemo(
    (): GridUpdates<GridItem> => ({ subscribe, latestOf: (item) => rowOf(item.key) ?? item }),
    [subscribe, rowOf],
  );
  const allSections = useMemo(
    (): TableSection<GridItem>[] =>
      sections.length > 0 ? [{ key: 'open', items: open.rows }, ...sections] : [],
    [sections, open.rows],
  );
  const sums = useMemo(
    () => ({
      name: cover ? t.headCount : showsCost ? t.hoursAndCost : t.hours,
      totals: [],
      days: cover
        ? [<HeadCounts key="counts" {...cover} />]
        : week.sums.days.map(({ minutes, cents }, index) => (
            <DaySum
              key={index}
              hours={words.hours(minutes)}
              cost={showsCost && words.cost(cents)}
            />
          )),
    }),
    [cover, week.sums, showsCost, words, t],
  );

  return (
    <DayGrid
      label={t.rota}
      content={content}
      sections={allSections}
      updates={updates}
      sums={sums}
      opened={selection?.head ?? null}
      onOpen={(place) => (place ? builder.select(rangeAt(place)) : builder.escape())}
      editing={editing}
      panel={panel}
      empty={empty}
      minDayWidth={78}
      minRowHeight={43}
    />
  );
}

const DaySum = memo(function DaySum({
  hours,
  cost,
}: {
  hours: string;
  cost: string | false;
}): ReactNode {
  return (
    <Column gap={0} align="center">
      <Text variant="label">{hours}</Text>
      {cost && <Text variant="tiny">{cost}</Text>}
    </Column>
  );
});

const styles = StyleSheet.create({
  chip: { flex: 1, alignSelf: 'stretch', margin: 3 },
  name: { paddingLeft: 14, paddingRight: 4 },
  title: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  tight: { lineHeight: 15 },
});
