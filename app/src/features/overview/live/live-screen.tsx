import { SECOND } from '@attendance/domain/calendar';
import Radio from 'lucide-react-native/icons/radio';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useQuery, useUpdatedAt } from '#runtime';
import { Choice, EmptyState, ListScreen, NothingFound, useSearch } from '#ui';
import { useTeamFilter } from '../../company/teams';
import { NotificationsOffer } from '../../messaging/pushes';
import { SetupChecklist } from '../setup';
import { GroupHeading } from './group-heading';
import { LiveLinks } from './live-links';
import { LiveNotices } from './live-notices';
import {
  FILTERS,
  groupsOf,
  rowsOf,
  type LiveFilter,
  type LivePerson,
  type LiveRow,
} from './live-rows';
import { PersonRow } from './person-row';
import { PersonSheet } from './person-sheet';
import { strings } from './strings';

const REFRESH_EVERY = 30 * SECOND;
const SEARCHABLE_FROM = 16;

export default function LiveScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { teamId, field: teamField } = useTeamFilter();
  const presence = useQuery('getPresence', { query: { teamId } }, { everyMs: REFRESH_EVERY });
  const [filter, setFilter] = useState<LiveFilter>('all');
  const [opened, setOpened] = useState<LivePerson | null>(null);

  const { data } = presence;
  const updatedAt = useUpdatedAt(presence);
  const groups = useMemo(() => (data ? groupsOf(data) : []), [data]);
  const people = useMemo(() => groups.flatMap((group) => group.people), [groups]);
  const search = useSearch(people.length, SEARCHABLE_FROM);
  const rows = useMemo(
    () => rowsOf(groups, filter, search.sought),
    [groups, filter, search.sought],
  );
  const onShift = people.length - (data?.offShift.length ?? 0);
  const isNarrowed = search.sought !== '' || filter !== 'all';
  const filters = (Object.keys(FILTERS) as LiveFilter[]).map((value) => ({
    value,
    label:
      value === 'all'
        ? t.filters.all
        : `${t.filters[value]} ${format.decimal(people.filter(FILTERS[value]).length)}`,
  }));
  const renderRow = useCallback(
    ({ group, person }: LiveRow) =>
      person ? <PersonRow person={person} onOpen={setOpened} /> : <GroupHeading group={group} />,
    [],
  );

  return (
    <>
      <ListScreen
        title={t.live}
        eyebrow={updatedAt ? t.summary(format.decimal(onShift), format.time(updatedAt)) : undefined}
        actions={<LiveLinks />}
        above={
          <>
            {teamField}
            <LastUpdated query={presence} />
            <LiveNotices teamId={teamId} lacksSchedule={data?.hasSchedule === false} />
            {onShift === 0 && <SetupChecklist />}
            {!data && <Pending query={presence} />}
            {data && onShift === 0 && (
              <EmptyState icon={Radio} title={t.nobodyTitle} body={t.nobodyBody} />
            )}
            {search.field}
            {(search.field || isNarrowed) && (
              <Choice
                label={t.show}
                hideLabel
                options={filters}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        }
        items={rows}
        keyOf={({ group, person }) => person?.id ?? group.key}
        groupOf={({ group }) => group.key}
        renderItem={renderRow}
        empty={isNarrowed && <NothingFound />}
        below={
          onShift > 0 && (
            <>
              <NotificationsOffer />
              <SetupChecklist />
            </>
          )
        }
      />
      {opened && <PersonSheet person={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
