import type { Instant, Span } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { themedStyles } from './themed-styles';

interface SpanBarsProps {
  axis: Span;
  planned: readonly Span[];
  worked: readonly Span[];
  now?: Instant;
}

/** What was scheduled, with what has been worked drawn over it, across the whole of its parent. */
export function SpanBars({ axis, planned, worked, now }: SpanBarsProps): ReactNode {
  const styles = useStyles();
  const percentAt = (at: Instant): number =>
    100 * Math.min(1, Math.max(0, (at - axis.startAt) / (axis.endAt - axis.startAt)));
  const barsOf = (spans: readonly Span[], look: ViewStyle): ReactNode =>
    spans.map(({ startAt, endAt }) => {
      const [left, right] = [percentAt(startAt), percentAt(endAt)];
      return (
        <View
          key={startAt}
          style={[look, { left: `${left}%`, width: `${Math.max(0, right - left)}%` }]}
        />
      );
    });

  return (
    <>
      {barsOf(planned, styles.block)}
      {barsOf(worked, styles.shift)}
      {now !== undefined && <View style={[styles.now, { left: `${percentAt(now)}%` }]} />}
    </>
  );
}

const useStyles = themedStyles(({ line, primary, text }) => ({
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
