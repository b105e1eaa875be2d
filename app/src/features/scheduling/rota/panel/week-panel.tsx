import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useToday } from '#runtime';
import { Button, Column, Divider, Row, SidePanel, Text, Touchable, useHasMouse } from '#ui';
import { LeaveCalendarButton } from '../../leave';
import { placeOf, rangeAt } from '../edits/use-builder';
import type { RotaTools } from '../layout-props';
import { strings as rotaStrings } from '../strings';
import { strings } from './strings';

const MOST_WARNED = 8;

export function WeekPanel({
  tools: { week, words, builder, open },
}: {
  tools: RotaTools;
}): ReactNode {
  const t = { ...useStrings(rotaStrings), ...useStrings(strings) };
  const format = useFormat();
  const today = useToday();
  const hasMouse = useHasMouse();
  const { draftCount, warned, overtimeMinutes, withNoRate } = week.sums;
  const missedMeals = week.rows.flatMap(({ cells }) => cells.filter((cell) => cell.missedMeal));
  const [firstMissed] = missedMeals;
  const unshown = week.forecastOfOthers;
  const missedCount = missedMeals.length + (unshown?.missedMeals ?? 0);
  const ofOpenShifts = open.drafts.length > 0 ? t.notOffered(open.drafts.length) : t.allPublished;

  return (
    <SidePanel
      title={words.week(week)}
      subtitle={draftCount > 0 ? t.drafts(draftCount) : ofOpenShifts}
      footer={
        <>
          {open.rows.length === 0 && (
            <Button
              label={t.addOpenShift}
              look="plain"
              compact
              onPress={() => open.setAddingOn(week.dates.includes(today) ? today : week.from)}
            />
          )}
          <LeaveCalendarButton />
        </>
      }
    >
      {overtimeMinutes > 0 && (
        <Text color="attention">{t.overtime(words.hours(overtimeMinutes))}</Text>
      )}
      {firstMissed ? (
        <Touchable onPress={() => builder.select(rangeAt(placeOf(firstMissed)))}>
          <Text color="attention">{t.missedMeals(missedCount)}</Text>
        </Touchable>
      ) : (
        missedCount > 0 && <Text color="attention">{t.missedMeals(missedCount)}</Text>
      )}
      {week.showsCost && withNoRate > 0 && (
        <Text color="attention">{t.withoutRate(withNoRate)}</Text>
      )}
      {warned.slice(0, MOST_WARNED).map((cell) => (
        <Touchable
          key={cell.memberId + cell.date}
          onPress={() => builder.select(rangeAt(placeOf(cell)))}
        >
          <Text variant="strong">{`${week.rowOf(cell.memberId)?.name}, ${format.day(cell.date)}`}</Text>
          <Text variant="caption" color="attention">
            {cell.warnings.map(words.warning).join(' · ')}
          </Text>
        </Touchable>
      ))}
      {warned.length > MOST_WARNED && (
        <Text variant="caption">{t.andMore(warned.length - MOST_WARNED)}</Text>
      )}
      {unshown && unshown.warningCount > 0 && (
        <Text variant="caption">{t.warningsOfOthers(unshown.warningCount)}</Text>
      )}
      {hasMouse && (
        <Column gap={8}>
          <Divider />
          {t.howTo.map(([key, what]) => (
            <Row key={key} gap={8} align="flex-start">
              <Text variant="label" style={{ minWidth: 48, flexShrink: 0 }}>
                {key}
              </Text>
              <Text variant="caption">{what}</Text>
            </Row>
          ))}
        </Column>
      )}
    </SidePanel>
  );
}
