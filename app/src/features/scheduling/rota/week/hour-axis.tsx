import { fromMinuteOfDay } from '@attendance/domain/calendar';
import type { MinuteSpan } from '@attendance/domain/schedules';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { Text, themedStyles } from '#ui';
import { strings } from '../strings';
import type { DayCover } from './head-counts';

interface Axis {
  firstHour: number;
  hourCount: number;
}

const timeAt = (hour: number): string => fromMinuteOfDay(60 * (hour % 24));

export function placeOnAxis({ from, to }: MinuteSpan, { firstHour, hourCount }: Axis): ViewStyle {
  const percentAt = (minute: number): number =>
    100 * Math.min(1, Math.max(0, (minute / 60 - firstHour) / hourCount));
  const left = Math.min(95, percentAt(from));
  return {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: `${left}%`,
    width: `${Math.max(5, percentAt(to) - left)}%`,
  };
}

/** @param most So many hours are named, at most. */
export function HourAxis({ firstHour, hourCount, most = 18 }: Axis & { most?: number }): ReactNode {
  const styles = useStyles();
  const { hourCycle } = useFormat();
  const every = Math.ceil(hourCount / most);
  const nameOf = (hour: number): string =>
    hourCycle === 'h23'
      ? timeAt(hour).slice(0, 2)
      : `${hour % 12 || 12}${hour % 24 < 12 ? 'a' : 'p'}`;
  const hasRoomForName = (step: number): boolean => hourCount - step * every >= every / 2;
  return (
    <View style={styles.axis}>
      {Array.from({ length: Math.ceil(hourCount / every) }, (_, step) => (
        <View key={step} style={[styles.hour, { flex: Math.min(every, hourCount - step * every) }]}>
          <Text variant="tiny" numberOfLines={1}>
            {hasRoomForName(step) && nameOf(firstHour + step * every)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A bar for each hour, with its number on it. It fills its parent. */
export function HeadCounts({ firstHour, counts }: DayCover): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const { timeOfDay } = useFormat();
  const most = Math.max(1, ...counts);
  const said = counts.map((count, hour) => t.atWork(timeOfDay(timeAt(firstHour + hour)), count));
  return (
    <View role="img" aria-label={`${t.headCount}. ${said.join(', ')}`} style={styles.bars}>
      {counts.map((count, hour) => (
        <View key={hour} style={styles.slot}>
          <View style={[styles.bar, { height: `${(100 * count) / most}%` }]} />
          <Text
            variant="tiny"
            color={count > 0 ? 'text' : 'muted'}
            align="center"
            numberOfLines={1}
          >
            {count}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ line, primary }) => ({
  axis: { flexGrow: 1, flexDirection: 'row' },
  hour: { flexBasis: 0, minWidth: 0, borderLeftWidth: 1, borderColor: line, paddingLeft: 3 },
  bars: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', paddingTop: 4 },
  slot: { flex: 1, justifyContent: 'flex-end', paddingBottom: 2 },
  bar: {
    position: 'absolute',
    left: 1,
    right: 1,
    bottom: 0,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: `${primary}38`,
  },
}));
