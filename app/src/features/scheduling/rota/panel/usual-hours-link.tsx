import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useMembership } from '#runtime';
import { ListRow } from '#ui';
import { dayStrings } from '../../schedules';
import type { PersonRow } from '../week/rows';
import { strings } from './strings';

export function UsualHoursLink({ row }: { row: PersonRow }): ReactNode {
  const t = useStrings(strings);
  const { sources } = useStrings(dayStrings);
  const go = useGo();
  const params = { memberId: row.key };
  return useMembership().may('hours.manage') ? (
    <ListRow
      title={t.usualHours}
      subtitle={row.patternName ?? sources[row.follows]}
      onPress={() => go.to('MemberSchedule', params)}
    />
  ) : (
    <ListRow title={t.timesheet} onPress={() => go.to('Timesheet', params)} />
  );
}
