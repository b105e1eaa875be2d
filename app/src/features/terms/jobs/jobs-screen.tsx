import { filterByText } from '@attendance/domain/typed';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useGo, useQuery } from '#runtime';
import { Button, EmptyState, ListRow, ListScreen, NothingFound, Pill, Text, useSearch } from '#ui';
import { strings } from './strings';

export default function JobsScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const query = useQuery('listJobs');
  const jobs = [...(query.data?.items ?? [])].sort(
    (a, b) => Number(a.archived) - Number(b.archived),
  );
  const search = useSearch(jobs.length);

  function renderEmpty(): ReactNode {
    if (!query.data) return <Pending query={query} />;
    return jobs.length > 0 ? (
      <NothingFound />
    ) : (
      <EmptyState icon={BriefcaseBusiness} title={t.emptyTitle} body={t.emptyBody} />
    );
  }

  return (
    <ListScreen
      title={t.jobs}
      above={
        <>
          <LastUpdated query={query} />
          {search.field}
        </>
      }
      items={filterByText(jobs, search.sought, ({ name }) => name)}
      keyOf={({ id }) => id}
      groupOf={({ archived }) => archived}
      renderItem={({ id, name, archived }) => (
        <ListRow
          title={name}
          trailing={archived && <Pill label={t.archived} tone="neutral" />}
          onPress={() => go.to('EditJob', { jobId: id })}
        />
      )}
      empty={renderEmpty()}
      below={jobs.length > 0 && <Text variant="caption">{t.howToGive}</Text>}
      footer={<Button label={t.add} icon={Plus} onPress={() => go.to('EditJob')} />}
    />
  );
}
