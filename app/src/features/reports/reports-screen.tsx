import { filterByText } from '@attendance/domain/typed';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { commonStrings, useFormat, useStrings } from '../../i18n';
import { LastUpdated, Pending, useGo, useParams, useQuery } from '../../runtime';
import { EmptyState, Row, SearchField, TableScreen, Text, useIsWide } from '../../ui';
import { PeriodPicker, usePeriod } from '../periods';
import { SharingProgress } from './files/sharing-progress';
import { useSharing } from './files/use-sharing';
import { ReportActions } from './report-actions';
import { CompactRow, useReportColumns, type PersonRow } from './report-rows';
import { ReportSummary } from './report-summary';
import { strings } from './strings';

const SEARCHABLE_FROM = 9;

export default function ReportsScreen(): ReactNode {
  const t = useStrings(strings);
  const { nothingFound } = useStrings(commonStrings);
  const { person } = useFormat();
  const go = useGo();
  const isWide = useIsWide();
  const period = usePeriod(...useParams<'Reports'>());
  const query = useQuery('getReport', { query: period.query });
  const report = query.data;
  const attendance = useQuery(
    'getAttendance',
    { query: period.query },
    { enabled: Boolean(report) },
  ).data;
  const sharing = useSharing(period.query);
  const [search, setSearch] = useState('');
  const sought = useDeferredValue(search);

  const everyone = useMemo((): PersonRow[] => {
    const counts = new Map(attendance?.items.map((row) => [row.memberId, row]));
    return (report?.rows ?? []).map((row) => ({
      ...row,
      employee: person(row.employee),
      attendance: counts.get(row.memberId),
    }));
  }, [report, attendance, person]);
  const rows = useMemo(
    () => filterByText(everyone, sought, (row) => `${row.employee} ${row.payrollId ?? ''}`),
    [everyone, sought],
  );

  function renderEmpty(): ReactNode {
    if (!report) return <Pending query={query} />;
    if (everyone.length > 0) return <Text color="muted">{nothingFound}</Text>;
    return (
      <EmptyState
        icon={Users}
        title={t.emptyTitle}
        body={t.emptyBody}
        action={{ label: t.openTeam, onPress: () => go.to('Team') }}
      />
    );
  }

  const actions = report && <ReportActions report={report} period={period} sharing={sharing} />;
  const progress = sharing.underWay && <SharingProgress file={sharing.underWay} />;
  return (
    <TableScreen
      title={t.reports}
      actions={
        <Row wrap justify="space-between" style={[{ maxWidth: '100%' }, isWide && { flexGrow: 1 }]}>
          <PeriodPicker period={period} />
          {isWide && actions}
        </Row>
      }
      above={
        <>
          <LastUpdated query={query} />
          {report && <ReportSummary report={report} />}
          {(everyone.length >= SEARCHABLE_FROM || search !== '') && (
            <SearchField value={search} onChange={setSearch} />
          )}
        </>
      }
      items={rows}
      keyOf={(row) => row.memberId}
      columns={useReportColumns()}
      renderCompact={(row) => <CompactRow row={row} />}
      onOpen={({ memberId }) => go.to('Timesheet', { memberId, ...period.query })}
      empty={renderEmpty()}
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
