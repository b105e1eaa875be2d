import { payrollTextOf } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  LastUpdated,
  Pending,
  PEOPLE_PAGE,
  useGo,
  useMembership,
  useParams,
  usePeoplePages,
  useQuery,
} from '#runtime';
import {
  Button,
  Column,
  DeskTableScreen,
  EmptyState,
  NothingFound,
  Row,
  useIsWide,
  useSearch,
} from '#ui';
import { useTeamFilter } from '../../company/teams';
import { SharingProgress, useSharing } from '../exports';
import { PeriodPicker, usePeriod } from '../periods';
import { ReportActions } from './report-actions';
import { CompactRow, useReportColumns, type ReportLine } from './report-rows';
import { ReportSummary } from './report-summary';
import { strings } from './strings';

const renderCompact = (row: ReportLine): ReactNode => <CompactRow row={row} />;

export default function ReportsScreen(): ReactNode {
  const t = useStrings(strings);
  const { person } = useFormat();
  const go = useGo();
  const isWide = useIsWide();
  const period = usePeriod(...useParams<'Reports'>());
  const { may } = useMembership();
  const { teamId, field: teamField } = useTeamFilter();
  const asked = { ...period.query, teamId };
  const query = useQuery('getReport', { query: { ...asked, limit: PEOPLE_PAGE } });
  const report = query.data;
  const sharing = useSharing(asked);
  const search = useSearch(report?.rows.length ?? 0);
  const {
    data: listed,
    isBehind,
    more,
  } = usePeoplePages(
    'getReport',
    { ...asked, search: search.sought },
    { first: query, matchingIn: ({ page }) => page?.matching, note: t.whileCut },
  );
  const enabled = listed !== undefined && !listed.page;
  const ofEveryone = useQuery('getAttendance', { query: asked }, { enabled }).data?.items;
  const attendance = listed?.page?.attendance ?? ofEveryone;
  const isCut = (listed?.page?.matching ?? 0) > (listed?.rows.length ?? 0);

  const everyone = useMemo((): ReportLine[] => {
    const counts = new Map(attendance?.map((row) => [row.memberId, row]));
    return (listed?.rows ?? []).map((row) => ({
      ...row,
      employee: person(row.employee),
      attendance: counts.get(row.memberId),
    }));
  }, [listed, attendance, person]);
  const rows = useMemo(
    () =>
      filterByText(everyone, search.sought, (row) => payrollTextOf(row.employee, row.payrollId)),
    [everyone, search.sought],
  );
  const { month, from, to } = period.query;
  const openTimesheet = useCallback(
    ({ memberId }: ReportLine) =>
      go.to('Timesheet', { memberId, ...(month ? { month } : { from, to }) }),
    [go, month, from, to],
  );

  function renderEmpty(): ReactNode {
    if (!report) return <Pending query={query} />;
    if (report.rows.length > 0) return !isBehind && <NothingFound />;
    return (
      <EmptyState
        icon={Users}
        title={t.emptyTitle}
        body={t.emptyBody}
        action={
          may('members.manage') ? { label: t.openTeam, onPress: () => go.to('Team') } : undefined
        }
      />
    );
  }

  const actions = report && may('payroll.read') && (
    <ReportActions period={period} sharing={sharing} />
  );
  const progress = sharing.underWay && <SharingProgress file={sharing.underWay} />;
  return (
    <DeskTableScreen
      title={t.reports}
      actions={
        <Row wrap justify="space-between" style={[{ maxWidth: '100%' }, isWide && { flexGrow: 1 }]}>
          <PeriodPicker period={period} />
          {isWide ? (
            actions
          ) : (
            <Button label={t.timesheets} look="soft" compact onPress={() => go.to('Timesheets')} />
          )}
        </Row>
      }
      summary={
        <>
          <LastUpdated query={query} />
          {report && <ReportSummary report={report} />}
        </>
      }
      above={
        (teamField || search.field) && (
          <Row wrap gap={8}>
            {teamField}
            {search.field && (
              <Column style={{ flexGrow: 1, flexBasis: 260 }}>{search.field}</Column>
            )}
          </Row>
        )
      }
      items={rows}
      keyOf={(row) => row.memberId}
      columns={useReportColumns(everyone)}
      isCut={isCut}
      renderCompact={renderCompact}
      onOpen={openTimesheet}
      empty={renderEmpty()}
      below={more}
      footer={
        isWide ? (
          progress
        ) : (
          <>
            {progress}
            {actions}
          </>
        )
      }
    />
  );
}
