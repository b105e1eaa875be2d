import type { TimesheetRow } from '@attendance/contract';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useQuery } from '#runtime';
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
  useSearch,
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
import { useSections } from './use-sections';

const NOBODY: TimesheetRow[] = [];

export default function TimesheetsScreen(): ReactNode {
  const t = useStrings(strings);
  const isWide = useIsWide();
  const page = usePageStyle('desk');
  const period = useGridPeriod();
  const { teamId, field: teamField } = useTeamFilter();
  const query = useQuery('listTimesheets', { query: { ...period.query, teamId } });
  const everyone = query.data?.items ?? NOBODY;
  const search = useSearch(everyone.length);
  const sections = useSections(everyone, search.sought);
  const rows = useMemo(() => sections.flatMap(({ items }) => items), [sections]);
  const { opened, onOpen, panel } = usePanel(rows, period);
  const { steps, action, sheet } = useClosing(
    rows,
    period,
    onOpen,
    Boolean(teamId) || rows.length < everyone.length,
  );
  const renderPerson = useCallback(
    (row: TimesheetRow) => <PersonRow row={row} onOpen={onOpen} />,
    [onOpen],
  );

  function renderEmpty(): ReactNode {
    if (!query.data) return <Pending query={query} />;
    if (everyone.length > 0) return <NothingFound />;
    return <EmptyState icon={Users} title={t.emptyTitle} body={t.emptyBody} />;
  }

  const button = rows.length > 0 && action && <Button {...action} compact={isWide} />;
  const strip = (
    <>
      <LastUpdated query={query} />
      {rows.length > 0 && (
        <ClosingStrip steps={steps}>
          <GrossTrend period={period} teamId={teamId} rows={everyone} />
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
              {search.field && <Column style={{ width: 150 }}>{search.field}</Column>}
            </Row>
            <TimesheetGrid
              from={period.from}
              to={period.to}
              sections={sections}
              opened={opened}
              onOpen={onOpen}
              panel={panel}
              empty={renderEmpty()}
            />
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
              {search.field}
            </>
          }
          items={rows}
          keyOf={(row) => row.memberId}
          groupOf={(row) => row.teamId}
          renderItem={renderPerson}
          empty={renderEmpty()}
          footer={button}
        />
      )}
      {!isWide && panel}
      {sheet}
    </>
  );
}
