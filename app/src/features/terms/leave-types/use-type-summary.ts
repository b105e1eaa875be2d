import type { NewLeaveType } from '@attendance/contract';
import type { AccrualRule } from '@attendance/domain/leave';
import { useFormat, useStrings } from '#i18n';
import { strings } from './strings';

/** "Paid · Working days · 14 / 20 / 26 days a year" */
export function useTypeSummary(): (type: NewLeaveType) => string {
  const t = useStrings(strings);
  const { decimal } = useFormat();

  function earning(accrual: AccrualRule): string {
    if (accrual.kind === 'yearly')
      return t.aYear(accrual.steps.map(({ days }) => decimal(days)).join(' / '));
    return accrual.kind === 'hourly'
      ? t.anHour(decimal(accrual.hours), decimal(accrual.per))
      : t.accruals.time_account;
  }

  return ({ pay, counts = 'working_days', accrual, sgkCode }) =>
    [t.pays[pay], t.countsIn[counts], accrual && earning(accrual), sgkCode && `SGK ${sgkCode}`]
      .filter(Boolean)
      .join(' · ');
}
