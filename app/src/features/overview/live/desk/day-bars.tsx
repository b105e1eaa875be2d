import type { Instant } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { Row, Text, themedStyles } from '#ui';
import type { LivePerson } from '../live-rows';
import { deskStrings } from './strings';
import { placeOn, type TimeAxis } from './time-axis';

export function AxisLabels({ axis }: { axis: TimeAxis }): ReactNode {
  const { time } = useFormat();
  const { tick: look } = useStyles();
  return (
    <Row aria-hidden gap={0} grow>
      {axis.ticks.map((tick) => (
        <Text key={tick} variant="caption" numberOfLines={1} style={look}>
          {time(tick).replace(/:00(?=\s)/, '')}
        </Text>
      ))}
    </Row>
  );
}

interface DayBarsProps {
  timeline: LivePerson['timeline'];
  axis: TimeAxis;
  now: Instant;
}

/** What was scheduled, with what has been worked drawn over it, and a line at the present. */
export function DayBars({ timeline, axis, now }: DayBarsProps): ReactNode {
  const t = useStrings(deskStrings);
  const { time } = useFormat();
  const styles = useStyles();
  const { blocks = [], shifts = [] } = timeline ?? {};
  const scheduled = blocks
    .map(({ startAt, endAt }) => `${time(startAt)}–${time(endAt)}`)
    .join(', ');

  const barsOf = (spans: typeof shifts, look: ViewStyle): ReactNode =>
    spans.map(({ startAt, endAt }) => (
      <View
        key={startAt}
        style={[
          look,
          placeOn(axis, { startAt: Date.parse(startAt), endAt: endAt ? Date.parse(endAt) : now }),
        ]}
      />
    ));

  return (
    <View
      style={styles.track}
      {...(scheduled && { role: 'img', 'aria-label': t.scheduled(scheduled) })}
    >
      {barsOf(blocks, styles.block)}
      {barsOf(shifts, styles.shift)}
      <View style={[styles.now, { left: placeOn(axis, { startAt: now, endAt: now }).left }]} />
    </View>
  );
}

const useStyles = themedStyles(({ line, outline, primary, text }) => ({
  tick: { flex: 1, paddingLeft: 4, borderLeftWidth: 1, borderColor: outline },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  block: { position: 'absolute', height: 16, borderRadius: 5, backgroundColor: line },
  shift: {
    position: 'absolute',
    height: 8,
    minWidth: 4,
    borderRadius: 4,
    backgroundColor: primary,
  },
  now: { position: 'absolute', top: 0, bottom: -1, width: 1, backgroundColor: text },
}));
