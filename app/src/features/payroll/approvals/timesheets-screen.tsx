import type { TimesheetRow } from '@attendance/contract';
import Users from 'lucide-react-native/icons/users';
import { useCallback, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending } from '#runtime';
import {
  Button,
  Column,
  EmptyState,
  GUTTER,
  ListScreen,
  NothingFound,
  Row,
  ScreenFrame,
  useIsWide,
  usePageStyle,
} from '#ui';
import { useTeamFilter } from '../../company/teams';
import { PeriodPicker } from '../periods';
import { ClosingStrip } from './closing/closing-strip';
import { GrossTrend } from './closing/gross-trend';
import { useClosing } from './closing/use-closing';
import { PersonRow } from './grid/person-row';
import { TimesheetGrid } from './grid/timesheet-grid';
import { usePanel } from './panel/use-panel';
import { strings } from './strings';
import { useGridPeriod } from './use-grid-period';
import { useTimesheets } from './use-timesheets';

export default function TimesheetsScreen(): ReactNode {
  const t = useStrings(strings);
  const isWide = useIsWide();
  const page = usePageStyle('desk');
  const period = useGridPeriod();
  const { teamId, field: teamField } = useTeamFilter();
  const timesheets = useTimesheets(period.query, teamId);
  const { query, searchField, sections, rows, sums, more } = timesheets;
  const { opened, onOpen, panel } = usePanel(rows, period);
  const { steps, action, sheet } = useClosing(timesheets, period, onOpen);
  const renderPerson = useCallback(
    (row: TimesheetRow) => <PersonRow row={row} onOpen={onOpen} />,
    [onOpen],
  );

  function renderEmpty(): ReactNode {
    if (!query.data) return <Pending query={query} />;
    if (query.data.items.length > 0) return !timesheets.isBehind && <NothingFound />;
    return <EmptyState icon={Users} title={t.emptyTitle} body={t.emptyBody} />;
  }

  const button = rows.length > 0 && action && <Button {...action} compact={isWide} />;
  const strip = (
    <>
      <LastUpdated query={query} />
      {rows.length > 0 && (
        <ClosingStrip steps={steps}>
          <GrossTrend period={period} teamId={teamId} gross={timesheets.gross} />
        </ClosingStrip>
      )}
    </>
  );

  return (
    <>
      {isWide ? (
        <ScreenFrame
          title={t.timesheets}
          width="desk"
          tools={
            <>
              <PeriodPicker period={period} />
              {period.field}
              {teamField}
            </>
          }
          actions={button}
        >
          <Column grow style={[page, { paddingBottom: GUTTER }]}>
            <Row gap={8}>
              <Column grow>{strip}</Column>
              {searchField && <Column style={{ width: 150 }}>{searchField}</Column>}
            </Row>
            <TimesheetGrid
              from={period.from}
              to={period.to}
              sections={sections}
              sums={sums}
              opened={opened}
              onOpen={onOpen}
              panel={panel}
              empty={renderEmpty()}
            />
            {more}
          </Column>
        </ScreenFrame>
      ) : (
        <ListScreen
          title={t.timesheets}
          actions={<PeriodPicker period={period} />}
          above={
            <>
              {period.field}
              {teamField}
              {strip}
              {searchField}
            </>
          }
          items={rows}
          keyOf={(row) => row.memberId}
          groupOf={(row) => row.teamId}
          renderItem={renderPerson}
          empty={renderEmpty()}
          below={more}
          footer={button}
        />
      )}
      {!isWide && panel}
      {sheet}
    </>
  );
}
