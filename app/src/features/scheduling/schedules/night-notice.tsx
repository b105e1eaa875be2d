import { LATEST_DATE } from '@attendance/domain/calendar';
import type { Cycle } from '@attendance/domain/schedules';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { typed, useGo, useMembership } from '#runtime';
import { Notice } from '#ui';
import { usePolicy } from '../../terms/dated-terms';
import { dayStrings } from './strings';

/** A night that is split pays its two halves by the rules of two days, which few who roster one want. */
export function NightNotice({ days, from }: { days: Cycle; from: string }): ReactNode {
  const t = useStrings(dayStrings);
  const go = useGo();
  const { may } = useMembership();
  const [then, latest] = [usePolicy(typed.date.safeParse(from).data), usePolicy(LATEST_DATE)];
  const hasNight = days.flat().some(({ start, end }) => end < start && end !== '00:00');
  if (
    !hasNight ||
    !may('pay.manage') ||
    then?.overnight !== 'split' ||
    latest?.overnight !== 'split'
  )
    return null;
  return (
    <Notice
      icon={Moon}
      title={t.nightsSplit}
      body={t.nightsAdvice}
      onPress={() => go.to('PayRules', { nights: 'whole' })}
    />
  );
}
