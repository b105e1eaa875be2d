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
import { groupsOf, rowsOf, type LiveRow } from './live-rows';
import type { LiveViewProps } from './live-view';
import { PersonRow } from './person-row';
import { strings } from './strings';
import { everyoneIn, usePresencePages } from './use-presence';

const SEARCHABLE_FROM = 16;
const FILTERS = { all: undefined, late: 'late', missing: 'not_arrived', away: 'off' } as const;

/** Live on a phone. */
export function LiveList(view: LiveViewProps): ReactNode {
  const {
    presence,
    asked: { teamId },
    teamField,
    onOpen,
  } = view;
  const t = useStrings(strings);
  const format = useFormat();
  const jobName = useJobName();
  const now = useMinute();
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');

  const updatedAt = useUpdatedAt(presence);
  const search = useSearch(everyoneIn(presence.data).length, SEARCHABLE_FROM);
  const { data, counts, more, isBehind } = usePresencePages(view, FILTERS[filter], search.sought);
  const groups = useMemo(() => (data ? groupsOf(data) : []), [data]);
  const rows = useMemo(
    () => rowsOf(groups, FILTERS[filter], search.sought),
    [groups, filter, search.sought],
  );
  const onShift = counts.in;
  const isNarrowed = search.sought !== '' || filter !== 'all';
  const filters = (Object.keys(FILTERS) as (keyof typeof FILTERS)[]).map((value) => ({
    value,
    label:
      value === 'all'
        ? t.filters.all
        : `${t.filters[value]} ${format.decimal(counts[FILTERS[value]])}`,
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
      empty={isNarrowed && !isBehind && <NothingFound />}
      below={
        <>
          {more}
          {onShift > 0 && (
            <>
              <NotificationsOffer />
              <SetupChecklist />
            </>
          )}
        </>
      }
    />
  );
}
