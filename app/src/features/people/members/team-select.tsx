import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Select } from '#ui';
import { useTeams } from '../../company/teams';
import { memberStrings } from './member-strings';

interface TeamSelectProps {
  label: string;
  /** Null is no team. Left out, nothing is chosen yet. */
  value?: string | null;
  onChange: (teamId: string | null) => void;
}

/** In a company with no teams it shows nothing. */
export function TeamSelect({ label, value, onChange }: TeamSelectProps): ReactNode {
  const { noTeam } = useStrings(memberStrings);
  const teams = useTeams();
  if (!teams?.length) return null;
  return (
    <Select
      label={label}
      options={[
        { value: null, label: noTeam },
        ...teams.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={value}
      onChange={(teamId) => onChange(teamId ?? null)}
    />
  );
}
