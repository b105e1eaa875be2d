import type { TimesheetLine } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Column, Text } from '#ui';
import { useRuleSentence } from '../../terms/pay-rules';
import { dayStrings } from './day-strings';

type Term = Pick<TimesheetLine, 'minutes' | 'rate' | 'rateHours' | 'factor'>;

export function OvertimeLine({
  line,
  showsPay,
}: {
  line: TimesheetLine;
  showsPay: boolean;
}): ReactNode {
  const t = useStrings(dayStrings);
  const { duration, money, decimal } = useFormat();
  const sentenceFor = useRuleSentence();
  const { rule, jobName, week, average, amount } = line;
  const terms: Term[] = line.overtime ?? [line];

  function rateOf({ rate, rateHours }: Term, write: (figure: string) => string): string {
    if (!rate) return t.missingRate;
    const own = rateHours ? `${write(rate)} ÷ ${decimal(rateHours)}` : write(rate);
    return average?.rate ? `(${write(average.rate)} − ${own})` : own;
  }

  const product = terms
    .map((term) =>
      [duration(term.minutes), showsPay && rateOf(term, money), decimal(term.factor)]
        .filter(Boolean)
        .join(' × '),
    )
    .join(' + ');
  const keys = terms
    .map((term) => `${term.minutes} × ${rateOf(term, decimal)} × ${decimal(term.factor)} ÷ 60`)
    .join(' + ');
  const title = [rule ? sentenceFor(rule) : t.averageRate, jobName].filter(Boolean).join(' · ');

  return (
    <Column gap={0}>
      <Text variant="caption">{title}</Text>
      {week && (
        <Text variant="caption">
          {t.weekSoFar(duration(week.minutes), duration(week.earlierMinutes))}
        </Text>
      )}
      <Text variant="label">{amount ? `${product} = ${money(amount)}` : product}</Text>
      {amount && terms.some(({ minutes }) => minutes % 60 !== 0) ? (
        <Text variant="caption">{t.onCalculator(keys)}</Text>
      ) : null}
    </Column>
  );
}
