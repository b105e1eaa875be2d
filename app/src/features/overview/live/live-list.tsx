import Radio from 'lucide-react-native/icons/radio';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useMinute, useUpdatedAt } from '#runtime';
import { Choice, EmptyState, ListScreen, NothingFound, useSearch } from '#ui';
import { useJobName } from '../../clock/job-choice';
import { NotificationsOffer } from '../../messaging/pushes';
import { SetupChecklist } from '../setup';
import { GroupHeading } from './group-heading';
import { LiveLinks } from './live-links';
import { LiveNotices } from './live-notices';
import { FILTERS, groupsOf, rowsOf, type LiveFilter, type LiveRow } from './live-rows';
import type { LiveViewProps } from './live-view';
import { PersonRow } from './person-row';
import { strings } from './strings';

const SEARCHABLE_FROM = 16;

/** Live on a phone. */
export function LiveList({ presence, teamId, teamField, onOpen }: LiveViewProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const jobName = useJobName();
  const now = useMinute();
  const [filter, setFilter] = useState<LiveFilter>('all');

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
      person ? (
        <PersonRow person={person} jobName={jobName(person.jobId)} now={now} onOpen={onOpen} />
      ) : (
        <GroupHeading group={group} />
      ),
    [jobName, now, onOpen],
  );

  return (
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
  );
}
