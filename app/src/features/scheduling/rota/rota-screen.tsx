import { field, type Reply } from '@attendance/contract';
import { addDays, datesIn, weekOf } from '@attendance/domain/calendar';
import { policyOn } from '@attendance/domain/pay';
import { byName, filterByText } from '@attendance/domain/typed';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useMembership, useParams, useQuery, useToday } from '#runtime';
import { Column, ListScreen, NothingFound, Stepper, Text, useSearch } from '#ui';
import { useTeamFilter } from '../../company/teams';
import { LeaveCalendarButton } from '../leave';
import { MemberDaySheet } from './member-day-sheet';
import { RotaHeader } from './rota-header';
import { RotaRow, type MemberDay, type RotaPlace } from './rota-row';
import { strings } from './strings';

export default function RotaScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { may } = useMembership();
  const today = useToday();
  const [params, setParams] = useParams<'Rota'>();
  const [opened, setOpened] = useState<RotaPlace | null>(null);

  const { weekStart } = policyOn(useQuery('listPayRules').data?.items ?? [], today);
  const week = weekOf(field.date.safeParse(params.date).data ?? today, weekStart);
  const { teamId, field: teamField } = useTeamFilter();
  const rota = useQuery('getRota', { query: { from: week.from, teamId } });
  const { members, distinctDays = [] } = rota.data ?? {};
  const sorted = useMemo(() => (rota.data ? peopleOn(rota.data) : []), [rota.data]);
  const search = useSearch(sorted.length);

  const day = rota.data && opened && dayAt(rota.data, opened);

  return (
    <>
      <ListScreen
        title={t.rota}
        width="full"
        actions={
          <>
            <LeaveCalendarButton />
            <Stepper
              value={`${format.dayOfMonth(week.from)} – ${format.dayOfMonth(week.to)}`}
              previousLabel={t.previousWeek}
              nextLabel={t.nextWeek}
              onStep={(step) => setParams({ date: addDays(week.from, 7 * step) })}
            />
            {teamField}
            {search.field && <Column style={{ width: '100%' }}>{search.field}</Column>}
            <RotaHeader dates={datesIn(week)} today={today} />
          </>
        }
        above={<LastUpdated query={rota} />}
        items={filterByText(
          sorted,
          search.sought,
          ({ displayName, patternName }) => `${displayName} ${patternName ?? ''}`,
        )}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <RotaRow
            member={member}
            from={week.from}
            distinctDays={distinctDays}
            onOpen={setOpened}
          />
        )}
        empty={members ? <NothingFound /> : <Pending query={rota} />}
        below={members && <Text variant="caption">{may('hours.manage') ? t.hint : t.dayHint}</Text>}
      />
      {day && <MemberDaySheet day={day} onClose={() => setOpened(null)} />}
    </>
  );
}

function dayAt(
  { members, distinctDays, from }: Reply<'getRota'>,
  { memberId, index }: RotaPlace,
): MemberDay | undefined {
  const member = members.find(({ id }) => id === memberId);
  const day = distinctDays[member?.days[index] ?? 0];
  return (
    member &&
    day && { ...day, member, date: addDays(from, index), revision: member.revisions[index] ?? 0 }
  );
}

/** Someone who works no shifts is still shown while they have hours of their own, which bear on their pay. */
function peopleOn({ members, distinctDays }: Reply<'getRota'>): Reply<'getRota'>['members'] {
  return members
    .filter(
      ({ worksShifts, follows, days }) =>
        worksShifts ||
        days.some((place) => {
          const day = distinctDays[place];
          return day?.changed || (follows !== 'company' && day?.blocks.length);
        }),
    )
    .sort(byName());
}
