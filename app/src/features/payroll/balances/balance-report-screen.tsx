import { field, type Reply } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import Scale from 'lucide-react-native/icons/scale';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  LastUpdated,
  Pending,
  PEOPLE_PAGE,
  typed,
  useAction,
  useClient,
  useDevice,
  useGo,
  useMembership,
  useParams,
  usePeoplePages,
  useQuery,
  useToday,
} from '#runtime';
import {
  Button,
  Column,
  DateField,
  DeskTableScreen,
  EmptyState,
  ListRow,
  NothingFound,
  Pill,
  Row,
  Text,
  useSearch,
} from '#ui';
import { useTeamFilter } from '../../company/teams';
import { useLeaveTypes, useQuantity } from '../../terms/leave-types';
import { strings } from './strings';

type ReportLine = Reply<'getBalanceReport'>['rows'][number];

export default function BalanceReportScreen(): ReactNode {
  const t = useStrings(strings);
  const { person } = useFormat();
  const quantity = useQuantity();
  const go = useGo();
  const today = useToday();
  const { api } = useClient();
  const { files } = useDevice();
  const { may } = useMembership();
  const { nameOf } = useLeaveTypes();
  const { teamId, field: teamField } = useTeamFilter();
  const [params, setParams] = useParams<'BalanceReport'>();
  const query = { on: field.date.safeParse(params.on).data ?? today, teamId };
  const [typedDate, setTypedDate] = useState(query.on);
  const report = useQuery('getBalanceReport', { query: { ...query, limit: PEOPLE_PAGE } });
  const search = useSearch(report.data?.rows.length ?? 0);
  const { data, isBehind, more } = usePeoplePages(
    'getBalanceReport',
    { ...query, search: search.sought },
    { first: report, matchingIn: ({ matching }) => matching },
  );
  const { types = [], rows = [], matching } = data ?? {};
  const sharing = useAction(async () => files.share(await api.call('getBalanceCsv', { query })));

  function changeDate(text: string): void {
    setTypedDate(text);
    const { data: on } = typed.date.safeParse(text);
    if (on) setParams({ on });
  }

  const balanceColumns = types.map(({ typeId, unit }, index) => ({
    title: nameOf(typeId),
    align: 'right' as const,
    sizeOf: (row: ReportLine) => row.balances[index] ?? 0,
    render: (row: ReportLine) => quantity(row.balances[index] ?? 0, unit),
  }));
  const hireDateMark = (row: ReportLine): ReactNode =>
    row.needsHireDate && <Pill tone="attention" label={t.noHireDate} />;
  const whenLoaded =
    types.length > 0 ? (
      !isBehind && <NothingFound />
    ) : (
      <EmptyState icon={Scale} title={t.emptyTitle} body={t.emptyBody} />
    );

  return (
    <DeskTableScreen<ReportLine>
      title={t.report}
      actions={
        may('payroll.read') &&
        types.length > 0 && (
          <Button
            label={t.shareCsv}
            icon={Share}
            look="soft"
            compact
            busy={sharing.busy}
            onPress={sharing.run}
          />
        )
      }
      above={
        <>
          <Row wrap align="flex-end">
            <Column style={{ flexGrow: 1, flexBasis: 200, maxWidth: 400 }}>
              <DateField label={t.on} today={today} value={typedDate} onChange={changeDate} />
            </Column>
            {teamField}
            {search.field && (
              <Column style={{ flexGrow: 1, flexBasis: 260 }}>{search.field}</Column>
            )}
          </Row>
          <LastUpdated query={report} />
        </>
      }
      items={
        types.length > 0 ? filterByText(rows, search.sought, (row) => person(row.employee)) : []
      }
      isCut={(matching ?? 0) > rows.length}
      keyOf={(row) => row.memberId}
      columns={[
        {
          title: t.person,
          share: 2,
          render: (row) => (
            <>
              <Text variant="strong" numberOfLines={1}>
                {person(row.employee)}
              </Text>
              {hireDateMark(row)}
            </>
          ),
        },
        ...balanceColumns,
      ]}
      renderCompact={(row) => (
        <ListRow
          title={person(row.employee)}
          subtitle={balanceColumns
            .map(({ title, render }) => `${title}: ${render(row)}`)
            .join('\n')}
          trailing={hireDateMark(row)}
        />
      )}
      onOpen={({ memberId }) => go.to('PersonsLeave', { memberId })}
      empty={report.data ? whenLoaded : <Pending query={report} />}
      below={more}
    />
  );
}
