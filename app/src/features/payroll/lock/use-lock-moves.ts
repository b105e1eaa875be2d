import { shortPeriod } from '@attendance/contract';
import { addDays, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useFormat, useStrings } from '#i18n';
import { useMembership, useQuery, useToday } from '#runtime';
import type { Glyph } from '#ui';
import type { ShownPeriod } from '../periods';
import { lockStrings } from './strings';

export interface LockMove {
  kind: 'lock' | 'unlock';
  /** The last locked day afterwards. */
  through: LocalDate;
  /** Of the company, when this move was offered. */
  revision: number;
  /** Set where it locks the whole of a period that can be compared with the one before. */
  period?: DateRange;
  icon: Glyph;
  label: string;
  consequence: string;
}

/** Locking the period's days that have ended, and unlocking it, as far as each would change anything. */
export function useLockMoves({ query, from, to }: ShownPeriod): LockMove[] {
  const t = useStrings(lockStrings);
  const format = useFormat();
  // Asked for again as Reports comes into view, since another manager may have moved the lock.
  useQuery('getMe');
  const { company, may } = useMembership();
  const { lockedThrough, revision } = company;
  const yesterday = addDays(useToday(), -1);
  const through = to < yesterday ? to : yesterday;
  const month = query.month && format.monthName(query.month);

  const moves: LockMove[] = [];
  if (!may('payroll.lock')) return moves;
  if (through >= from && through > (lockedThrough ?? '')) {
    moves.push({
      kind: 'lock',
      revision,
      through,
      period:
        shortPeriod.safeParse({ from, to }).success && through === to ? { from, to } : undefined,
      icon: Lock,
      label:
        month && through === to ? t.lockMonth(month) : t.lockThrough(format.dayOfMonth(through)),
      consequence: t.lockConsequence(format.date(through)),
    });
  }
  if (lockedThrough && lockedThrough >= from) {
    moves.push({
      kind: 'unlock',
      revision,
      through: addDays(from, -1),
      icon: LockOpen,
      label: month ? t.unlockMonth(month) : t.unlockFrom(format.dayOfMonth(from)),
      consequence: t.unlockConsequence(format.date(from), format.date(lockedThrough)),
    });
  }
  return moves;
}
