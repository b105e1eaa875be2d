import type { TimesheetDay } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Column } from '#ui';
import { strings } from '../strings';
import { Fact } from './fact';

/** A day's arithmetic leaves the salary to the period, so its share is named here, where the day is added up. */
export function DayPay({ day: { gross, payLines } }: { day: TimesheetDay }): ReactNode {
  const t = useStrings(strings);
  const { money } = useFormat();
  if (!gross || payLines.length === 0) return null;
  const share = payLines.find(({ salary }) => salary)?.amount;
  return (
    <Column gap={0}>
      {share ? <Fact name={t.salaryShare} values={[money(share)]} /> : null}
      <Fact name={t.thisDay} values={[money(gross)]} isStrong />
    </Column>
  );
}
