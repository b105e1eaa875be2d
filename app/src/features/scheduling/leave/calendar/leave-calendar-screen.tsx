import { field, isInForce, type Leave } from '@attendance/contract';
import { monthOf, type LocalDate, type Month } from '@attendance/domain/calendar';
import { includesDate } from '@attendance/domain/leave';
import { byName, filterByText } from '@attendance/domain/typed';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useGo, useParams, useQuery, useToday } from '#runtime';
import {
  Avatar,
  Button,
  Calendar,
  Card,
  Column,
  EmptyState,
  ListRow,
  ListScreen,
  MonthPicker,
  Text,
  useIsWide,
  useSearch,
} from '#ui';
import { useTeamFilter } from '../../../company/teams';
import { BalanceReportRow } from '../../../payroll/balances';
import { strings } from '../strings';
import { useLeaveWords } from '../use-leave-words';
import { ChartHeader, ChartRow } from './wall-chart';

export default function LeaveCalendarScreen(): ReactNode {
  const t = useStrings(strings);
  const { person } = useFormat();
  const words = useLeaveWords();
  const go = useGo();
  const isWide = useIsWide();
  const today = useToday();
  const [params, setParams] = useParams<'LeaveCalendar'>();
  const [picked, setPicked] = useState<LocalDate | null>(null);
  const month = field.month.safeParse(params.month).data ?? monthOf(today);
  const { teamId, field: teamField } = useTeamFilter();
  const query = useQuery('listLeave', { query: { month, teamId } });
  const people = useMemo(() => byPerson(query.data?.items.filter(isInForce) ?? []), [query.data]);
  const search = useSearch(people.length);
  const offOn = (date: LocalDate): PersonOff[] =>
    people.filter(({ leave }) => leave.some((one) => includesDate(one, date)));
  const day = !isWide && picked?.startsWith(month) ? picked : null;
  const setMonth = (shown: Month): void => setParams({ month: shown });

  function markOf(date: LocalDate): { sign: string; label: string } | undefined {
    const { length } = offOn(date);
    return length > 0 ? { sign: t.off(length), label: t.off(length) } : undefined;
  }

  function renderPerson({ id, displayName, leave }: PersonOff): ReactNode {
    const open = (): void => go.to('PersonsLeave', { memberId: id });
    const lines = leave.map(
      (one) =>
        `${words.days(one)} · ${words.onDay({ ...one, minutes: null, isApproved: one.status === 'approved' })}`,
    );
    const name = person(displayName);
    return isWide ? (
      <ChartRow
        name={name}
        label={`${name}: ${lines.join('; ')}`}
        leave={leave}
        month={month}
        onPress={open}
      />
    ) : (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={lines.join('\n')}
        onPress={open}
      />
    );
  }

  const enter = (
    <Button label={t.enter} icon={Plus} compact={isWide} onPress={() => go.to('LeaveForMany')} />
  );
  return (
    <ListScreen
      title={t.calendar}
      width="full"
      actions={
        isWide && (
          <>
            <MonthPicker month={month} onChange={setMonth} />
            {teamField}
            {enter}
            {search.field && <Column style={{ width: '100%' }}>{search.field}</Column>}
            <ChartHeader month={month} today={today} />
          </>
        )
      }
      above={
        <>
          <LastUpdated query={query} />
          {!isWide && (
            <>
              {teamField}
              <Card gap={0}>
                <Calendar
                  selected={day}
                  today={today}
                  onPick={(date) => setPicked(date === day ? null : date)}
                  markOf={markOf}
                  paging={[month, setMonth]}
                />
              </Card>
              {search.field}
            </>
          )}
        </>
      }
      items={filterByText(
        day ? offOn(day) : people,
        search.sought,
        ({ displayName }) => displayName,
      )}
      keyOf={({ id }) => id}
      renderItem={renderPerson}
      empty={
        query.data ? (
          <EmptyState icon={TreePalm} title={t.nobodyOff} body={t.nobodyOffBody} />
        ) : (
          <Pending query={query} />
        )
      }
      below={
        <>
          {isWide && people.length > 0 && <Text variant="caption">{t.legend}</Text>}
          <BalanceReportRow />
        </>
      }
      footer={!isWide && enter}
    />
  );
}

interface PersonOff {
  id: string;
  displayName: string;
  leave: Leave[];
}

function byPerson(records: readonly Leave[]): PersonOff[] {
  const people = new Map<string, PersonOff>();
  for (const leave of records) {
    const { memberId: id, employee: displayName } = leave;
    people.set(id, { id, displayName, leave: [...(people.get(id)?.leave ?? []), leave] });
  }
  return [...people.values()].sort(byName());
}
