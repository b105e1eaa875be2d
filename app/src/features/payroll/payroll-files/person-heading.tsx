import type { HandEntry, PayrollGap, PreviewedPerson } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { ListRow, Pill, Text } from '#ui';
import { useLineTitle } from '../pay-lines';
import { strings } from './strings';

interface PersonHeadingProps {
  person: PreviewedPerson;
  gap?: PayrollGap;
}

export function PersonHeading({
  person: { employee, payrollId, gross, standingSalary },
  gap,
}: PersonHeadingProps): ReactNode {
  const t = useStrings(strings);
  const { money, person } = useFormat();
  return (
    <>
      <Text variant="strong">{person(employee)}</Text>
      <Text variant="caption">
        {[payrollId, gross && t.grossOf(money(gross))].filter(Boolean).join(' · ')}
      </Text>
      {standingSalary && <Text variant="caption">{t.salaryAssumed(money(standingSalary))}</Text>}
      {gap && <Pill tone="attention" label={t.gaps[gap.field === 'rate' ? 'rate' : gap.reason]} />}
    </>
  );
}

export function HandEntryRow({ entry }: { entry: HandEntry }): ReactNode {
  const t = useStrings(strings);
  const { money, person, hours } = useFormat();
  const titleOf = useLineTitle();
  return (
    <ListRow
      title={`${person(entry.employee)} · ${titleOf(entry)}`}
      subtitle={[entry.minutes > 0 && hours(entry.minutes), t.reasons[entry.reason]]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        Number(entry.amount) !== 0 && (
          <Text variant="strong" color="attention">
            {money(entry.amount)}
          </Text>
        )
      }
    />
  );
}
