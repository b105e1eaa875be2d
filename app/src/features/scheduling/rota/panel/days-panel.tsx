import { addDays, type LocalDate } from '@attendance/domain/calendar';
import { meetsHoliday, worksOnHoliday } from '@attendance/domain/schedules';
import Eraser from 'lucide-react-native/icons/eraser';
import Repeat from 'lucide-react-native/icons/repeat';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useToday } from '#runtime';
import {
  Button,
  Column,
  Icon,
  Notice,
  Row,
  SidePanel,
  Text,
  TOUCH_SIZE,
  Touchable,
  type Glyph,
  Toggle,
  useIsWide,
  type GridRange,
} from '#ui';
import { OffSickButton } from '../../leave';
import { CoverButton } from '../../open-shifts';
import { discarded, type DayChange } from '../edits/plan-changes';
import type { Paint } from '../edits/use-hours-reader';
import type { RotaTools } from '../layout-props';
import { PaintBar } from '../named-shifts/paint-bar';
import { strings as rotaStrings } from '../strings';
import type { RotaCell } from '../week/rows';
import { summaryOf } from '../week/summary';
import { AbsenceSheet } from './absence-sheet';
import { BlocksSheet } from './blocks-sheet';
import { DayFacts } from './day-facts';
import { HoursField } from './hours-field';
import { PlaceFields } from './place-fields';
import { strings } from './strings';
import { UsualHoursLink } from './usual-hours-link';

interface DaysPanelProps {
  tools: RotaTools;
  range: GridRange;
  cells: RotaCell[];
  onClose: () => void;
}

interface DayAction {
  label: string;
  icon: Glyph;
  onPress: () => void;
}

/** One day or several, with a control for all that can be typed or dragged on the grid. */
export function DaysPanel({ tools, range, cells, onClose }: DaysPanelProps): ReactNode {
  const { week, words, editor, builder, open } = tools;
  const t = { ...useStrings(rotaStrings), ...useStrings(strings) };
  const format = useFormat();
  const isWide = useIsWide();
  const today = useToday();
  const [sheet, setSheet] = useState<'blocks' | 'absence'>();

  const cell = cells.length === 1 ? cells[0] : undefined;
  const [memberId = '', ...others] = new Set(cells.map((each) => each.memberId));
  const row = others.length === 0 ? week.rowOf(memberId) : undefined;
  const blocks = cells.flatMap((each) => each.blocks);
  const drafts = cells.filter(({ isDraft }) => isDraft);
  const fixed = cells.every((each) => each.fixed) && cells[0]?.fixed;
  const holidays = week.query.data?.holidays ?? [];
  const onHoliday = cells.filter((each) =>
    each.blocks.some((block) => meetsHoliday(block, each.date, holidays)),
  );

  /** A phone's sheet covers the rota, so it closes to show the result. */
  const done = (): void => (isWide ? setSheet(undefined) : onClose());
  function change(changes: DayChange[]): void {
    editor.apply(changes);
    done();
  }
  function paint(chosen: Paint | null): void {
    if (chosen) builder.paint(range, chosen);
    done();
  }
  const setOnBlocks = (fields: object, days = cells): unknown =>
    editor.apply(
      days.map((each) => ({
        cell: each,
        blocks: each.blocks.map((block) => ({ ...block, ...fields })),
      })),
    );

  const hasShift = cell && blocks.length > 0;
  const take = (isCut: boolean) => (): void => builder.take(range, { isCut, awaitsTap: true });
  const actions: (DayAction | false | undefined)[] = [
    hasShift && { label: t.details, icon: StickyNote, onPress: () => setSheet('blocks') },
    cell && { label: t.absence, icon: TreePalm, onPress: () => setSheet('absence') },
    hasShift && {
      label: t.makeOpen,
      icon: UserSearch,
      onPress: () => {
        open.add([cell.date], cell.blocks, cell);
        done();
      },
    },
    drafts.length > 0 && {
      label: t.discardDraft,
      icon: Eraser,
      onPress: () => change(drafts.map(discarded)),
    },
    cell &&
      !cell.isDraft &&
      cell.published.changed && {
        label: t.usual,
        icon: Repeat,
        onPress: () => change([{ cell, blocks: cell.blocks, backTo: 'usual' }]),
      },
  ];

  const sheets = cell && row && (
    <>
      {sheet === 'blocks' && (
        <BlocksSheet
          name={row.name}
          cell={cell}
          onSave={(saved) => change([saved])}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'absence' && (
        <AbsenceSheet
          name={row.name}
          cell={cell}
          onSaved={done}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
  // iOS shows one sheet at a time.
  if (sheet && !isWide) return sheets;

  return (
    <SidePanel
      title={row?.name ?? t.daysSelected(cells.length)}
      subtitle={
        cell
          ? format.longDay(cell.date)
          : row
            ? summaryOf(row, words, week.showsCost)
            : words.hours(cells.reduce((sum, { minutes }) => sum + minutes, 0))
      }
      onClose={onClose}
    >
      {cell && <DayFacts cell={cell} tools={tools} />}
      {row && !cell && <UsualHoursLink row={row} />}
      {fixed ? (
        <Notice tone="neutral" title={t.fixed[fixed]} />
      ) : (
        <>
          {cell && isDueSoon(cell, today) && (
            <OffSickButton
              memberId={memberId}
              date={cell.date}
              revision={cell.revision}
              onMarked={done}
            />
          )}
          {cell?.published.absence && (
            <CoverButton memberId={memberId} from={cell.date} to={cell.date} onPress={done} />
          )}
          {!isWide && <PaintBar onChange={paint} words={words} />}
          <HoursField onRead={paint} />
          {blocks.length > 0 && (
            <PlaceFields blocks={blocks} onChange={(fields) => setOnBlocks(fields)} />
          )}
          {onHoliday.length > 0 && (
            <Toggle
              label={t.comesIn}
              value={onHoliday.every((each) => worksOnHoliday(each.blocks))}
              onChange={(worksHoliday) => setOnBlocks({ worksHoliday }, onHoliday)}
            />
          )}
          {blocks.length > 0 && (
            <Row gap={8}>
              <Column grow>
                <Button label={t.move} look="soft" compact onPress={take(true)} />
              </Column>
              <Column grow>
                <Button label={t.copy} look="soft" compact onPress={take(false)} />
              </Column>
            </Row>
          )}
          <Column gap={0}>
            {actions.map((action) => action && <ActionRow key={action.label} {...action} />)}
          </Column>
        </>
      )}
      {sheets}
    </SidePanel>
  );
}

/** A sick call is about today or tomorrow. */
function isDueSoon({ date, published }: RotaCell, today: LocalDate): boolean {
  return (
    today <= date && date <= addDays(today, 1) && !published.leave && published.blocks.length > 0
  );
}

function ActionRow({ label, icon, onPress }: DayAction): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Row style={{ minHeight: TOUCH_SIZE }}>
        <Icon glyph={icon} color="primary" size={20} />
        <Text>{label}</Text>
      </Row>
    </Touchable>
  );
}
