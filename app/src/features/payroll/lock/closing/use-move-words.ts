import type { ChangedLine } from '@attendance/contract';
import { amountGained, type Amount } from '@attendance/domain/money';
import { useFormat, useStrings } from '#i18n';
import { useLineTitle } from '../../pay-lines';
import { strings } from './strings';

type Moved = Record<'before' | 'after', Amount | null>;

interface MoveWords {
  amount(amount: Amount | null): string;
  /** "+$40.00" */
  gain(moved: Moved): string;
  /** "Ordinary hours: 8 h → 10 h, +$40.00" */
  line(line: ChangedLine): string;
}

export function useMoveWords(): MoveWords {
  const { noRate } = useStrings(strings);
  const { money, duration } = useFormat();
  const titleOf = useLineTitle();

  const words: MoveWords = {
    amount: (amount) => (amount === null ? noRate : money(amount)),
    gain({ before, after }) {
      if (before === null || after === null)
        return `${words.amount(before)} → ${words.amount(after)}`;
      const gained = amountGained(before, after);
      return (gained.startsWith('-') ? '' : '+') + money(gained);
    },
    line({ before, after, ...line }) {
      const moves = [
        before.minutes !== after.minutes &&
          `${duration(before.minutes)} → ${duration(after.minutes)}`,
        before.amount !== after.amount &&
          words.gain({ before: before.amount, after: after.amount }),
      ];
      return `${titleOf(line)}: ${moves.filter(Boolean).join(', ')}`;
    },
  };
  return words;
}
