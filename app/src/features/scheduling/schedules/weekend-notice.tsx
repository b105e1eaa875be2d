import type { PayPolicy } from '@attendance/domain/pay';
import { runsIntoNextDay, type Cycle } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { typed, useGo } from '#runtime';
import { Notice } from '#ui';
import { usePolicy } from '../../terms/dated-terms';
import { isWholeWeeks } from './describe-days';
import { dayStrings } from './strings';

/** Counted from Monday. */
const FRIDAY = 4;
const FIRST_MINUTE = [{ start: '00:00', end: '00:01' }];

function reachesWeekend(days: Cycle, { overnight }: PayPolicy): boolean {
  return days.some((blocks, index) => {
    if (!isWholeWeeks(days) || index % 7 > FRIDAY) return blocks.length > 0;
    return index % 7 === FRIDAY && overnight === 'split' && runsIntoNextDay(blocks, FIRST_MINUTE);
  });
}

/** The default rules pay even rostered weekends as overtime, which few who roster them expect. */
export function WeekendNotice({ days, from }: { days: Cycle; from: string }): ReactNode {
  const t = useStrings(dayStrings);
  const format = useFormat();
  const go = useGo();
  const policy = usePolicy(typed.date.safeParse(from).data);
  if (!policy) return null;

  const rule = policy.rules.find(({ kind }) => kind === 'weekend');
  if (!rule || !reachesWeekend(days, policy)) return null;
  return (
    <Notice
      title={t.weekendOvertime(format.decimal(rule.mult))}
      body={t.weekendAdvice}
      onPress={() => go.to('PayRules')}
    />
  );
}
