import type { Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Pill, Text } from '#ui';
import { lacksRate } from './members';
import { strings } from './strings';

const TONES = {
  deleted: 'neutral',
  removed: 'neutral',
  none: 'neutral',
  claimed: 'attention',
  manager: 'primary',
  supervisor: 'primary',
  accountant: 'primary',
} as const;

/** What sets someone apart from an ordinary employee with an account. */
export function markOf({ account, status, role }: Member): keyof typeof TONES | undefined {
  if (account === 'deleted') return account;
  if (status === 'removed') return status;
  if (account !== 'joined') return account;
  return role === 'employee' ? undefined : role;
}

export function MemberMark({ member }: { member: Member }): ReactNode {
  const t = useStrings(strings);
  const mark = markOf(member);
  return mark && <Pill label={t.marks[mark]} tone={TONES[mark]} />;
}

export function MemberRate({ member }: { member: Member }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  if (lacksRate(member)) return <Pill label={t.noRate} tone="attention" />;
  if (member.monthlySalary)
    return (
      <Text variant="strong" align="right">
        {t.aMonth(format.money(member.monthlySalary))}
      </Text>
    );
  return member.hourlyRate ? <Text variant="strong">{format.money(member.hourlyRate)}</Text> : null;
}
