import type { Instant, Span } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { Row, Text, SpanBars, themedStyles } from '#ui';
import type { LivePerson } from '../live-rows';
import { deskStrings } from './strings';
import type { TimeAxis } from './time-axis';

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

  const spansOf = (spans: typeof shifts): Span[] =>
    spans.map(({ startAt, endAt }) => ({
      startAt: Date.parse(startAt),
      endAt: endAt ? Date.parse(endAt) : now,
    }));

  return (
    <View
      style={styles.track}
      {...(scheduled && { role: 'img', 'aria-label': t.scheduled(scheduled) })}
    >
      <SpanBars axis={axis} planned={spansOf(blocks)} worked={spansOf(shifts)} now={now} />
    </View>
  );
}

const useStyles = themedStyles(({ outline }) => ({
  tick: { flex: 1, paddingLeft: 4, borderLeftWidth: 1, borderColor: outline },
  track: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));
