import type { AccrualRule } from './accrual';
import type { LeaveType } from './leave-type';

export interface ProposedLeaveType extends Pick<LeaveType, 'name' | 'kind' | 'pay' | 'counts'> {
  accrual?: AccrualRule;
  sgkCode?: string;
}

const PAID = { pay: 'paid', counts: 'working_days' } as const;
const MISSING_DAYS = { pay: 'unpaid', counts: 'calendar_days' } as const;

/** By the name of a preset of pay rules. They are starting points, and no claim of legal compliance. */
export const PROPOSED_LEAVE_TYPES: Partial<Record<string, ProposedLeaveType[]>> = {
  turkiye: [
    {
      name: 'Annual leave',
      kind: 'leave',
      ...PAID,
      accrual: {
        kind: 'yearly',
        on: 'anniversary',
        steps: [
          { afterYears: 1, days: 14 },
          { afterYears: 6, days: 20 },
          { afterYears: 15, days: 26 },
        ],
      },
    },
    { name: 'Sickness', kind: 'sick', ...MISSING_DAYS, sgkCode: '01' },
    { name: 'Unpaid leave', kind: 'leave', ...MISSING_DAYS, sgkCode: '21' },
    { name: 'Absence', kind: 'absence', ...MISSING_DAYS, sgkCode: '15' },
  ],
  california: [
    {
      name: 'Sick time',
      kind: 'sick',
      ...PAID,
      accrual: { kind: 'hourly', hours: 1, per: 30, capHours: 80 },
    },
  ],
  germany: [{ name: 'Time account', kind: 'leave', ...PAID, accrual: { kind: 'time_account' } }],
};
