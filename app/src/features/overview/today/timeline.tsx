import { MINUTE, type Instant, type Span } from '@attendance/domain/calendar';
import {
  expectedAndActual,
  stretchesOf,
  type Stretch,
  type Workday,
} from '@attendance/domain/workday';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { Column, RADIUS, Row, Text, useColors, type ColorName } from '#ui';
import { strings } from './strings';

const STRETCH_COLORS: Record<Stretch['kind'], ColorName> = {
  worked: 'primary',
  extra: 'attentionBar',
  planned: 'line',
  free: 'line',
};

export function Timeline({ day, now }: { day: Workday; now: Instant }): ReactNode {
  const t = useStrings(strings);
  const { time } = useFormat();
  const colors = useColors();
  const rows = expectedAndActual(day, now);
  const stretches = stretchesOf(day, now);
  const noStart = (block: Span | null): string =>
    block && block.endAt <= now ? t.headlines.missed : t.notStarted;

  return (
    <>
      {stretches.length > 0 && (
        <View aria-hidden style={styles.bar}>
          {stretches.map(({ startAt, endAt, kind }) => (
            <View
              key={startAt}
              style={{
                flex: (endAt - startAt) / MINUTE,
                height: kind === 'free' ? 2 : '100%',
                backgroundColor: colors[STRETCH_COLORS[kind]],
              }}
            />
          ))}
        </View>
      )}
      {rows.map(({ expected, startedAt, endedAt }, index) => (
        <Row key={index} align="flex-start">
          <Column gap={0} grow>
            {expected && <Text variant="caption">{t.expected(time(expected.startAt))}</Text>}
            <Text variant="strong">
              {startedAt ? t.started(time(startedAt)) : noStart(expected)}
            </Text>
          </Column>
          <Column gap={0} grow>
            {expected && (
              <Text variant="caption" align="right">
                {t.expected(time(expected.endAt))}
              </Text>
            )}
            {startedAt !== null && (
              <Text variant="strong" align="right">
                {endedAt ? t.ended(time(endedAt)) : t.notEnded}
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 12,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
  },
});
