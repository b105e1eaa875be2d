import type { CostComparison, Reply } from '@attendance/contract';
import { monthOf } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { useFormat, useStrings, type Format } from '#i18n';
import { Divider, Text } from '#ui';
import { Comparison } from './comparison';
import { payMovesOf } from './pay-moves';
import { strings } from './strings';

type PreviewedCost = Reply<'previewCost'>;
type Titled = CostComparison & { title: string };

/** Those comparisons in which somebody's pay moves, each with its title. */
export function movesIn(
  format: Format,
  { unlocked, lastMonth }: PreviewedCost,
): { unlocked?: Titled; lastMonth?: Titled } {
  const t = format.strings(strings);
  const days = ({ from, to }: CostComparison): string =>
    [...new Set([from, to])].map(format.date).join(' – ');
  return {
    unlocked:
      unlocked && payMovesOf(unlocked).length > 0
        ? { ...unlocked, title: t.unlocked(days(unlocked)) }
        : undefined,
    lastMonth:
      lastMonth && payMovesOf(lastMonth).length > 0
        ? { ...lastMonth, title: t.lastMonth(format.month(monthOf(lastMonth.from))) }
        : undefined,
  };
}

export function Cost({ cost }: { cost: PreviewedCost }): ReactNode {
  const t = useStrings(strings);
  const { unlocked, lastMonth } = movesIn(useFormat(), cost);
  return (
    <>
      {unlocked ? <Comparison {...unlocked} /> : <Text color="muted">{t.nothingMoves}</Text>}
      {lastMonth && <Divider />}
      {lastMonth && <Comparison {...lastMonth} />}
    </>
  );
}
