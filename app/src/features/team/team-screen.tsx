import type { Member } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import Coins from 'lucide-react-native/icons/coins';
import FileUp from 'lucide-react-native/icons/file-up';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { commonStrings, useStrings } from '../../i18n';
import { Loaded, useGo, useQuery } from '../../runtime';
import {
  Button,
  Choice,
  Column,
  EmptyState,
  IconButton,
  Notice,
  Row,
  SearchField,
  Text,
  useIsWide,
} from '../../ui';
import { InviteCard } from './invite-card';
import { lacksRate, useMatching } from './members';
import { strings } from './strings';
import { TeamTable } from './team-table';

const FILTERS = {
  active: ({ status }: Member) => status === 'active',
  removed: ({ status }: Member) => status === 'removed',
};

type Filter = keyof typeof FILTERS;

const SEARCHABLE_FROM = 8;

export default function TeamScreen(): ReactNode {
  const t = useStrings(strings);
  const common = useStrings(commonStrings);
  const go = useGo();
  const query = useQuery('listMembers', undefined, { everyMs: 30 * SECOND });
  const [search, setSearch] = useState('');
  const [chosenFilter, setFilter] = useState<Filter>('active');

  const everyone = query.data?.items ?? [];
  const countOf = (filter: Filter): number => everyone.filter(FILTERS[filter]).length;
  const filters = (Object.keys(FILTERS) as Filter[]).filter(countOf);
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'active';
  const options = filters.map((value) => ({
    value,
    label: `${t.filters[value]} (${countOf(value)})`,
  }));
  const shown = useMatching(query.data?.items, FILTERS[filter], search);
  const [claim, ...laterClaims] = everyone.filter(({ account }) => account === 'claimed');
  const unrated = everyone.filter(lacksRate).length;

  const overview = (): ReactNode => (
    <>
      <InviteCard />
      {claim && (
        <Notice
          icon={UserCheck}
          title={
            laterClaims.length > 0 ? t.claims(laterClaims.length + 1) : t.claimBy(claim.displayName)
          }
          onPress={() => go.to('Member', { memberId: claim.id })}
        />
      )}
      {unrated > 0 && (
        <Notice
          icon={Coins}
          title={t.lackingRates(unrated)}
          onPress={() => go.to('MissingRates')}
        />
      )}
      {everyone.length === 1 && <EmptyState icon={Users} title={t.nobody} body={t.nobodyHint} />}
      {(everyone.length >= SEARCHABLE_FROM || filters.length > 1 || search !== '') && (
        <Row wrap gap={8}>
          <Column style={{ flexGrow: 20, flexBasis: 260 }}>
            <SearchField value={search} onChange={setSearch} />
          </Column>
          {filters.length > 1 && (
            <Column style={{ flexGrow: 1, maxWidth: '100%' }}>
              <Choice
                label={t.show}
                hideLabel
                options={options}
                value={filter}
                onChange={setFilter}
              />
            </Column>
          )}
        </Row>
      )}
    </>
  );

  return (
    <TeamTable
      title={t.title}
      eyebrow={query.data && t.headcount(countOf('active'))}
      actions={<TeamActions />}
      items={shown}
      above={<Loaded query={query}>{overview}</Loaded>}
      empty={query.data && <Text color="muted">{common.nothingFound}</Text>}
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
