import type { Closing } from '@attendance/contract';
import type { DateRange } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Column, Heading, Text } from '#ui';
import { usePeriodLabel } from '../../periods';
import { Finding, type FindingProps } from './finding';
import { strings } from './strings';
import { useMoveWords } from './use-move-words';

type ShownWage = Closing['wageChanges']['items'][number]['after'];

/** What a careful clerk would ask before the lock. A question with no answer is left out. */
export function ClerkQuestions({
  closing,
  period,
}: {
  closing: Closing;
  period: DateRange;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const labelOf = usePeriodLabel();
  const words = useMoveWords();
  const { gross, previous, movers } = closing;
  const wageOf = ({ monthlySalary, hourlyRate }: ShownWage): string =>
    monthlySalary ? t.aMonth(format.money(monthlySalary)) : words.amount(hourlyRate);

  function section<Item extends { employee: string }>(
    title: string,
    { items, count }: { items: Item[]; count: number },
    describe: (item: Item) => Omit<FindingProps, 'employee'>,
  ): ReactNode {
    if (count === 0) return null;
    return (
      <Column gap={6}>
        <Heading variant="label" color="muted" aria-level={3}>
          {title}
        </Heading>
        {items.map((item, index) => (
          <Finding key={index} employee={item.employee} {...describe(item)} />
        ))}
        {count > items.length && <Text color="muted">{t.andMore(count - items.length)}</Text>}
      </Column>
    );
  }

  return (
    <>
      {gross !== null && (
        <Column gap={0}>
          <Text variant="caption">{t.gross(labelOf(period))}</Text>
          <Text variant="title">{format.money(gross)}</Text>
          {previous?.gross ? (
            <Text variant="caption">
              {t.against(format.money(previous.gross), labelOf(previous))}
            </Text>
          ) : null}
        </Column>
      )}
      {section(t.ownChanges, closing.ownChanges, ({ pay, hours }) => ({
        value: [pay > 0 && t.ownPay(pay), hours > 0 && t.ownHours(hours)]
          .filter(Boolean)
          .join(' · '),
      }))}
      {section(t.movers, { items: movers, count: movers.length }, (mover) => ({
        value: words.gain(mover),
        reasons: mover.lines.map(words.line),
      }))}
      {section(t.joiners, closing.joiners, ({ date }) => ({ value: format.dayOfMonth(date) }))}
      {section(t.leavers, closing.leavers, ({ date }) => ({ value: format.dayOfMonth(date) }))}
      {section(t.wageChanges, closing.wageChanges, ({ before, after, date, jobName }) => ({
        value: `${wageOf(before)} → ${wageOf(after)}`,
        reasons: [[jobName, t.from(format.dayOfMonth(date))].filter(Boolean).join(', ')],
      }))}
      {section(t.unpaidExtra, closing.unpaidExtra, ({ minutes }) => ({
        value: format.duration(minutes),
      }))}
    </>
  );
}
