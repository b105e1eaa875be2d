import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStrings } from '#i18n';
import { useParams } from '#runtime';
import {
  Button,
  Column,
  GUTTER,
  IconButton,
  Row,
  ScreenFrame,
  usePageStyle,
  useStableCallback,
} from '#ui';
import { PlacingNotice } from '../edits/edit-notices';
import type { RotaLayoutProps, RotaTools } from '../layout-props';
import { PaintBar } from '../named-shifts/paint-bar';
import { SelectionPanel } from '../panel/selection-panel';
import { strings } from '../strings';
import { WeekFigures } from '../week/week-figures';
import { RotaGrid } from './rota-grid';
import { screenShortcuts } from './shortcuts';

/** With this much room the panel is always there, so that no cell moves from under the mouse. */
const STANDING_PANEL_FROM = 1260;
const ROOMY_FROM = 1400;
const ToolButton = memo(IconButton);
const DrawnPanel = memo(SelectionPanel);

/** The grid and the totals are painted first. */
function Panel({ tools }: { tools: RotaTools }): ReactNode {
  return <DrawnPanel tools={useDeferredValue(tools)} />;
}

export function DeskRota(props: RotaLayoutProps): ReactNode {
  const { tools, date, dates, publishing } = props;
  const { week, words, editor, builder } = tools;
  const t = useStrings(strings);
  const page = usePageStyle('desk');
  const [, setParams] = useParams<'Rota'>();
  const { width } = useWindowDimensions();
  const hasRoom = width >= STANDING_PANEL_FROM;
  const isOneDay = dates.length === 1;
  const undo = useStableCallback(editor.undo);
  const redo = useStableCallback(editor.redo);
  const switchView = useStableCallback(() =>
    setParams({ view: isOneDay ? undefined : 'day', date: builder.selection?.head.date ?? date }),
  );

  return (
    <Column grow {...screenShortcuts(tools)}>
      <ScreenFrame
        title={t.rota}
        width="desk"
        tools={
          <>
            {props.stepper}
            {props.teamField}
            {props.searchField && (
              <Column style={{ width: 120, flexGrow: 1, maxWidth: 170 }}>
                {props.searchField}
              </Column>
            )}
          </>
        }
        actions={
          <Row wrap gap={8} style={{ maxWidth: '100%' }}>
            <Button
              compact
              {...props.copyButton}
              icon={width < ROOMY_FROM ? undefined : props.copyButton.icon}
            />
            <Column style={{ minWidth: 200 }}>
              <Button compact {...publishing.button} />
            </Column>
          </Row>
        }
      >
        <Column grow gap={6} style={[page, { paddingBottom: GUTTER, marginTop: -4 }]}>
          <Row gap={0}>
            <Column grow>
              <PaintBar brush={builder.brush} onChange={builder.setBrush} words={words} />
            </Column>
            <ToolButton label={t.undo} icon={Undo} disabled={!editor.canUndo} onPress={undo} />
            <ToolButton label={t.redo} icon={Redo} disabled={!editor.canRedo} onPress={redo} />
            <ToolButton
              label={isOneDay ? t.seeWeek : t.seeDay}
              icon={isOneDay ? CalendarDays : ChartGantt}
              onPress={switchView}
            />
            {/* As wide as the panel, whatever it says, so that the grid never moves down. */}
            <Column style={{ width: 300, marginLeft: 12 }}>
              <WeekFigures week={week} words={words} onWarnings={publishing.review} />
            </Column>
          </Row>

          <RotaGrid
            {...props}
            onOpenDay={(day) => setParams({ view: 'day', date: day })}
            panel={(hasRoom || (builder.selection && !builder.brush)) && <Panel tools={tools} />}
          />
          {/* Under the grid, where they move no cell from under the mouse. */}
          {props.more}
          {props.notices}
          <PlacingNotice builder={builder} />
        </Column>
      </ScreenFrame>
    </Column>
  );
}
