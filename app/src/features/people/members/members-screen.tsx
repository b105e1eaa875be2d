import type { Member } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useGo, useQuery } from '#runtime';
import { Button, Choice, Column, IconButton, NothingFound, Row, useIsWide, useSearch } from '#ui';
import { useTeamFilter } from '../../company/teams';
import { useMatching } from './members';
import { MembersOverview } from './members-overview';
import { MembersTable } from './members-table';
import { useSelection } from './selection/use-selection';
import { strings } from './strings';

const FILTERS = {
  active: ({ status }: Member) => status === 'active',
  removed: ({ status }: Member) => status === 'removed',
};

type MemberFilter = keyof typeof FILTERS;

export default function MembersScreen(): ReactNode {
  const t = useStrings(strings);
  const { teamId, field: teamField } = useTeamFilter();
  const query = useQuery('listMembers', { query: { teamId } }, { everyMs: 30 * SECOND });
  const everyone = query.data?.items ?? [];
  const search = useSearch(everyone.length);
  const [chosenFilter, setFilter] = useState<MemberFilter>('active');

  const active = everyone.filter(FILTERS.active).length;
  const counts = { active, removed: everyone.length - active };
  const filter = counts.removed > 0 ? chosenFilter : 'active';
  const options = (Object.keys(FILTERS) as MemberFilter[]).map((value) => ({
    value,
    label: `${t.filters[value]} (${counts[value]})`,
  }));

  const items = useMatching(query.data?.items, FILTERS[filter], search.sought);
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
      summary={query.data && !teamId && !selecting && <MembersOverview everyone={everyone} />}
      above={
        <>
          <LastUpdated query={query} />
          {tools}
          {selecting && control}
        </>
      }
      empty={query.data ? <NothingFound /> : <Pending query={query} />}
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
