import type { Team } from '@attendance/contract';
import type { ReactNode } from 'react';
import { translated, useStrings } from '#i18n';
import { useMembership, useParams, useQuery } from '#runtime';
import { Column, Select, useIsWide } from '#ui';

/** In the address, so that it replaces a team that an earlier screen handed on. */
const ALL = 'all';

const strings = translated({
  en: { team: 'Team', all: 'All teams' },
  tr: { team: 'Ekip', all: 'Tüm ekipler' },
});

/** Those that the reader may see, once they are known. */
export function useTeams(): Team[] | undefined {
  const enabled = useMembership().may('teams.read');
  return useQuery('listTeams', undefined, { enabled }).data?.items;
}

/** The team in a screen's address, and a field for it wherever there is a choice. */
export function useTeamFilter(labels?: { team: string; all: string }): {
  teamId: string | undefined;
  field: ReactNode;
} {
  const t = { ...useStrings(strings), ...labels };
  const isWide = useIsWide();
  const [{ team }, setParams] = useParams<'Team'>();
  const seesEveryone = useMembership().may('payroll.read');
  const teams = useTeams();
  const teamId = team !== ALL && (teams?.some(({ id }) => id === team) ?? true) ? team : undefined;

  const field = teams && teams.length > (seesEveryone ? 0 : 1) && (
    <Column style={{ width: isWide ? (labels ? 280 : 170) : '100%' }}>
      <Select
        label={t.team}
        hideLabel={!labels}
        options={[
          { value: ALL, label: t.all },
          ...teams.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={teamId ?? ALL}
        onChange={(chosen) => setParams({ team: chosen })}
      />
    </Column>
  );
  return { teamId, field };
}
