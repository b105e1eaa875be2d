import type { LeaveBalance } from '@attendance/contract';

/** One person's balance of one type, as last read. */
export interface ShownAccount extends LeaveBalance {
  memberId: string;
  revision: number;
}
