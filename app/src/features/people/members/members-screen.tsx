import { MAX_MEMBERS_AT_ONCE } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  LastUpdated,
  Pending,
  useFirstMembers,
  useGo,
  useMatchingMembers,
  useSignal,
} from '#runtime';
import { Button, Choice, Column, IconButton, NothingFound, Row, useIsWide, useSearch } from '#ui';
import { selectedMembers, useTeamFilter } from '../../company/teams';
import { MembersOverview } from './members-overview';
import { MembersTable } from './members-table';
import { useSelection } from './selection/use-selection';
import { strings } from './strings';

const FILTERS = ['active', 'removed'] as const;
const REFRESH_MS = 30 * SECOND;

export default function MembersScreen(): ReactNode {
  const t = useStrings(strings);
  const { decimal } = useFormat();
  const { teamId, field: teamField } = useTeamFilter();
  const query = useFirstMembers(teamId, { everyMs: REFRESH_MS });
  const summary = query.data?.summary;
  const counts = summary ?? { active: 0, removed: 0 };
  const { active } = counts;
  const search = useSearch(active + counts.removed);
  const [chosenFilter, setFilter] = useState<(typeof FILTERS)[number]>('active');

  const filter = counts.removed > 0 ? chosenFilter : 'active';
  const options = FILTERS.map((value) => ({
    value,
    label: `${t.filters[value]} (${decimal(counts[value])})`,
  }));

  // "All" must mean as many as one change can take.
  const atLeast = useSignal(selectedMembers) ? MAX_MEMBERS_AT_ONCE : 0;
  const { items, more, isBehind } = useMatchingMembers(
    query,
    { teamId, show: filter, search: search.sought },
    { everyMs: REFRESH_MS, atLeast },
  );
  const { control, table: selecting } = useSelection(items);
  const maySelect = !selecting && filter === 'active' && active > 2;

  const tools = (teamField || search.field || counts.removed > 0 || maySelect) && (
    <Row wrap gap={8}>
      {teamField}
      {search.field && <Column style={{ flexGrow: 20, flexBasis: 260 }}>{search.field}</Column>}
      {counts.removed > 0 && !selecting && (
        <Column style={{ flexGrow: 1, maxWidth: '100%' }}>
          <Choice label={t.show} hideLabel options={options} value={filter} onChange={setFilter} />
        </Column>
      )}
      {maySelect && control}
    </Row>
  );

  return (
    <MembersTable
      title={t.title}
      eyebrow={query.data && t.headcount(active)}
      actions={!selecting && <TeamActions />}
      items={items}
      {...selecting}
      summary={summary && !teamId && !selecting && <MembersOverview summary={summary} />}
      above={
        <>
          <LastUpdated query={query} />
          {tools}
          {selecting && control}
        </>
      }
      below={more}
      empty={query.data ? !isBehind && <NothingFound /> : <Pending query={query} />}
    />
  );
}

function TeamActions(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const importing = { label: t.import, icon: FileUp, onPress: () => go.to('StaffImport') };
  return (
    <Row gap={8}>
      {useIsWide() ? (
        <Button {...importing} look="soft" compact />
      ) : (
        <IconButton {...importing} color="primary" />
      )}
      <Button
        label={t.add}
        icon={UserPlus}
        look="soft"
        compact
        onPress={() => go.to('AddMember')}
      />
    </Row>
  );
}
