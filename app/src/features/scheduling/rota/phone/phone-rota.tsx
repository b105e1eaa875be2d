import type { LocalDate } from '@attendance/domain/calendar';
import Undo from 'lucide-react-native/icons/undo-2';
import { useCallback, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useParams } from '#runtime';
import {
  Button,
  Card,
  Column,
  IconButton,
  ListScreen,
  Row,
  Text,
  useStableCallback,
  type GridPlace,
} from '#ui';
import { LeaveCalendarButton } from '../../leave';
import { PlacingNotice } from '../edits/edit-notices';
import { rangeAt } from '../edits/use-builder';
import type { RotaLayoutProps } from '../layout-props';
import { SelectionPanel } from '../panel/selection-panel';
import { UsualHoursLink } from '../panel/usual-hours-link';
import { strings } from '../strings';
import { coverOf } from '../week/head-counts';
import { HeadCounts, HourAxis } from '../week/hour-axis';
import type { PersonRow, RotaCell } from '../week/rows';
import { summaryOf } from '../week/summary';
import type { OpenRow } from '../week/use-open-shifts';
import { WeekFigures } from '../week/week-figures';
import { DayLine } from './day-line';
import { DayStrip } from './day-strip';

type Line = PersonRow | OpenRow | RotaCell;

const keyOf = (line: Line): string => ('key' in line ? line.key : line.date);

/** Everyone on one day, or one person's week. */
export function PhoneRota(props: RotaLayoutProps): ReactNode {
  const { tools, date, sections, publishing } = props;
  const { week, words, editor, builder, open } = tools;
  const { showsCost } = week;
  const t = useStrings(strings);
  const format = useFormat();
  const [{ person: personId }, setParams] = useParams<'Rota'>();
  const person = personId ? week.rowOf(personId) : undefined;
  const index = week.dates.indexOf(date);
  const pick = useStableCallback((place: GridPlace) => builder.pick(rangeAt(place)));
  const showPerson = useStableCallback((id: string | undefined) => setParams({ person: id }));

  const renderLine = useCallback(
    (line: Line) => {
      if ('date' in line) {
        const cost = showsCost && line.cents ? ` · ${words.cost(line.cents)}` : '';
        const day = format.day(line.date);
        return (
          <DayLine
            title={day}
            subtitle={line.minutes > 0 ? words.hours(line.minutes) + cost : undefined}
            name={day}
            face={words.faceOf(line)}
            onPress={() => pick({ key: line.memberId, date: line.date })}
          />
        );
      }
      const shared = {
        name: `${line.name || t.openShifts}, ${format.day(date)}`,
        onPress: () => pick({ key: line.key, date }),
      };
      if ('shifts' in line) {
        const shift = line.shifts[index];
        return <DayLine {...shared} title={t.openShift} face={shift && words.faceOfOpen(shift)} />;
      }
      const cell = line.cells[index];
      return (
        <DayLine
          {...shared}
          title={line.name}
          subtitle={summaryOf(line, words, showsCost)}
          face={cell && words.faceOf(cell)}
          onTitle={() => showPerson(line.key)}
        />
      );
    },
    [date, index, words, showsCost, format, t, pick, showPerson],
  );

  const people = sections.flatMap(({ items }) => items);
  const openLines = people.length > 0 ? open.rows.filter(({ shifts }) => shifts[index]) : [];
  const cover = coverOf(week, index);
  const day = week.sums.days[index];
  const holiday = week.query.data?.holidays.find((each) => each.date === date)?.name;
  const hasDrafts = !publishing.button.disabled;

  const aboveDay = (
    <>
      <DayStrip
        week={week}
        date={date}
        onChange={(chosen: LocalDate) => setParams({ date: chosen })}
      />
      {day && day.minutes > 0 && (
        <Card gap={4} style={{ padding: 12 }}>
          <Text variant="label">
            {[
              format.longDay(date),
              holiday,
              words.hours(day.minutes),
              showsCost && words.cost(day.cents),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Column style={{ height: 36 }}>
            <HeadCounts {...cover} />
          </Column>
          <HourAxis firstHour={cover.firstHour} hourCount={cover.counts.length} most={6} />
        </Card>
      )}
      {(props.teamField || props.searchField) && (
        <Row gap={8} align="flex-start">
          {props.teamField && <Column grow>{props.teamField}</Column>}
          {props.searchField && <Column grow>{props.searchField}</Column>}
        </Row>
      )}
    </>
  );
  const abovePerson = person && (
    <Row wrap justify="space-between">
      <Column gap={0} style={{ flexShrink: 1 }}>
        <Text variant="heading">{person.name}</Text>
        <Text variant="caption">{summaryOf(person, words, showsCost)}</Text>
      </Column>
      <Button label={t.everyone} look="soft" compact onPress={() => showPerson(undefined)} />
    </Row>
  );

  return (
    <>
      <ListScreen<Line>
        title={t.rota}
        actions={props.stepper}
        above={
          <>
            {!person && <WeekFigures week={week} words={words} onWarnings={publishing.review} />}
            {abovePerson ?? aboveDay}
          </>
        }
        items={person?.cells ?? [...openLines, ...people]}
        keyOf={keyOf}
        groupOf={(line) => ('cells' in line ? line.teamId : 'shifts' in line)}
        renderItem={renderLine}
        empty={props.empty}
        below={
          person ? (
            <UsualHoursLink row={person} />
          ) : (
            <>
              {props.more}
              {hasDrafts && <Button compact {...props.copyButton} />}
              <Row justify="space-between">
                <Button
                  label={t.addOpenShift}
                  look="plain"
                  compact
                  onPress={() => open.setAddingOn(date)}
                />
                <LeaveCalendarButton />
              </Row>
            </>
          )
        }
        footer={
          <>
            {props.notices}
            <PlacingNotice builder={builder} />
            <Row gap={8}>
              {editor.canUndo && <IconButton label={t.undo} icon={Undo} onPress={editor.undo} />}
              <Column grow>
                <Button {...(hasDrafts ? publishing.button : props.copyButton)} />
              </Column>
            </Row>
          </>
        }
      />
      <SelectionPanel tools={tools} />
    </>
  );
}
