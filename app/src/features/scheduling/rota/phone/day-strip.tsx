import { weekdayOf, type LocalDate } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { NARROW_TEXT_SCALE, RADIUS, Row, Text, themedStyles, Touchable } from '#ui';
import { strings } from '../strings';
import type { RotaWeek } from '../week/use-week';

interface DayStripProps {
  week: RotaWeek;
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** The week's days, with a dot under each that has a draft. */
export function DayStrip({ week, date: chosen, onChange }: DayStripProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const styles = useStyles();
  const drafted = new Set(week.dates.filter((_, index) => week.sums.days[index]?.draftCount));
  return (
    <Row role="radiogroup" aria-label={t.day} gap={3} align="stretch">
      {week.dates.map((date) => {
        const isChosen = date === chosen;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isChosen}
            aria-label={drafted.has(date) ? `${format.day(date)}, ${t.draft}` : format.day(date)}
            onPress={() => onChange(date)}
            style={[styles.day, isChosen && styles.chosen]}
          >
            <Text
              variant="tiny"
              maxFontSizeMultiplier={NARROW_TEXT_SCALE}
              color={isChosen ? 'onPrimary' : 'muted'}
              numberOfLines={1}
            >
              {format.weekday(weekdayOf(date), 'short')}
            </Text>
            <Text
              variant="strong"
              maxFontSizeMultiplier={NARROW_TEXT_SCALE}
              color={isChosen ? 'onPrimary' : 'text'}
            >
              {Number(date.slice(8))}
            </Text>
            <View
              style={[
                styles.dot,
                drafted.has(date) && (isChosen ? styles.dotOnChosen : styles.chosen),
              ]}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ card, line, primary, onPrimary }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 5,
    borderWidth: 1,
    borderColor: line,
    borderRadius: RADIUS.control,
    backgroundColor: card,
  },
  chosen: { backgroundColor: primary, borderColor: primary },
  dot: { width: 5, height: 5, borderRadius: RADIUS.round },
  dotOnChosen: { backgroundColor: onPrimary },
}));
