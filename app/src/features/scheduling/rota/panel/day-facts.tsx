import { fromCents } from '@attendance/domain/money';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Column, Text } from '#ui';
import { useMissedMealText } from '../../../payroll/timesheets';
import { describeBreaks, describeHours } from '../../schedules';
import type { RotaTools } from '../layout-props';
import type { RotaCell } from '../week/rows';
import { strings } from './strings';

export function DayFacts({
  cell,
  tools: { week, words },
}: {
  cell: RotaCell;
  tools: RotaTools;
}): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const describeMeal = useMissedMealText();
  const { blocks, minutes, cents, published, missedMeal } = cell;
  const face = words.faceOf(cell);
  const cost =
    week.showsCost &&
    !week.rowOf(cell.memberId)?.isStale &&
    cents &&
    format.money(fromCents(cents));
  const lines = [
    [minutes > 0 && words.hours(minutes), cost].filter(Boolean).join(' · '),
    describeBreaks(format, blocks),
    face?.look === 'away' && [face.title, face.detail].filter(Boolean).join(' · '),
    ...blocks.map(({ note }) => note),
    cell.isDraft && t.publishedAs(describeHours(format, published.blocks)),
  ];
  return (
    <Column gap={2}>
      <Text variant="strong">{describeHours(format, blocks)}</Text>
      {lines.map((line, index) =>
        line ? (
          <Text key={index} variant="caption">
            {line}
          </Text>
        ) : null,
      )}
      {missedMeal && (
        <Text variant="caption" color="attention">
          {`${describeMeal(missedMeal)} ${t.mealPremium(missedMeal.premium && format.money(missedMeal.premium))}`}
        </Text>
      )}
      {cell.warnings.map((warning) => (
        <Text key={warning.kind} variant="label" color="attention">
          {words.warning(warning)}
        </Text>
      ))}
    </Column>
  );
}
