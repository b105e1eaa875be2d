import type { DateRange, Instant, LocalDate } from '@attendance/domain/calendar';
import type { BalanceDay, LeaveRecord } from '@attendance/domain/leave';
import type { PayDay } from '@attendance/domain/pay';
import type { AccruingType } from '../../terms/leave-types';
import type { LeaveAccount } from './accounts';
import type { AccountHolder } from './read-holders';

export type BalanceFigures = BalanceDay & Pick<PayDay, 'dueMinutes' | 'blocks' | 'holiday'>;

export interface BalanceScope {
  types: readonly AccruingType[];
  /** Everyone, if left out. */
  memberIds?: readonly string[];
  /** Balances are wanted from the end of this date through the end of `through`. */
  since: LocalDate;
  through: LocalDate;
  now: Instant;
  /** Takes these records, and all open ones, as approved, and reads this range's days whatever they hold. */
  supposed?: DateRange & { records: readonly LeaveRecord[] };
}

/** All that `balanceChangesOf` needs for one person. */
export interface PersonBalances {
  holder: AccountHolder;
  /** In the order of the types. */
  accounts: LeaveAccount[];
  /** Oldest first. */
  days: BalanceFigures[];
}
