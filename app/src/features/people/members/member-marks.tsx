import { MEMBER_FILTERS, type Member } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useToday } from '#runtime';
import { Pill, Text } from '#ui';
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

/** A first or a last day that is yet to come. */
export function useComingDay({ hiredOn, leftOn, status }: Member): string | undefined {
  const t = useStrings(strings);
  const format = useFormat();
  const today = useToday();
  if (status === 'removed') return undefined;
  if (hiredOn && hiredOn > today) return t.startsOn(format.date(hiredOn));
  return leftOn ? t.leavesOn(format.date(leftOn)) : undefined;
}

export function ComingDay({ member }: { member: Member }): ReactNode {
  const label = useComingDay(member);
  return (
    label && (
      <Text variant="caption" numberOfLines={1}>
        {label}
      </Text>
    )
  );
}

export function MemberMark({ member }: { member: Member }): ReactNode {
  const t = useStrings(strings);
  const mark = markOf(member);
  return mark && <Pill label={t.marks[mark]} tone={TONES[mark]} />;
}

/** "₺150.00", or "₺45,000.00 a month". */
export function useWageText(): (member: Member) => string | null {
  const t = useStrings(strings);
  const { money } = useFormat();
  return ({ hourlyRate, monthlySalary }) =>
    monthlySalary ? t.aMonth(money(monthlySalary)) : hourlyRate && money(hourlyRate);
}

export function MemberRate({ member }: { member: Member }): ReactNode {
  const t = useStrings(strings);
  const wage = useWageText()(member);
  if (!member.onPayroll) return <Text color="muted">{t.offPayroll}</Text>;
  if (MEMBER_FILTERS.without_rate(member)) return <Pill label={t.noRate} tone="attention" />;
  return wage ? (
    <Text variant="strong" align="right">
      {wage}
    </Text>
  ) : null;
}
